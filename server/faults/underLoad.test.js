import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { describe, test } from "node:test";

import { HOUR } from "@living-alone/rules/time";

import { startPostgres } from "../../scripts/postgres.js";
import { until } from "../testing/until.js";
import { killRepeatedly, underLoad } from "./scenarios.js";
import { createWorld } from "./world.js";

const postgres = process.env.TEST_DATABASE_URL;
const timeout = 180_000;

/** A test that shows the counts of its run. */
const scenario = (name, run, options) =>
  test(name, { timeout, ...options }, async (t) => t.diagnostic(JSON.stringify(await run(t))));

// Side by side, since most of their time goes on waiting for a lease or a timeout to run out.
describe("no check-in or alert is lost", { concurrency: 4 }, () => {
  scenario("with three servers, one killed and one frozen", (t) =>
    underLoad(t, { postgres, servers: 3 }, async ({ world, crowd, moreAlerts, noteCrash }) => {
      const [killed, frozen] = world.servers;
      await moreAlerts(20);
      await world.kill(killed);
      await noteCrash();
      await moreAlerts(5);
      process.kill(frozen.pid, "SIGSTOP");
      await noteCrash();
      await moreAlerts(5);
      await crowd.finish();
      // The last server does all that is owed. Then the frozen one wakes, and ends what it began.
      await until(world.isIdle);
      process.kill(frozen.pid, "SIGCONT");
      assert.equal(await world.stop(frozen), 0);
    }),
  );

  scenario("when the server is killed, on PostgreSQL", (t) =>
    killRepeatedly(t, { kills: 3, postgres }),
  );

  test("when the mail server never answers", { timeout }, async (t) => {
    const userFields = { lastCheckInAt: Date.now() - 6 * HOUR };
    const world = await createWorld(t, { postgres, count: 1, userFields });
    let attempts = 0;
    world.sink.behaviour = ({ kind }) => (kind === "warning" && ++attempts ? "hang" : "accept");
    await Promise.all([world.start(), world.start()]);
    const retry = `select attempts from outbox where template = 'warning' and "leaseId" is null and attempts > 0`;
    await until(async () => (await world.read(retry)).length > 0);
    assert.equal(attempts, 1, "the other server took over a send that was still running");
  });

  scenario("when the server is killed, on SQLite", (t) => killRepeatedly(t, { kills: 5 }));

  scenario("when PostgreSQL restarts", async (t) => {
    const cluster = await startPostgres();
    t.after(cluster.stop);
    return underLoad(t, { postgres: cluster.url }, async ({ world, moreAlerts }) => {
      const [server] = world.servers;
      await moreAlerts(10);
      await cluster.restart(async () => {
        assert.equal((await server.call("GET", "/healthz")).status, 503);
        await until(() => server.output().includes("the monitor failed"));
      });
      await moreAlerts(10);
    });
  });

  scenario(
    "when the disk is full",
    (t) =>
      underLoad(t, {}, async ({ world, moreAlerts }) => {
        const [server] = world.servers;
        const limitFileSize = (bytes) =>
          execFileSync("prlimit", [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
        await moreAlerts(10);
        limitFileSize(0);
        const tap = { token: world.users[0].token, body: { source: "button" } };
        assert.equal((await server.call("POST", "/checkins", tap)).status, 500);
        await until(() => server.output().split("a request failed").length > 100);
        assert.match(server.output(), /SQLITE_(FULL|IOERR)/);
        limitFileSize("unlimited");
        await moreAlerts(10);
      }),
    { skip: spawnSync("prlimit", ["--version"]).error && "needs prlimit, from util-linux" },
  );

  scenario("when check-ins race their deadlines on two servers", (t) =>
    underLoad(t, { postgres, servers: 2 }),
  );
});
