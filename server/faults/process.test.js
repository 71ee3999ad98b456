import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { DAY, HOUR } from "@living-alone/rules/time";

import { newFolder, root, runCommand } from "../testing/commands.js";
import { linkIn, startServer } from "../testing/remote.js";
import { until } from "../testing/until.js";
import { createWorld } from "./world.js";

/** Stands for time in which no server ran. */
function backdate(world, by) {
  const earlier = (eb) => ({
    lastCheckInAt: eb("lastCheckInAt", "-", by),
    dueAt: eb("dueAt", "-", by),
  });
  return world.withStorage(({ database }) =>
    database.db.updateTable("users").set(earlier).execute(),
  );
}

test("a deadline that passes while the server is killed is mailed once after the restart", async (t) => {
  const world = await createWorld(t, { count: 1 });
  const [{ token, contactEmail }] = world.users;
  const server = await world.start();
  await server.call("POST", "/checkins", { token, body: { source: "button" } });
  await world.kill(server);
  await backdate(world, 6 * HOUR);

  const restarted = await world.start();
  await until(world.isIdle);
  await world.kill(restarted);
  await world.start();
  await until(world.isIdle);
  assert.deepEqual(
    world.mailTo(contactEmail).map(({ kind }) => kind),
    ["warning"],
  );
});

test("after a day with no server, warnings go at once and private data waits an hour", async (t) => {
  const world = await createWorld(t, { postgres: process.env.TEST_DATABASE_URL, count: 3 });
  const [{ token, contactEmail }] = world.users;
  const before = await world.start();
  await before.call("PUT", "/medical", { token, body: { history: "Heart failure" } });
  for (const user of world.users) {
    await before.call("POST", "/checkins", { token: user.token, body: { source: "button" } });
  }
  await world.kill(before);
  await backdate(world, DAY);

  const restartedAt = Date.now();
  const server = await world.start();
  await until(world.isIdle);
  for (const user of world.users) {
    assert.deepEqual(
      world.mailTo(user.contactEmail).map(({ kind }) => kind),
      ["warning"],
    );
  }
  const warning = await world.mailTo(contactEmail)[0].parse();
  const page = await server.call("GET", linkIn(warning, "alert"));
  assert.match(page.body, /service was down/);
  assert.doesNotMatch(warning.text + page.body, /Heart failure/);
  const { body: me } = await server.call("GET", "/me", { token });
  assert.ok(Date.parse(me.emergencyNotBefore) >= restartedAt + HOUR);
});

test("SIGTERM in the middle of a burst loses and repeats nothing, and waits for no stuck client", async (t) => {
  const userFields = { lastCheckInAt: Date.now() - 6 * HOUR };
  const world = await createWorld(t, { count: 100, userFields });
  // Slow enough that the burst outlasts the wait for the client.
  world.sink.behaviour = () => sleep(400);
  const server = await world.start();
  const stuck = net.connect(new URL(server.url).port, "127.0.0.1").on("error", () => {});
  await once(stuck, "connect");
  stuck.write(
    "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n",
  );
  assert.equal(await world.stop(server), 0);
  world.sink.behaviour = null;
  await world.start();
  await until(world.isIdle);
  for (const { contactEmail } of world.users) assert.equal(world.mailTo(contactEmail).length, 1);
});

test("a first start keeps its files private, and shares neither its folder nor its port", async (t) => {
  const env = { DATA_DIR: path.join(newFolder(), "data") };
  const server = await startServer("serve", { root, env });
  t.after(server.kill);
  for (const name of [".", ...fs.readdirSync(env.DATA_DIR)]) {
    assert.equal(fs.statSync(path.join(env.DATA_DIR, name)).mode & 0o077, 0, name);
  }
  for (const [second, line] of [
    [env, /^DATA_DIR .* is in use by a running server.*\n$/],
    [{ DATA_DIR: newFolder(), PORT: new URL(server.url).port }, /^HOST and PORT .*\n$/],
    [{ DATA_DIR: newFolder(), PORT: "eighty" }, /^PORT must be .*\n$/],
  ]) {
    const { code, stderr } = await runCommand("serve", second);
    assert.equal(code, 1);
    assert.match(stderr, line);
  }
  assert.equal((await server.call("GET", "/healthz")).status, 200);
});

test("a mail server that is down at the start is reported, and check-ins are taken", async (t) => {
  const world = await createWorld(t, { count: 1 });
  await world.sink.stop();
  const server = await world.start();
  const tap = { token: world.users[0].token, body: { source: "button" } };
  assert.equal((await server.call("POST", "/checkins", tap)).status, 200);
  await until(() => server.output().includes("SMTP_URL does not work"));
});
