import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DAY, HOUR, MINUTE, toIso } from "./time.js";
import * as timers from "./timers.js";

const { advance, changeWindow, checkIn, deadlines, NEW_WATCH, nextDueAt, pause, resume } = timers;

const started = (windowHours = 6) => checkIn({ ...NEW_WATCH, windowHours }, { at: 0 }, 0).watch;
const kinds = ({ steps }) => steps.map(({ kind }) => kind);
const after = (hours) => advance(started(), hours * HOUR).watch;

test("nothing is due before the first check-in", () => {
  assert.equal(nextDueAt(NEW_WATCH), null);
  assert.deepEqual(advance(NEW_WATCH, 99 * DAY), { watch: NEW_WATCH, steps: [] });
});

test("an unanswered cycle takes each step at its hour, and ends after day 7", () => {
  const taken = [];
  for (let watch = started(7), at; (at = nextDueAt(watch)) !== null;) {
    assert.deepEqual(advance(watch, at - 1).steps, []);
    const change = advance(watch, at);
    taken.push(`${at / HOUR} ${kinds(change)}`);
    watch = change.watch;
  }
  assert.deepEqual(taken, [
    ...["3.5 reminder", "4.5 reminder", "5.5 reminder", "6 nudge", "6.5 reminder"],
    ...["7 warning", "14 emergency"],
    ...[1, 6, 24, 48, 72, 96, 120, 144, 168].map((hours) => `${14 + hours} repeat`),
  ]);
});

test("a tap from before the end of a pause leaves the running cycle alone", () => {
  const resumed = resume(pause(started(), DAY, HOUR).watch, 10 * HOUR).watch;
  const reminded = advance(resumed, 13 * HOUR).watch;
  assert.deepEqual(checkIn(reminded, { at: 9 * HOUR }, 13 * HOUR), {
    watch: { ...reminded, lastCheckInAt: 9 * HOUR },
    steps: [],
  });
});

test("resolving gives the time of the tap, however late it came", () => {
  const { steps } = checkIn(after(13), { at: 13 * HOUR, tappedAt: HOUR }, 13 * HOUR);
  assert.deepEqual(steps, [{ kind: "resolved", reason: "checkIn", at: HOUR }]);
});

test("after an outage the warning goes at once, and the emergency an hour later", () => {
  const options = { lateMeansOutage: true };
  const { watch, steps } = advance(started(), DAY, options);
  assert.deepEqual(steps, [{ kind: "warning", afterOutage: true }]);
  assert.deepEqual(kinds(advance(watch, DAY + HOUR - 1, options)), []);
  assert.deepEqual(kinds(advance(watch, DAY + HOUR, options)), ["emergency"]);
  assert.equal(advance(started(), 6 * HOUR + MINUTE, options).steps[0].afterOutage, false);
});

test("lost check-ins restart the timers, but close no alert and end no pause", () => {
  const restart = (watch, hours) => timers.restartTimers(watch, hours * HOUR).watch;
  assert.equal(deadlines(restart(after(4), 30)).warning, 36 * HOUR);
  assert.equal(nextDueAt(restart(after(6), 30)), 31 * HOUR);
  assert.equal(restart(after(12), 30).state, "emergency");
  assert.equal(restart(pause(started(), 2 * DAY, 0).watch, 30).pausedUntil, 2 * DAY);
});

test("a client finds the server's deadlines in the user's record", () => {
  const me = { state: "paused", windowHours: 6, lastCheckInAt: toIso(1), pausedUntil: toIso(DAY) };
  assert.equal(deadlines(timers.watchOf(me)).warning, DAY + 6 * HOUR);
});

const STATES = ["safe", "reminded", "warning", "emergency"];

