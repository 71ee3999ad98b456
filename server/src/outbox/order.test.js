import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";

import { MINUTE } from "@living-alone/rules/time";

import { newFolder } from "../../testing/commands.js";
import { startServerWithSmtp } from "../../testing/serverWithSmtp.js";
import { until } from "../../testing/until.js";
import { createSettableClock } from "../clock.js";
import { claimLetters } from "./claim.js";
import { settleLetters } from "./settle.js";

/** Lets a warning fall due, and holds it on the line until `answer(verdict)`. */
async function warningInFlight(t, options) {
  const server = await startServerWithSmtp(t, options);
  const { user, contact } = await server.watchedUser();
  const line = new EventEmitter();
  server.sink.behaviour = async ({ kind }) => {
    if (kind !== "warning") return "accept";
    line.emit("held");
    return (await once(line, "answer"))[0];
  };
  server.skipHours(6);
  await once(line, "held");
  return { server, user, contact, answer: (verdict) => line.emit("answer", verdict) };
}

for (const [verdict, heard] of [
  ["accept", ["warning", "resolved"]],
  ["refuse", []],
]) {
  test(`a check-in while the alert is on the line waits for the answer: ${verdict}`, async (t) => {
    const { server, user, contact, answer } = await warningInFlight(t);
    await user.checkIn();
    assert.deepEqual((await claimLetters(server.services, "alerts", 10)).letters, []);
    answer(verdict);
    await server.liveHours(2);
    assert.deepEqual(server.arrived(contact.email), heard);
  });
}

/** Stands in for another server: it holds the lease of a warning whose first attempt was refused. */
async function warningLeasedElsewhere(t) {
  const server = await startServerWithSmtp(t);
  const { user, contact } = await server.watchedUser();
  server.sink.behaviour = ({ kind }) => (kind === "warning" ? "refuse" : "accept");
  await server.passHours(6);
  server.sink.behaviour = null;
  const clock = createSettableClock();
  clock.set(server.clock.now() + MINUTE);
  const [letter] = (await claimLetters({ ...server.services, clock }, "alerts", 1)).letters;
  return { server, user, contact, letter };
}

test('an alert that a frozen server sends after "resolved" is resolved again', async (t) => {
  const { server, user, contact, letter } = await warningLeasedElsewhere(t);
  await server.db.updateTable("outbox").set({ leasedUntil: 0 }).execute();
  await user.checkIn();
  assert.deepEqual(await contact.heard(), ["resolved"]);
  const finishedAt = letter.leasedUntil + 1;
  await settleLetters(server.services, [{ ...letter, outcome: "sent", finishedAt }]);
  assert.deepEqual(await contact.heard(), ["resolved", "resolved"]);
});

test('a failure that is recorded twice does not lose the later "resolved"', async (t) => {
  const { server, user, contact, letter } = await warningLeasedElsewhere(t);
  const failed = [{ ...letter, outcome: "failed", error: new Error("down") }];
  await settleLetters(server.services, failed);
  await settleLetters(server.services, failed);
  await server.liveHours(1);
  await user.checkIn();
  assert.deepEqual(await contact.heard(), ["warning", "resolved"]);
});

test("stopping waits for the email on the line, and records it", async (t) => {
  const env = { DATA_DIR: newFolder(), SERVER_SECRET: "5".repeat(64) };
  const { server, answer } = await warningInFlight(t, { env });
  const stopped = server.stop();
  await until(() => !server.app.server.listening);
  answer("accept");
  await stopped;
  const next = await startServerWithSmtp(t, { env, clock: server.clock });
  assert.deepEqual(server.arrived("tom@example.com"), ["warning"]);
  assert.deepEqual(await next.mailTo("tom@example.com"), []);
});
