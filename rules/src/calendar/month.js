import { continuesStreak } from "../energy.js";
import { DAY, localDate } from "../time.js";
import { addDays, addMonths, datesOf, monthOf } from "./grid.js";
import { spansOf, timelineOf } from "./record.js";
import { usualTime } from "./usualTime.js";

// A run can reach into a month across a lost date, and so from two days away.
const MARGIN = 2;

/** The dates whose check-ins `describeMonth` needs for the months `first` to `last`. */
export const datesNeeded = (first, last) => ({
  from: addDays(`${first}-01`, -MARGIN),
  to: addDays(`${addMonths(last, 1)}-01`, MARGIN),
});

function creditedDays(checkIns) {
  const days = new Map();
  for (const checkIn of checkIns) {
    const date = checkIn.localDate;
    const all = [...(days.get(date)?.all ?? []), checkIn];
    days.set(date, { date, all, first: all[0], last: checkIn });
  }
  return days;
}

function historyNear({ pauses, alerts }, month) {
  const { from, to } = datesNeeded(month, month);
  const overlaps = (start, end) =>
    start < Date.parse(to) + DAY && (end ?? Infinity) > Date.parse(from);
  return {
    pauses: pauses.filter(({ startedAt, endedAt }) => overlaps(startedAt, endedAt)),
    alerts: alerts.filter(({ warnedAt, endedAt }) => overlaps(warnedAt, endedAt)),
  };
}

/**
 * Gives `{ days, checkedIn, soFar, usualTime }`, with `days` by date. A day's `state` is one of:
 * - `checkedIn`, or `unsynced` while the server has none of its taps;
 * - `paused`, `missed`, or `skipped` when it was lost to the date line;
 * - `unknown` from `syncedOn` on, as a check-in made elsewhere since then may not have arrived;
 * - `open` (today), `future`, or `before` the first check-in, which was on `firstDate`.
 */
export function describeMonth(month, { checkIns, history, firstDate, syncedOn, now, timeZone }) {
  const today = localDate(now, timeZone);
  const credited = creditedDays(checkIns);
  const spans = spansOf(historyNear(history, month), checkIns, timeZone);
  const timeline = timelineOf(checkIns, spans);
  const start = [firstDate ?? today, ...credited.keys()].sort()[0];
  // Someone who has just landed has not missed the lost date, even before they check in.
  const landing = { date: today, first: { at: now, timeZone } };

  function isSkipped(date) {
    const next = addDays(date, 1);
    const earlier = credited.get(addDays(date, -1));
    const later = credited.get(next) ?? (next === today && landing);
    return Boolean(earlier && later) && continuesStreak(earlier, later);
  }

  const isInRun = (date) => credited.has(date) || isSkipped(date);

  const isDuring = (kind, date) =>
    spans.some((span) => span.kind === kind && span.from <= date && date <= (span.to ?? today));

  function stateOf(date, own) {
    if (own.length > 0) return own.every(({ unsynced }) => unsynced) ? "unsynced" : "checkedIn";
    if (isSkipped(date)) return "skipped";
    if (isDuring("pause", date)) return "paused";
    if (date >= today) return date === today ? "open" : "future";
    if (!syncedOn || date >= syncedOn) return "unknown";
    return date < start ? "before" : "missed";
  }

  const days = datesOf(month).map((date) => {
    const own = credited.get(date)?.all ?? [];
    const inRun = isInRun(date);
    return {
      date,
      state: stateOf(date, own),
      count: own.length,
      isToday: date === today,
      hasUnsynced: own.some(({ unsynced }) => unsynced),
      paused: isDuring("pause", date),
      alert: ["emergency", "warning"].find((kind) => isDuring(kind, date)) ?? null,
      joinsBefore: inRun && isInRun(addDays(date, -1)),
      joinsAfter: inRun && isInRun(addDays(date, 1)),
      timeline: timeline.filter((entry) => entry.localDate === date),
    };
  });

  // After a flight west, a date can be credited that has not begun here yet.
  const hasCome = ({ date, state, count }) =>
    count > 0 || (state !== "skipped" && start <= date && date <= today);
  return {
    days: Object.fromEntries(days.map((day) => [day.date, day])),
    checkedIn: days.filter(({ count }) => count > 0).length,
    soFar: days.filter(hasCome).length,
    usualTime: usualTime(checkIns.filter((checkIn) => monthOf(checkIn.localDate) === month)),
  };
}