/** The rules with no cleverness: after each event, it lists every moment owed and ticks them off. */
function naiveModel() {
  const it = { window: 24 * HOUR, start: null, lastTap: null, pausedUntil: null, level: 0 };
  const restart = (start) => Object.assign(it, { start, level: 0, done: {} });
  const closing = () => (it.level >= 2 ? ["resolved"] : []);
  function owed(kind, moments, now) {
    const due = moments.some((at) => at <= now && at > (it.done[kind] ?? -Infinity));
    if (due) it.done[kind] = now;
    return due ? [kind] : [];
  }
  function tick(now) {
    if (it.pausedUntil !== null && now >= it.pausedUntil) {
      restart(it.pausedUntil).pausedUntil = null;
    }
    if (it.lastTap === null || it.pausedUntil !== null) return [];
    const reached = [0.5, 1, 2].filter((share) => now - it.start >= share * it.window).length;
    const rose = reached > it.level;
    it.level = Math.max(it.level, reached);
    if (rose && it.level === 3) it.emergencyAt = now;
    if (rose && it.level >= 2) return [STATES[it.level]];
    if (it.level === 2) return [];
    if (it.level === 3) {
      const hours = [1, 6, 24, 48, 72, 96, 120, 144, 168];
      return owed(
        "repeat",
        hours.map((hour) => it.emergencyAt + hour * HOUR),
        now,
      );
    }
    const reminders = [];
    for (let t = it.window / 2; t < it.window; t += HOUR) reminders.push(it.start + t);
    return [
      ...owed("reminder", reminders, now),
      ...owed("nudge", [it.start + it.window - HOUR], now),
    ];
  }
  return {
    state: () => (it.pausedUntil === null ? STATES[it.level] : "paused"),
    wait: (_, now) => tick(now),
    window(hours, now) {
      it.window = hours * HOUR;
      return tick(now);
    },
    tap(age, now) {
      const at = now - age;
      if (it.lastTap !== null && at <= it.lastTap) return [];
      const first = it.lastTap === null;
      it.lastTap = at;
      if (it.pausedUntil !== null || (!first && at < it.start)) return [];
      const steps = closing();
      restart(Math.max(at, it.start ?? at));
      return [...steps, ...tick(now)];
    },
    pause(length, now) {
      const steps = closing();
      restart(now).pausedUntil = now + length;
      return steps;
    },
    resume(_, now) {
      if (it.pausedUntil !== null) restart(now).pausedUntil = null;
      return [];
    },
  };
}

const REAL = {
  wait: (watch, _, now) => advance(watch, now),
  window: changeWindow,
  tap: (watch, age, now) => checkIn(watch, { at: now - age }, now),
  pause: (watch, length, now) => pause(watch, now + length, now),
  resume: (watch, _, now) => resume(watch, now),
};

// Half hours land on the limits themselves, and the millisecond on either side of them.
const halfHours = (min, max) => fc.integer({ min, max }).map((count) => count * 30 * MINUTE);
const named = (name, value) => fc.tuple(fc.constant(name), value);
const event = fc.oneof(
  { weight: 5, arbitrary: named("wait", halfHours(0, 12)) },
  { weight: 2, arbitrary: named("wait", halfHours(0, 400)) },
  named("wait", fc.constantFrom(1, 30 * MINUTE - 1)),
  { weight: 2, arbitrary: named("tap", halfHours(0, 12)) },
  named("window", fc.oneof(fc.integer({ min: 6, max: 9 }), fc.integer({ min: 6, max: 48 }))),
  named("pause", halfHours(1, 60)),
  named("resume", fc.constant(null)),
);

test("over random histories no step is early, missed or taken twice", () => {
  const holds = (events) => {
    const model = naiveModel();
    let [watch, now] = [NEW_WATCH, 100 * DAY];
    for (const [name, value] of events) {
      if (name === "wait") now += value;
      // The monitor wakes only at the due time, so that time must miss no step.
      const asleep = name === "wait" && (nextDueAt(watch) ?? Infinity) > now;
      const change = asleep ? { watch, steps: [] } : REAL[name](watch, value, now);
      watch = change.watch;
      assert.deepEqual([kinds(change), watch.state], [model[name](value, now), model.state()]);
      assert.ok((nextDueAt(watch) ?? Infinity) > now);
    }
  };
  const histories = fc.array(event, { minLength: 10, maxLength: 80, size: "max" });
  fc.assert(fc.property(histories, holds), { seed: 1, numRuns: 1500 });
});
