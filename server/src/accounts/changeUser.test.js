import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, toIso } from "@living-alone/rules/time";

import { START, startTestServer } from "../../testing/testServer.js";

const atHour = (hours) => toIso(START + hours * HOUR);
const put = async (user, body) => (await user.call("PUT", "/me", body)).body;

test("settings are saved one by one, and nothing else can be set", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const before = await user.get("/me");
  const settings = {
    phone: "+44 20 7946 0018",
    locale: "zh-Hans",
    timeZone: "Asia/Shanghai",
    quietStart: "22:00",
    quietEnd: "07:00",
  };
  for (const [name, value] of Object.entries(settings)) await put(user, { [name]: value });
  await put(user, { id: "x", email: "x@example.com", state: "paused", lastCheckInAt: atHour(9) });

  const { error } = await put(user, { displayName: "Lin", windowHours: 49 });
  assert.deepEqual(error.fields, { windowHours: "must be at most 48" });
  const tooLong = await put(user, { displayName: "Lin", pausedUntil: toIso(START + 14 * DAY + 1) });
  assert.deepEqual(tooLong.error.fields, { pausedUntil: "must be at most 14 days ahead" });
  assert.deepEqual(await user.get("/me"), { ...before, ...settings });
});

test("monitoring starts with the first check-in, and a pause does not start it", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const contact = await user.addContact({ email: "tom@example.com" });
  await put(user, { pausedUntil: atHour(1) });
  await server.passHours(100);
  assert.deepEqual([(await user.get("/me")).state, await contact.heard()], ["safe", []]);
});

test("a window already exceeded fires at once, and a longer one takes nothing back", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser({}, { windowHours: 24 });
  await server.passHours(7);
  assert.equal((await put(user, { windowHours: 6 })).state, "warning");
  assert.equal((await put(user, { windowHours: 10 })).state, "warning");
  await server.passHours(12.99);
  assert.deepEqual(await contact.heard(), ["warning"]);
  await server.passHours(0.01);
  assert.deepEqual(await contact.heard(), ["warning", "emergency"]);
});

test("nothing is sent in a pause, and the timers restart from its end", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser({}, { windowHours: 48 });
  await server.passHours(20);
  const paused = await put(user, { windowHours: 6, pausedUntil: atHour(68) });
  assert.deepEqual([paused.state, paused.pausedUntil], ["paused", atHour(68)]);
  await server.passHours(50.99);
  const me = await user.get("/me");
  assert.deepEqual([me.state, me.pausedUntil, me.lastCheckInAt], ["safe", null, atHour(0)]);
  assert.deepEqual([await user.get("/alerts"), await user.mail("reminder")], [[], []]);

  await server.passHours(3.01);
  const [warning] = await contact.mail("warning");
  assert.match(warning.text, /Last check-in: Tuesday 5 March at 8:00 am/);
});

test("a check-in during a pause is recorded and leaves it on", async (t) => {
  const server = await startTestServer(t);
  const { user } = await server.watchedUser();
  await put(user, { pausedUntil: atHour(14 * 24) });
  await server.passHours(24);
  const { body } = await user.checkIn();
  assert.deepEqual([body.state, body.lastCheckInAt, body.energy.total], ["paused", atHour(24), 20]);
});

test("resuming when not paused restarts nothing", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  await server.passHours(5);
  assert.equal((await put(user, { pausedUntil: null })).state, "reminded");
  await server.passHours(1);
  assert.equal((await put(user, { pausedUntil: null })).state, "warning");
  assert.deepEqual(await contact.heard(), ["warning"]);
});

test("pausing closes an alert, and the history keeps both with their true ends", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  for (const hours of [6, 6, 1]) await server.passHours(hours);
  await put(user, { pausedUntil: atHour(20) });
  await put(user, { pausedUntil: atHour(40) });
  await server.passHours(17);
  assert.equal((await put(user, { pausedUntil: null })).resumedAt, atHour(30));
  await server.passHours(1);
  await put(user, { pausedUntil: atHour(50) });

  assert.deepEqual(await contact.heard(), ["warning", "emergency", "emergency", "resolved"]);
  assert.match((await contact.mail("resolved"))[0].subject, /paused monitoring/);
  const { pauses, alerts } = await user.get("/history");
  assert.deepEqual(
    pauses.map(({ startedAt, endedAt }) => [startedAt, endedAt]),
    [[13, 30].map(atHour), [31, 50].map(atHour)],
  );
  assert.deepEqual(
    alerts.map(({ warnedAt, emergencyAt, endedAt }) => [warnedAt, emergencyAt, endedAt]),
    [[6, 12, 13].map(atHour)],
  );
});
