import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "@living-alone/rules/time";

import { seedUsers } from "../../testing/seed.js";
import { startServerWithSmtp } from "../../testing/serverWithSmtp.js";
import { START } from "../../testing/testServer.js";
import { until } from "../../testing/until.js";
import { transact } from "../work.js";
import { queueMail } from "./queue.js";

/** Twenty users whose steps all fall due together. The first is the one with the trouble. */
async function crowd(t) {
  const server = await startServerWithSmtp(t);
  const userFields = () => ({ windowHours: 6, lastCheckInAt: START });
  const [troubled, ...rest] = await seedUsers(server.services, { count: 20, userFields });
  const restHeard = (kind) =>
    rest.every(({ contactEmail }) => server.arrived(contactEmail).includes(kind));
  return { server, troubled, restHeard };
}

for (const verdict of ["refuse", "hang"]) {
  test(`one recipient who makes the mail server ${verdict} holds up no other alert`, async (t) => {
    const { server, troubled, restHeard } = await crowd(t);
    let tried = false;
    server.sink.behaviour = ({ to }) => {
      if (to !== troubled.contactEmail) return "accept";
      tried = true;
      return verdict;
    };
    server.skipHours(6);
    await until(() => tried && restHeard("warning"), { within: 15_000 });
    assert.deepEqual(server.arrived(troubled.contactEmail), []);
  });
}

test("a flood of sign-in mail that hangs holds up no alert", async (t) => {
  const { server, restHeard } = await crowd(t);
  server.sink.behaviour = ({ kind }) => (kind === "code" ? "hang" : "accept");
  await transact(server.services, (work) => {
    for (let index = 0; index < 2000; index += 1) {
      const data = { to: `flood${index}@example.com`, locale: "en", code: "123456" };
      queueMail(work, { template: "code", data });
    }
  });
  server.skipHours(0.1);
  await until(async () => (await server.call("GET", "/healthz")).status === 503);
  server.skipHours(6);
  await until(() => restHeard("warning"), { within: 15_000 });
});

test("outbox rows that can't be read hold up no alert, and are given up", async (t) => {
  const { server, troubled, restHeard } = await crowd(t);
  const dueAt = START + 6 * HOUR;
  const row = { userId: troubled.id, lane: "alerts", createdAt: dueAt, dueAt, giveUpAt: dueAt * 2 };
  await server.db
    .insertInto("outbox")
    .values([
      { ...row, id: "bad-seal", template: "ended", sealed: "1.damaged" },
      { ...row, id: "no-template", template: "nonsense" },
      { ...row, id: "no-recipient", template: "warning" },
    ])
    .execute();
  await server.passHours(6);
  assert.ok(restHeard("warning"));
  await server.liveHours(1);
  assert.deepEqual(await server.db.selectFrom("outbox").selectAll().execute(), []);
});

test("one user's damaged memo holds up nobody else's emergency", async (t) => {
  const { server, troubled, restHeard } = await crowd(t);
  await server.db
    .insertInto("memos")
    .values({ userId: troubled.id, id: "memo", contactIds: "[", updatedAt: START, envelope: "{" })
    .execute();
  await server.passHours(12);
  assert.ok(restHeard("emergency"));
});

test("a user whom the monitor can't advance holds up nobody, and is tried again", async (t) => {
  const { server, troubled, restHeard } = await crowd(t);
  const setAlert = (alertId) =>
    server.db.updateTable("users").set({ alertId }).where("id", "=", troubled.id).execute();
  await setAlert("no-such-alert");
  await server.passHours(6);
  assert.ok(restHeard("warning"));
  assert.match(server.logged.join(), /could not advance a user/);

  await setAlert(null);
  await server.passHours(1 / 60);
  assert.deepEqual(server.arrived(troubled.contactEmail), ["warning"]);
});
