import assert from "node:assert/strict";
import { test } from "node:test";

import { acceptTap, mergeTarget } from "./checkIns.js";
import { isQuiet, NIGHT } from "./quietHours.js";
import { HOUR, localDate, localTime, MINUTE } from "./time.js";

const NOW = Date.parse("2030-03-05T12:00Z");

test("a tap keeps its time for 6 hours, and is never in the future", () => {
  const dated = (at) => {
    const accepted = acceptTap({ at, timeZone: "UTC" }, NOW);
    return [accepted.at - NOW, accepted.tappedAt - NOW];
  };
  assert.deepEqual(dated(undefined), [0, 0]);
  assert.deepEqual(dated(NOW + HOUR), [0, 0]);
  assert.deepEqual(dated(NOW - 6 * HOUR), [-6 * HOUR, -6 * HOUR]);
  assert.deepEqual(dated(NOW - 6 * HOUR - 1), [0, -6 * HOUR - 1]);
});

test("taps merge within 60 seconds either way, but not across midnight", () => {
  const tap = (at) => acceptTap({ timeZone: "UTC" }, at);
  const merges = (first, gap) => Boolean(mergeTarget(tap(first + gap), [tap(first)]));
  assert.deepEqual(
    [MINUTE, -MINUTE, MINUTE + 1].map((gap) => merges(NOW, gap)),
    [true, true, false],
  );
  assert.equal(merges(NOW + 12 * HOUR - 1, 1), false);
});

test("local time is right at both daylight-saving changes and in odd zones", () => {
  for (const [time, zone, expected] of [
    ["2030-03-10T06:59Z", "America/New_York", "2030-03-10 01:59"],
    ["2030-03-10T07:00Z", "America/New_York", "2030-03-10 03:00"],
    ["2030-11-03T05:59Z", "America/New_York", "2030-11-03 01:59"],
    ["2030-11-03T06:00Z", "America/New_York", "2030-11-03 01:00"],
    ["2028-02-28T18:29Z", "Asia/Kolkata", "2028-02-28 23:59"],
    ["2028-02-28T18:30Z", "Asia/Calcutta", "2028-02-29 00:00"],
    ["2029-12-31T18:15Z", "Asia/Kathmandu", "2030-01-01 00:00"],
    ["2030-03-05T10:30Z", "Pacific/Kiritimati", "2030-03-06 00:30"],
    ["2030-03-05T10:30Z", "Pacific/Pago_Pago", "2030-03-04 23:30"],
  ]) {
    const at = Date.parse(time);
    assert.equal(`${localDate(at, zone)} ${localTime(at, zone)}`, expected);
  }
});

test("quiet hours include their start, leave out their end, and cross midnight", () => {
  const quietAt = (hours) => (time) =>
    isQuiet(Date.parse(`2030-03-05T${time}+08:00`), hours, "Asia/Shanghai");
  const times = ["06:59", "07:00", "13:00", "21:59", "22:00"];
  assert.deepEqual(times.filter(quietAt(NIGHT)), ["06:59", "22:00"]);
  assert.deepEqual(times.filter(quietAt({ quietStart: "13:00", quietEnd: "21:59" })), ["13:00"]);
  assert.deepEqual(times.filter(quietAt({ quietStart: "13:00", quietEnd: null })), []);
});
