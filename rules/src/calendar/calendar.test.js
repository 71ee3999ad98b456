import assert from "node:assert/strict";
import { test } from "node:test";

import { acceptTap } from "../checkIns.js";
import { addMonths, datesOf, weeksOf } from "./grid.js";
import { describeMonth } from "./month.js";
import { withUnsynced } from "./record.js";
import { usualTime } from "./usualTime.js";

const time = Date.parse;
const tap = (iso, timeZone = "UTC") => ({ id: iso, ...acceptTap({ timeZone }, time(iso)) });
const onDays = (...days) => days.map((day) => tap(`2030-${day}T08:00Z`));

const march = ({ checkIns, pauses = [], alerts = [], ...rest }) =>
  describeMonth("2030-03", {
    checkIns,
    history: { pauses, alerts },
    firstDate: checkIns[0].localDate,
    syncedOn: "2030-03-08",
    now: time("2030-03-08T12:00Z"),
    timeZone: "UTC",
    ...rest,
  });

const firstDays = ({ days }, count, field = "state") =>
  Object.values(days)
    .slice(0, count)
    .map((day) => day[field]);

test("the grid starts on the language's first weekday", () => {
  assert.equal(weeksOf("2030-09", 0)[0].indexOf("2030-09-01"), 0);
  assert.equal(weeksOf("2030-09", 1)[0].indexOf("2030-09-01"), 6);
  assert.deepEqual([weeksOf("2026-02", 0).length, weeksOf("2030-09", 1).length], [4, 6]);
  assert.deepEqual(weeksOf("2030-09", 1).flat().filter(Boolean), datesOf("2030-09"));
});

test("months know leap days and new years", () => {
  assert.deepEqual([datesOf("2028-02").length, datesOf("2100-02").length], [29, 28]);
  assert.deepEqual([addMonths("2030-12", 1), addMonths("2030-01", -1)], ["2031-01", "2029-12"]);
});

test("only a past, unpaused day since the first check-in is missed", () => {
  const month = march({
    checkIns: onDays("03-02", "03-03", "03-07"),
    pauses: [{ startedAt: time("2030-03-05T09:00Z"), endedAt: time("2030-03-06T00:00Z") }],
  });
  assert.equal(
    firstDays(month, 9).join(" "),
    "before checkedIn checkedIn missed paused missed checkedIn open future",
  );
  assert.deepEqual([month.checkedIn, month.soFar], [3, 7]);
});

test("no day since the last sync is called missed", () => {
  const checkIns = onDays("03-01");
  const since = (syncedOn) => firstDays(march({ checkIns, syncedOn }), 3).join(" ");
  assert.equal(since("2030-03-03"), "checkedIn missed unknown");
  assert.equal(since(null), "checkedIn unknown unknown");
});

test("runs are joined, into the month before too", () => {
  const month = march({ checkIns: onDays("02-28", "03-01", "03-02", "03-04") });
  assert.deepEqual(firstDays(month, 4, "joinsBefore"), [true, true, false, false]);
  assert.deepEqual(firstDays(month, 4, "joinsAfter"), [true, false, false, false]);
});

test("a date lost to the date line is not missed, on landing or later", () => {
  const left = tap("2030-02-28T22:00-08:00", "America/Los_Angeles");
  const landed = tap("2030-03-02T08:00+11:00", "Australia/Sydney");
  const there = { now: landed.at, timeZone: landed.timeZone };
  assert.deepEqual(firstDays(march({ checkIns: [left], ...there }), 2), ["skipped", "open"]);

  const month = march({ checkIns: [left, landed], ...there });
  assert.deepEqual(firstDays(month, 2), ["skipped", "checkedIn"]);
  assert.deepEqual(firstDays(month, 2, "joinsBefore"), [true, true]);
  assert.deepEqual([month.checkedIn, month.soFar], [1, 1]);
});

test("an alert marks each day it lasted, in the zone where it happened", () => {
  const checkIns = ["01", "04"].map((day) => tap(`2030-03-${day}T07:00+08:00`, "Asia/Shanghai"));
  const alert = {
    warnedAt: time("2030-03-02T07:00+08:00"),
    emergencyAt: time("2030-03-03T07:00+08:00"),
    endedAt: checkIns[1].at,
  };
  const month = march({ checkIns, alerts: [alert], timeZone: "America/New_York" });
  assert.deepEqual(firstDays(month, 5, "alert"), [null, "warning", "emergency", "emergency", null]);
  assert.deepEqual(
    month.days["2030-03-04"].timeline.map(({ event }) => event ?? "checkIn"),
    ["checkIn", "alertEnded"],
  );
});

test("an open alert reaches today and no further", () => {
  const alerts = [{ warnedAt: time("2030-03-07T08:00Z"), emergencyAt: null, endedAt: null }];
  const month = march({ checkIns: onDays("03-06"), alerts });
  assert.deepEqual(firstDays(month, 9, "alert").slice(5), [null, "warning", "warning", null]);
});

test("an unsent tap is left out when the server holds it or would merge it", () => {
  const stored = onDays("03-01");
  const taps = [{ ...tap("2030-03-01T20:00Z"), id: stored[0].id }, tap("2030-03-01T08:00:30Z")];
  const month = march({ checkIns: withUnsynced(stored, [...taps, ...onDays("03-02")]) });
  assert.deepEqual(firstDays(month, 2), ["checkedIn", "unsynced"]);
  assert.deepEqual(firstDays(month, 2, "count"), [1, 1]);
});

test("the usual time is one at which the user really taps", () => {
  const usualOf = (...times) => usualTime(times.map((clock) => tap(`2030-03-01T${clock}Z`)));
  assert.equal(usualOf("23:40", "00:10", "23:50", "00:20"), "00:00");
  assert.equal(usualOf("00:05", "23:30", "23:45"), "23:45");
  assert.equal(usualOf("20:00", "07:50", "08:01", "08:30", "20:10"), "08:00");
  assert.equal(usualOf(), null);
  assert.equal(usualTime([tap("2030-03-01T02:30Z", "Asia/Kolkata")]), "08:00");
});
