import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE } from "@living-alone/rules/time";

import { startServerWithSmtp } from "../../testing/serverWithSmtp.js";
import { START } from "../../testing/testServer.js";

const WARNING_AT = START + 6 * HOUR;

/** A watched user. `verdict(minutes since the warning)` answers each attempt to mail the contact. */
async function contactWhoseMail(t, verdict) {
  const server = await startServerWithSmtp(t);
  const { user, contact } = await server.watchedUser();
  const attempts = [];
  server.sink.behaviour = ({ to, kind, messageId }) => {
    if (to !== contact.email) return "accept";
    const minute = (server.clock.now() - WARNING_AT) / MINUTE;
    attempts.push({ minute, kind, messageId });
    return verdict(minute);
  };
  const events = async () =>
    (await user.get("/alerts"))
      .filter(({ contactId }) => contactId)
      .map(({ kind, status, attempts, failure }) => [kind, status, attempts, failure])
      .reverse();
  return { server, user, contact, attempts, events };
}

test("a refused alert is retried after 1, 6 and 30 minutes, fails, and starts over on the hour", async (t) => {
  const { server, user, attempts, events } = await contactWhoseMail(t, (minute) =>
    minute < 60 ? "refuse" : "accept",
  );
  await server.liveHours(6.9);
  assert.deepEqual(
    attempts.map(({ minute }) => minute),
    [0, 1, 7, 37],
  );
  assert.equal(new Set(attempts.map(({ messageId }) => messageId)).size, 1);
  assert.deepEqual((await events())[0], ["warning", "failed", 4, "refused"]);
  assert.equal((await user.get("/contacts"))[0].mailFailing, true);

  await server.liveHours(0.1);
  assert.deepEqual((await events()).slice(1), [["warning", "sent", 1, null]]);
  assert.equal((await user.get("/contacts"))[0].mailFailing, false);
});

test("greylisting for 15 minutes delays the alert, which arrives once", async (t) => {
  const { server, contact, events } = await contactWhoseMail(t, (minute) =>
    minute < 15 ? "greylist" : "accept",
  );
  await server.liveHours(9);
  assert.deepEqual(await contact.heard(), ["warning"]);
  assert.deepEqual(await events(), [["warning", "sent", 4, null]]);
});

test("after 4 hours without a mail server the alert arrives once", async (t) => {
  const { server, contact, events } = await contactWhoseMail(t, () => "accept");
  await server.passHours(5.9);
  await server.sink.stop();
  await server.liveHours(4);
  await server.sink.start();
  await server.liveHours(1);
  assert.deepEqual(await contact.heard(), ["warning"]);
  assert.deepEqual(await events(), [
    ...Array(4).fill(["warning", "failed", 4, "unreachable"]),
    ["warning", "sent", 1, null],
  ]);
});

test('"resolved" is tried hourly for 48 hours, and no longer', async (t) => {
  const { server, user, attempts } = await contactWhoseMail(t, () => "refuse");
  const refuse = server.sink.behaviour;
  server.sink.behaviour = (email) => (email.kind === "resolved" ? refuse(email) : "accept");
  await server.passHours(6);
  await user.call("PUT", "/me", { pausedUntil: new Date(START + 100 * HOUR) });
  await server.liveHours(60);
  const hours = attempts.filter(({ minute }) => minute % 60 === 0).map(({ minute }) => minute / 60);
  assert.deepEqual(hours, [...Array(49).keys()]);
  assert.deepEqual(await server.db.selectFrom("outbox").selectAll().execute(), []);
});

test("a contact has one unsent alert at most, and gets only the highest", async (t) => {
  const { server, contact } = await contactWhoseMail(t, (minute) =>
    minute < 8 * 60 ? "refuse" : "accept",
  );
  await server.passHours(5.5);
  for (let hour = 0; hour < 8; hour += 1) {
    await server.liveHours(1);
    const unsent = server.db.selectFrom("outbox").select("id").where("contactId", "=", contact.id);
    assert.equal((await unsent.execute()).length, 1);
  }
  await server.liveHours(2);
  assert.deepEqual(await contact.heard(), ["emergency"]);
});

test("a contact whom the alert never reached hears nothing after the check-in", async (t) => {
  const { server, user, contact, events } = await contactWhoseMail(t, (minute) =>
    minute < 5 ? "refuse" : "accept",
  );
  await server.liveHours(6.1);
  await user.checkIn();
  await server.liveHours(2);
  assert.deepEqual(await contact.heard(), []);
  assert.deepEqual(await events(), [["warning", "failed", 2, "refused"]]);
});

test('an alert whose answer was lost is followed by "resolved"', async (t) => {
  const verdicts = ["cut"];
  const { server, user, contact } = await contactWhoseMail(t, () => verdicts.shift());
  await server.passHours(6);
  await user.checkIn();
  await server.liveHours(1);
  assert.deepEqual(server.arrived(contact.email), ["warning", "resolved"]);
});

test("mail that waited three days for a server to run is still sent", async (t) => {
  const { server, user, contact } = await contactWhoseMail(t, (minute) =>
    minute === 60 ? "refuse" : "accept",
  );
  await server.passHours(6);
  await server.passHours(1);
  await user.call("PUT", "/me", { pausedUntil: new Date(server.clock.now() + 100 * HOUR) });
  assert.deepEqual(await contact.heard(), ["warning"]);
  await server.passHours(72);
  assert.deepEqual(await contact.heard(), ["warning", "resolved"]);
});
