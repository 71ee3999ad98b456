/**
 * The escalation timers. A watch is one user's place on them, with times in epoch milliseconds.
 * Each change takes a watch and returns `{ watch, steps }`: the new one, and what is now owed.
 */
import { WINDOW_HOURS } from "./limits.js";
import { DAY, fromIso, HOUR, MINUTE } from "./time.js";

const NUDGE_LEAD = HOUR;
const EMERGENCY_REPEATS = [HOUR, 6 * HOUR, ...[1, 2, 3, 4, 5, 6, 7].map((days) => days * DAY)];
const OUTAGE_LATENESS = 5 * MINUTE;
const OUTAGE_GRACE = HOUR;

const FRESH_CYCLE = {
  remindedAt: null,
  nudgedAt: null,
  warnedAt: null,
  emergencyAt: null,
  emergencyNotBefore: null,
  repeatedAt: null,
};

export const NEW_WATCH = {
  state: "safe",
  windowHours: WINDOW_HOURS.default,
  lastCheckInAt: null,
  pausedUntil: null,
  resumedAt: null,
  ...FRESH_CYCLE,
};

/** The watch held in an answer of `GET /me`. */
export function watchOf(me) {
  const watch = { ...NEW_WATCH, state: me.state, windowHours: me.windowHours };
  for (const field of Object.keys(watch)) {
    if (watch[field] === null) watch[field] = fromIso(me[field]);
  }
  return watch;
}

export const isAlert = (state) => state === "warning" || state === "emergency";

export const isPaused = (watch, now) => watch.pausedUntil !== null && watch.pausedUntil > now;

/** When the timers started, or will start after the pause. Null before the first check-in. */
export function cycleStart({ lastCheckInAt, pausedUntil, resumedAt }) {
  if (lastCheckInAt === null) return null;
  return Math.max(lastCheckInAt, pausedUntil ?? resumedAt ?? lastCheckInAt);
}

export function deadlinesFrom(start, windowHours) {
  const window = windowHours * HOUR;
  return { reminder: start + window / 2, warning: start + window, emergency: start + 2 * window };
}

/** `{ reminder, warning, emergency }`, or null before the first check-in. */
export function deadlines(watch) {
  const start = cycleStart(watch);
  if (start === null) return null;
  const due = deadlinesFrom(start, watch.windowHours);
  return { ...due, emergency: Math.max(due.emergency, watch.emergencyNotBefore ?? -Infinity) };
}

/** Every moment of a cycle at which a reminder is due. */
export function reminderTimes({ reminder, warning }) {
  const times = [];
  for (let at = reminder; at < warning; at += HOUR) times.push(at);
  return times;
}

const firstAfter = (times, done) => times.find((at) => done === null || at > done) ?? Infinity;
const nextReminder = (watch, due) => firstAfter(reminderTimes(due), watch.remindedAt);
const nextNudge = (watch, due) => firstAfter([due.warning - NUDGE_LEAD], watch.nudgedAt);
const nextRepeat = ({ emergencyAt, repeatedAt }) =>
  firstAfter(
    EMERGENCY_REPEATS.map((delay) => emergencyAt + delay),
    repeatedAt,
  );

/** The earliest time at which `advance` has something to do, or null if it never will. */
export function nextDueAt(watch) {
  if (watch.state === "paused") return watch.pausedUntil;
  const due = deadlines(watch);
  if (due === null) return null;
  if (watch.state === "warning") return due.emergency;
  if (watch.state !== "emergency") {
    return Math.min(nextReminder(watch, due), nextNudge(watch, due), due.warning);
  }
  const repeat = nextRepeat(watch);
  return repeat === Infinity ? null : repeat;
}

const unchanged = (watch) => ({ watch, steps: [] });
const stepTo = (watch, fields, ...steps) => ({ watch: { ...watch, ...fields }, steps });

const restartedAt = (watch, at) => ({
  ...watch,
  ...FRESH_CYCLE,
  state: "safe",
  pausedUntil: null,
  resumedAt: at,
});

