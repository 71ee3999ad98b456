/** What happened and when. Check-ins are oldest first, and all times are in epoch milliseconds. */
import { mergeTarget } from "../checkIns.js";
import { localDate } from "../time.js";

export const inOrder = (entries) => [...entries].sort((a, b) => a.at - b.at);

/** Adds the taps that the server has yet to confirm, but none that it holds or would merge. */
export function withUnsynced(stored, taps) {
  const all = [...stored];
  for (const tap of taps) {
    const isKnown = all.some(({ id }) => id === tap.id) || mergeTarget(tap, all);
    if (!isKnown) all.push({ ...tap, unsynced: true });
  }
  return inOrder(all);
}

/**
 * Pauses and alerts as spans of local dates, `{ kind, from, to, events }`, where `to` is null while an
 * alert is open. They are dated in the zone of the check-in before them, so that a later journey
 * does not move them to another day.
 */
export function spansOf({ pauses, alerts }, checkIns, currentZone) {
  const moves = checkIns.filter(
    ({ timeZone }, index) => timeZone !== checkIns[index - 1]?.timeZone,
  );
  const zoneAt = (time) =>
    (moves.findLast(({ at }) => at <= time) ?? moves[0])?.timeZone ?? currentZone;

  function span(kind, start, end, times) {
    const dateOf = (at) => localDate(at, zoneAt(at));
    return {
      kind,
      from: dateOf(start),
      // What ends at midnight does not reach into the new day.
      to: end === null ? null : dateOf(Math.max(start, end - 1)),
      events: Object.entries(times)
        .filter(([, at]) => at !== null)
        .map(([event, at]) => ({ event, at, timeZone: zoneAt(at), localDate: dateOf(at) })),
    };
  }

  return [
    ...pauses.map(({ startedAt, endedAt }) =>
      span("pause", startedAt, endedAt, { pauseStarted: startedAt, pauseEnded: endedAt }),
    ),
    ...alerts.flatMap(({ warnedAt, emergencyAt, endedAt }) => [
      span("warning", warnedAt, endedAt, { warning: warnedAt, alertEnded: endedAt }),
      ...(emergencyAt ? [span("emergency", emergencyAt, endedAt, { emergency: emergencyAt })] : []),
    ]),
  ];
}

const RANK = ["warning", "emergency", undefined, "alertEnded", "pauseStarted", "pauseEnded"];

/** Check-ins and events as one list. A check-in comes before the end of the alert that it closed. */
export const timelineOf = (checkIns, spans) =>
  [...checkIns, ...spans.flatMap(({ events }) => events)].sort(
    (a, b) => a.at - b.at || RANK.indexOf(a.event) - RANK.indexOf(b.event),
  );
