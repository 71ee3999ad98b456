import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "kysely";

import { call, linkIn } from "../../testing/remote.js";
import { startServerWithSmtp } from "../../testing/serverWithSmtp.js";
import { startTestServer } from "../../testing/testServer.js";
import { until } from "../../testing/until.js";
import { prune } from "./prune.js";

test("/healthz turns 503 when work is over a minute late, or the database fails", async (t) => {
  const server = await startServerWithSmtp(t);
  const health = async () => (await server.call("GET", "/healthz")).status;
  await server.watchedUser();
  let hanging = false;
  server.sink.behaviour = ({ kind }) => {
    hanging ||= kind === "warning";
    return hanging ? "hang" : "accept";
  };
  await server.passHours(5.99);
  server.skipHours(0.01);
  await until(() => hanging);
  assert.equal(await health(), 200);
  server.skipHours(0.02);
  assert.equal(await health(), 503);

  await server.sink.stop();
  await server.mail();
  assert.equal(await health(), 200);
  await sql`alter table outbox rename to gone`.execute(server.db);
  assert.equal(await health(), 503);
});

test("metrics count the failures and the unsent, on a loopback port of their own", async (t) => {
  const server = await startServerWithSmtp(t, { env: { METRICS_PORT: "0" } });
  await server.watchedUser();
  server.sink.behaviour = ({ kind }) => (kind === "warning" ? "refuse" : "accept");
  await server.passHours(6);
  const { address, port } = server.metricsServer.address();
  assert.equal(address, "127.0.0.1");
  const { body } = await call(`http://${address}:${port}/metrics`, "GET");
  for (const line of [
    "safety_lag_seconds 0",
    "safety_outbox_depth 1",
    'safety_mail_failures_total{lane="alerts"} 1',
    'safety_mail_lag_seconds_count{lane="codes"} 1',
  ]) {
    assert.ok(body.split("\n").includes(line), line);
  }
  assert.doesNotMatch(JSON.stringify(await server.call("GET", "/metrics")), /safety_/);
});

test("pruning takes expired codes and the links of closed alerts, not those of open ones", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const leftAfterPruning = async (table) => {
    await prune(server.services);
    return (await server.db.selectFrom(table).select("id").execute()).length;
  };
  await server.call("POST", "/auth/code", { body: { email: "new@example.com" } });
  assert.equal(await leftAfterPruning("signInCodes"), 1);
  await server.passHours(12);
  assert.equal(await leftAfterPruning("signInCodes"), 0);

  const url = await contact.alertUrl("emergency");
  await server.passHours(60 * 24);
  await prune(server.services);
  assert.match((await server.call("GET", url)).body, /value="renew"/);
  await user.checkIn();
  await server.mail();
  await prune(server.services);
  assert.equal((await server.call("GET", url)).status, 404);
  assert.equal(await leftAfterPruning("tokens"), 1);
});

test("after an outage the warning goes at once, and private data only an hour later", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser({ shareMedical: true });
  await user.call("PUT", "/medical", { history: "Heart failure" });
  // The monitor now takes skipped time for time in which it did not run.
  server.clock.jumps = false;
  await server.passHours(24);
  const [warning] = await contact.mail("warning");
  assert.match(warning.text, /service was down/);
  await server.passHours(0.99);
  const page = await server.call("GET", linkIn(warning, "alert"));
  assert.doesNotMatch(warning.text + page.body, /Heart failure/);
  assert.deepEqual(await contact.heard(), ["warning"]);

  await server.passHours(0.01);
  assert.match((await contact.mail("emergency"))[0].text, /Heart failure/);
});