const endExpiredPause = (watch, now) =>
  watch.state === "paused" && !isPaused(watch, now) ? restartedAt(watch, watch.pausedUntil) : watch;

function remind(watch, due, now) {
  const fields = {};
  const steps = [];
  if (now >= nextReminder(watch, due)) {
    Object.assign(fields, { state: "reminded", remindedAt: now });
    steps.push({ kind: "reminder" });
  }
  if (now >= nextNudge(watch, due)) {
    fields.nudgedAt = now;
    steps.push({ kind: "nudge" });
  }
  return stepTo(watch, fields, ...steps);
}

/**
 * Moves the watch to the highest step that is due. Steps: `reminder` (a push), `nudge` (an email to
 * the user), `warning`, `emergency` and `repeat`.
 *
 * `lateMeansOutage` is for a caller that would have come on time had it been running. The user could
 * not check in meanwhile, so a late warning holds the emergency, and its private data, for an hour.
 */
export function advance(before, now, { lateMeansOutage = false } = {}) {
  const watch = endExpiredPause(before, now);
  const due = deadlines(watch);
  if (due === null || watch.state === "paused") return unchanged(watch);

  if (watch.state === "emergency") {
    if (now < nextRepeat(watch)) return unchanged(watch);
    return stepTo(watch, { repeatedAt: now }, { kind: "repeat" });
  }
  const warned = watch.state === "warning";
  if (!warned && lateMeansOutage && now >= due.warning + OUTAGE_LATENESS) {
    return stepTo(
      watch,
      { state: "warning", warnedAt: now, emergencyNotBefore: now + OUTAGE_GRACE },
      { kind: "warning", afterOutage: true },
    );
  }
  if (now >= due.emergency) {
    return stepTo(
      watch,
      { state: "emergency", warnedAt: watch.warnedAt ?? now, emergencyAt: now },
      { kind: "emergency" },
    );
  }
  if (warned) return unchanged(watch);
  if (now < due.warning) return remind(watch, due, now);
  return stepTo(
    watch,
    { state: "warning", warnedAt: now },
    { kind: "warning", afterOutage: false },
  );
}

function thenAdvance({ watch, steps }, now) {
  const next = advance(watch, now);
  return { watch: next.watch, steps: [...steps, ...next.steps] };
}

const resolving = (watch, details) =>
  isAlert(watch.state) ? [{ kind: "resolved", ...details }] : [];

/** Applies an accepted check-in. One that is not the newest proves nothing new, and does nothing. */
export function checkIn(before, { at, tappedAt = at }, now) {
  if (before.lastCheckInAt !== null && at <= before.lastCheckInAt) return unchanged(before);
  const watch = endExpiredPause(before, now);
  // A tap from before the end of a pause is recorded, but the timers run from that end.
  if (watch.state === "paused" || (watch.lastCheckInAt !== null && at < cycleStart(watch))) {
    return stepTo(watch, { lastCheckInAt: at });
  }
  const reset = stepTo(
    watch,
    { ...FRESH_CYCLE, state: "safe", lastCheckInAt: at },
    ...resolving(watch, { reason: "checkIn", at: tappedAt }),
  );
  return thenAdvance(reset, now);
}

export const changeWindow = (watch, windowHours, now) => advance({ ...watch, windowHours }, now);

export const pause = (watch, pausedUntil, now) =>
  stepTo(
    endExpiredPause(watch, now),
    { ...FRESH_CYCLE, state: "paused", pausedUntil },
    ...resolving(watch, { reason: "pause", at: now }),
  );

export const resume = (watch, now) =>
  unchanged(isPaused(watch, now) ? restartedAt(watch, now) : watch);

/**
 * For when recent check-ins may have been lost. The timers start afresh, unless an alert is open:
 * that stands, but gives the user the same hour as an outage does before private data goes out.
 */
export function restartTimers(watch, now) {
  if (watch.state === "warning") return stepTo(watch, { emergencyNotBefore: now + OUTAGE_GRACE });
  return unchanged(isAlert(watch.state) || isPaused(watch, now) ? watch : restartedAt(watch, now));
}
