import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { acceptTap } from "./checkIns.js";
import { canCredit, credit, energyOn, NO_PROGRESS, recount } from "./energy.js";
import { DAY, HOUR, MINUTE } from "./time.js";

const tap = (time, timeZone = "UTC", source = "button") => ({
  ...acceptTap({ timeZone }, Date.parse(time)),
  source,
});
const progressAfter = (...taps) => taps.reduce(credit, NO_PROGRESS);
const streakAfter = (...taps) => progressAfter(...taps).recentDays.at(-1).streak;
const onDay = (day) => tap(new Date(Date.UTC(2030, 0, day, 9)).toISOString());
const firstDays = (count) => Array.from({ length: count }, (_, index) => onDay(index + 1));

test("only a date's first check-in earns energy, also after flying west into it", () => {
  const taps = [
    tap("2030-03-05T01:00Z", "Asia/Tokyo"),
    tap("2030-03-06T05:00Z", "Pacific/Honolulu"),
  ];
  assert.equal(progressAfter(...taps).total, 10);
});

test("a streak shows until a whole day is missed", () => {
  const progress = progressAfter(...firstDays(3));
  const shown = ["03", "04", "05"].map((day) => energyOn(progress, `2030-01-${day}`));
  assert.deepEqual(
    shown.map(({ today, streakDays }) => [today, streakDays]),
    [
      [10, 3],
      [0, 3],
      [0, 0],
    ],
  );
});

test("a late arrival mends a streak", () => {
  assert.equal(streakAfter(...firstDays(6), onDay(8)), 1);
  assert.equal(streakAfter(...firstDays(6), onDay(8), onDay(7)), 8);
});

test("a streak runs over a leap day and a new year, and breaks without the leap day", () => {
  const on = (...dates) => streakAfter(...dates.map((date) => tap(`${date}T12:00Z`)));
  assert.equal(on("2028-02-28", "2028-02-29", "2028-03-01"), 3);
  assert.equal(on("2028-02-28", "2028-03-01"), 1);
  assert.equal(on("2029-12-31", "2030-01-01"), 2);
});

test("a date lost to the date line keeps the streak, and one slept through does not", () => {
  const left = tap("2030-03-05T23:00-08:00", "America/Los_Angeles");
  assert.equal(streakAfter(left, tap("2030-03-07T08:00+13:00", "Pacific/Auckland")), 2);
  assert.equal(streakAfter(left, tap("2030-03-07T20:00+13:00", "Pacific/Auckland")), 1);
  const aroundAShortSunday = ["2030-03-30T23:50+01:00", "2030-04-01T00:10+02:00"];
  assert.equal(streakAfter(...aroundAShortSunday.map((time) => tap(time, "Europe/Paris"))), 1);
});

test("achievements unlock on their day and are never taken back", () => {
  const byTag = tap("2030-06-01T09:00Z", "UTC", "nfc");
  assert.deepEqual(progressAfter(...firstDays(100), byTag, onDay(200)).unlocked, {
    ...Object.fromEntries([3, 7, 30, 100].map((days) => [`streak${days}`, onDay(days).at])),
    firstNfc: byTag.at,
  });
});

const ZONES = [
  ...["UTC", "Europe/London", "America/New_York", "Asia/Kolkata", "Asia/Kathmandu"],
  ...["Australia/Lord_Howe", "Pacific/Kiritimati", "Pacific/Pago_Pago", "America/St_Johns"],
];
const calendars = new Map(
  ZONES.map((timeZone) => [timeZone, Intl.DateTimeFormat("sv", { timeZone })]),
);

/** Counts from the whole history, with dates from Intl and not from the rules' own zone data. */
function naiveCount(checkIns) {
  const dayOf = ({ at, timeZone }) => Date.parse(calendars.get(timeZone).format(at)) / DAY;
  const dated = checkIns.map((each) => ({ ...each, day: dayOf(each) }));
  const days = [...new Set(dated.map(({ day }) => day))].sort((a, b) => a - b);
  const on = (wanted) => dated.filter(({ day }) => day === wanted);
  const flewOver = (day) =>
    on(day - 1).some((a) =>
      on(day + 1).some((b) => b.at - a.at < DAY && a.timeZone !== b.timeZone),
    );
  let [streak, bestStreak] = [0, 0];
  for (const day of days) {
    streak = days.includes(day - 1) || flewOver(day - 1) ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return { total: 10 * days.length, streak, bestStreak };
}

const summary = ({ total, bestStreak, recentDays }) => ({
  total,
  streak: recentDays.at(-1).streak,
  bestStreak,
});

test("energy and streaks match a naive recount over random zones and arrival orders", () => {
  const minutes = (max) => fc.integer({ min: 0, max: max / MINUTE }).map((count) => count * MINUTE);
  const arrival = fc.record({
    wait: fc.oneof(minutes(4 * HOUR), minutes(DAY), minutes(2 * DAY)),
    age: minutes(8 * HOUR),
    timeZone: fc.constantFrom(...ZONES),
  });
  const start = fc.constantFrom("2024-02-24", "2024-03-26", "2024-10-24", "2024-12-26");
  const holds = (date, arrivals) => {
    let now = Date.parse(date);
    const checkIns = arrivals.map(({ wait, age, timeZone }) =>
      acceptTap({ at: (now += wait) - age, timeZone }, now),
    );
    let progress = NO_PROGRESS;
    for (const checkIn of checkIns) {
      assert.ok(canCredit(progress, checkIn));
      progress = credit(progress, checkIn);
    }
    assert.deepEqual(summary(progress), naiveCount(checkIns));
    assert.deepEqual(summary(recount([...checkIns].reverse())), summary(progress));
    assert.deepEqual(credit(progress, checkIns.at(-1)), progress);
  };
  const arrivals = fc.array(arrival, { minLength: 1, maxLength: 40, size: "max" });
  fc.assert(fc.property(start, arrivals, holds), { seed: 1, numRuns: 500 });
});
