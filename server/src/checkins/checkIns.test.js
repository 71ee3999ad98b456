import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND, toIso } from "@living-alone/rules/time";

import { atOnce } from "../../testing/people.js";
import { START, startTestServer } from "../../testing/testServer.js";
import { transact } from "../work.js";
import { recordTaps } from "./record.js";

const atHour = (hours) => toIso(START + hours * HOUR);
const column = (rows, name) => rows.map((row) => row[name]);

async function start(t, settings) {
  const server = await startTestServer(t);
  const user = await server.signUp(undefined, settings);
  return { server, user, tap: async (fields) => (await user.checkIn(fields)).body };
}

test("a check-in needs no contact, earns 10, and answers with the user", async (t) => {
  const { user, tap } = await start(t);
  const id = randomUUID();
  const { checkIn, message, ...me } = await tap({ id: id.toUpperCase() });
  assert.deepEqual(me, await user.get("/me"));
  assert.deepEqual([me.state, me.lastCheckInAt, me.energy.total], ["safe", atHour(0), 10]);
  assert.deepEqual(await user.get("/checkins"), [checkIn]);
  assert.deepEqual([checkIn.id, checkIn.source, checkIn.localDate], [id, "button", "2030-03-05"]);
  assert.match(message, /checked in/);
});

test("a queued tap keeps its time for 6 hours; later it counts from its arrival", async (t) => {
  const { server, tap } = await start(t, { windowHours: 24 });
  assert.equal((await tap({ at: atHour(-6) })).lastCheckInAt, atHour(-6));
  const late = await tap({ at: atHour(-30) });
  assert.deepEqual(
    [late.lastCheckInAt, late.checkIn.tappedAt, late.checkIn.localDate],
    [atHour(0), atHour(-30), "2030-03-05"],
  );
  await server.passHours(1);
  assert.equal((await tap({ at: atHour(99) })).lastCheckInAt, atHour(1));
});

test("an older check-in goes on the calendar and leaves an open alert alone", async (t) => {
  const { server, user, tap } = await start(t);
  await tap();
  await server.passHours(4);
  const me = await tap({ at: atHour(-1) });
  assert.deepEqual([me.state, me.lastCheckInAt], ["reminded", atHour(0)]);
  await server.passHours(2);
  assert.equal((await tap({ at: atHour(0) })).state, "warning");
  assert.deepEqual(column(await user.get("/checkins"), "at"), [atHour(-1), atHour(0)]);
});

test("a tap within 60 s adds no row, but resets the timers and can unlock NFC", async (t) => {
  const { server, user, tap } = await start(t);
  const first = await tap();
  await server.passHours(1 / 60);
  const merged = await tap({ source: "nfc" });
  assert.deepEqual([merged.checkIn, merged.lastCheckInAt], [first.checkIn, toIso(START + MINUTE)]);
  assert.ok(merged.achievements.find(({ code }) => code === "firstNfc").unlockedAt);
  await server.passHours(1 / 3600);
  await tap();
  assert.deepEqual(column(await user.get("/checkins"), "at"), [
    atHour(0),
    toIso(START + 61 * SECOND),
  ]);
});

test("a repeated id, even a merged one, never ends a later alert", async (t) => {
  const { server, user, tap } = await start(t);
  const ids = [randomUUID(), randomUUID()];
  for (const id of ids) await tap({ id, at: atHour(0) });
  await server.passHours(12);
  for (const id of ids) {
    const { state, checkIn } = await tap({ id, at: atHour(0) });
    assert.deepEqual([state, checkIn.id], ["emergency", ids[0]]);
  }
  assert.equal((await user.get("/checkins")).length, 1);
});

test("a repeated id that names no time does not restart the timers", async (t) => {
  const { server, user, tap } = await start(t);
  const id = randomUUID();
  const first = await tap({ id });
  await server.passHours(1);
  const again = await tap({ id });
  assert.deepEqual([again.checkIn, again.lastCheckInAt], [first.checkIn, atHour(0)]);
  assert.equal((await user.get("/checkins")).length, 1);
});

