import assert from "node:assert/strict";
import { test } from "node:test";

import { toIso } from "@living-alone/rules/time";

import { putMemo } from "../../testing/memos.js";
import { linkIn } from "../../testing/remote.js";
import { allRows, lastingStorage, storedBytes } from "../../testing/stored.js";
import { START, startTestServer } from "../../testing/testServer.js";
import { prune } from "../operations/prune.js";

const tablesWhere = async (server, holds) =>
  Object.entries(await allRows(server))
    .filter(([name, rows]) => name !== "facts" && holds(rows))
    .map(([name]) => name);

test("deleting an account empties every table, and leaves no trace in the files", async (t) => {
  const refusingTests = (list) => ({
    ...list,
    send: (email) => (email.kind === "test" ? Promise.reject(new Error("down")) : list.send(email)),
  });
  const server = await startTestServer(t, { env: await lastingStorage(t), mailer: refusingTests });
  const { user, contact } = await server.watchedUser({ shareMedical: true }, { phone: "555 0142" });
  const refuser = await user.addContact({ email: "ana@example.com" });
  await server.press(refuser.inviteUrl, "decline");
  await user.call("PUT", "/medical", { bloodType: "O-" });
  await putMemo(user);
  await user.call("PUT", "/me", { pausedUntil: toIso(START + 1) });
  const tag = (await user.call("POST", "/tokens", { source: "nfc" })).body;
  await server.passHours(13);
  await user.call("POST", "/alerts/test");
  await server.call("POST", "/auth/code", { body: { email: user.email } });
  const safeUrl = linkIn((await user.mail("reminder")).at(-1), "safe");
  const links = [contact.inviteUrl, await contact.alertUrl("emergency"), safeUrl, tag.url];
  const traces = [user.email, user.id, "Mei Lin", "555 0142", contact.email, refuser.email];
  const found = (bytes) => traces.filter((trace) => bytes.includes(trace));
  assert.deepEqual(await tablesWhere(server, (rows) => rows.length === 0), [], "fill each table");
  assert.deepEqual(found(storedBytes(server)), traces);

  assert.equal((await user.call("DELETE", "/me")).status, 204);
  assert.deepEqual(await contact.heard(), ["emergency", "ended"]);
  assert.deepEqual(await refuser.heard(), []);
  assert.deepEqual(found(storedBytes(server)), []);
  for (const holder of [user, server.holderOf(tag.token)]) {
    assert.equal((await holder.checkIn()).status, 401);
  }
  assert.equal((await user.get("/me")).error.code, "accountDeleted");
  for (const url of links) assert.equal((await server.open(url)).status, 404);

  // The counts of sign-in codes stay for their day, or deleting would be a way around them.
  assert.deepEqual(await tablesWhere(server, (rows) => rows.length > 0), ["usage"]);
  await server.passHours(24);
  await prune(server.services);
  assert.deepEqual(await tablesWhere(server, (rows) => rows.length > 0), []);
});

test("with no alert open, contacts hear nothing, and the address can start afresh", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  await user.call("DELETE", "/me");
  await server.passHours(48);
  const again = await server.signUp(user.email);
  assert.notEqual(again.id, user.id);
  assert.deepEqual([await again.get("/checkins"), await contact.heard()], [[], []]);
});

test("a last email that can't be sent is gone within 24 hours too", async (t) => {
  const refusingLast = (list) => ({
    ...list,
    send: (email) =>
      email.kind === "ended" ? Promise.reject(new Error("down")) : list.send(email),
  });
  const server = await startTestServer(t, { mailer: refusingLast });
  const { user } = await server.watchedUser();
  await server.passHours(6);
  await user.call("DELETE", "/me");
  for (let hour = 0; hour < 22; hour++) await server.passHours(1);
  assert.equal((await allRows(server)).outbox.length, 1);
  for (let half = 0; half < 4; half++) await server.passHours(0.5);
  assert.deepEqual((await allRows(server)).outbox, []);
});