test("a tap whose body is slow to arrive ends an alert that began meanwhile", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const headers = { authorization: `Bearer ${user.token}`, "content-type": "application/json" };
  const slow = request(`${server.url}/checkins`, { method: "POST", headers });
  slow.flushHeaders();
  await once(server.app.server, "request");
  await user.get("/me");
  await server.passHours(7);
  const [answer] = await once(slow.end(JSON.stringify({ source: "button" })), "response");

  assert.equal((await json(answer)).state, "safe");
  assert.deepEqual(await contact.heard(), ["warning", "resolved"]);
  assert.equal((await user.get("/checkins")).length, 2);
});

test("the date is the check-in's own, and neither zone changes the other", async (t) => {
  const { server, user, tap } = await start(t, { timeZone: "Pacific/Honolulu" });
  await tap();
  const away = await tap({ timeZone: "Asia/Kolkata" });
  assert.deepEqual([away.timeZone, away.energy.total], ["Pacific/Honolulu", 20]);
  await user.call("PUT", "/me", { timeZone: "Pacific/Kiritimati" });
  await server.passHours(2);
  await tap();

  const dates = async (query) => column(await user.get(`/checkins?${query}`), "localDate");
  assert.deepEqual(await dates("after=0"), ["2030-03-04", "2030-03-05", "2030-03-06"]);
  assert.deepEqual(await dates("from=2030-03-05&to=2030-03-06"), ["2030-03-05", "2030-03-06"]);
  assert.deepEqual(await dates("from=2030-03-04&to=2030-03-04"), ["2030-03-04"]);
});

test("seven days make a streak, which a clock set back can still lengthen", async (t) => {
  const { server, user, tap } = await start(t);
  for (const day of [0, 1, 2, 3, 4, 5, 6, -1]) {
    await server.setClock({ now: atHour(24 * day) });
    await tap();
  }
  await server.setClock({ now: atHour(24 * 7) });
  const { energy, achievements } = await user.get("/me");
  assert.deepEqual([energy.total, energy.streakDays, energy.today], [80, 8, 0]);
  assert.deepEqual(column(achievements, "unlockedAt"), [atHour(48), atHour(144), null, null, null]);
  await server.passHours(24);
  assert.equal((await user.get("/me")).energy.streakDays, 0);
});

test("taps that arrive together are each stored once, and paged without a gap", async (t) => {
  const { server, user } = await start(t, { windowHours: 24 });
  const users = [user, await server.signUp("bo@example.com", { windowHours: 24 })];
  const taps = Array.from({ length: 15 }, (_, index) => ({
    id: randomUUID(),
    at: atHour(-index / 4),
  }));
  const send = (index) => users[index % 2].checkIn(taps[Math.floor(index / 4)]);
  assert.deepEqual(await atOnce(60, send), { 200: 60 });

  for (const each of users) {
    const synced = [];
    for (const size of [6, 6, 3]) {
      const page = await each.get(`/checkins?after=${synced.at(-1)?.cursor ?? 0}&limit=6`);
      assert.equal(page.length, size);
      synced.push(...page);
    }
    assert.deepEqual(column(synced, "id").sort(), column(taps, "id").sort());
    const { lastCheckInAt, energy } = await each.get("/me");
    assert.deepEqual([lastCheckInAt, energy.total], [atHour(0), 10]);
  }
});

test("a queue of taps that arrives together ends an alert once, by its newest", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  await server.passHours(7);
  const taps = [1, 1.5, 6.5].map((hour) => ({
    userId: user.id,
    source: "button",
    at: START + hour * HOUR,
  }));
  const before = (await user.get("/alerts")).length;
  await transact(server.services, (work) => recordTaps(work, taps));

  assert.deepEqual(await contact.heard(), ["warning", "resolved"]);
  assert.match((await contact.mail("resolved"))[0].text, /2:30 pm/);
  assert.deepEqual(
    [(await user.get("/me")).state, (await user.get("/alerts")).length],
    ["safe", before + 1],
  );
});
