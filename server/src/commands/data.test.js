import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { HOUR } from "@living-alone/rules/time";

import { newFolder, runCommand } from "../../testing/commands.js";
import { emptyPostgres, START, startTestServer } from "../../testing/testServer.js";
import { databaseFile } from "../db/dataFolder.js";
import { tableNames } from "../operations/moveToPostgres.js";
import { prune } from "../operations/prune.js";

const SERVER_SECRET = "7".repeat(64);

async function succeeds(...command) {
  const { code, stderr } = await runCommand(...command);
  assert.deepEqual([code, stderr], [0, ""]);
}

async function refuses(reason, ...command) {
  const { code, stderr } = await runCommand(...command);
  assert.equal(code, 1);
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, reason);
}

/** Starts on data whose one user last checked in at START, 20 hours on, with a window of 6. */
async function assertTimersRestart(t, env, { clock }, user) {
  clock.set(START + 20 * HOUR);
  const server = await startTestServer(t, { env, clock });
  const summary = async () => (await server.mail()).map(({ to, kind }) => [to, kind]);
  assert.deepEqual(await summary(), [[user.email, "notice"]]);
  const { body } = await server.call("GET", "/me", { token: user.token });
  assert.deepEqual([body.state, Date.parse(body.lastCheckInAt)], ["safe", START]);
  await server.stop();

  clock.set(START + 26 * HOUR);
  const next = await startTestServer(t, { env, clock });
  assert.equal((await next.mailTo("tom@example.com", "warning")).length, 1);
  assert.deepEqual(await next.mailTo(user.email, "notice"), []);
}

async function liveBackup(t) {
  const env = { DATA_DIR: newFolder(), SERVER_SECRET };
  const server = await startTestServer(t, { env });
  const { user } = await server.watchedUser();
  const file = path.join(newFolder(), "monday.sqlite");
  await succeeds("backup", { ...env, INIT_CWD: path.dirname(file) }, "monday.sqlite");
  return { env, server, user, file };
}

function sqliteTests() {
  test("a backup is one private file without the secret, and is recognised when copied into place", async (t) => {
    const { env, server, user, file } = await liveBackup(t);
    assert.deepEqual(fs.readdirSync(path.dirname(file)), ["monday.sqlite"]);
    assert.equal(fs.statSync(file).mode & 0o777, 0o600);
    assert.ok(!fs.readFileSync(file).includes(SERVER_SECRET));
    await refuses(/exists already/, "backup", env, file);
    await refuses(/DATA_DIR .* holds no database/, "backup", { DATA_DIR: newFolder() }, `${file}2`);

    const elsewhere = { ...env, DATA_DIR: newFolder() };
    fs.copyFileSync(file, databaseFile(elsewhere.DATA_DIR));
    await assertTimersRestart(t, elsewhere, server, user);
  });

  test("a restore takes no lost check-in for silence, and no stale log for its own", async (t) => {
    const { env, server, user, file } = await liveBackup(t);
    await server.passHours(1);
    await user.checkIn();
    await refuses(/in use by a running server/, "restore", env, file);

    // The folder as a crash would leave it.
    const crashed = { ...env, DATA_DIR: newFolder() };
    execFileSync("cp", ["-R", `${env.DATA_DIR}/.`, crashed.DATA_DIR]);
    await server.stop();
    const before = fs.readdirSync(crashed.DATA_DIR);
    assert.ok(before.includes("safety.sqlite-wal"));

    const truncated = `${file}.cut`;
    fs.writeFileSync(truncated, fs.readFileSync(file).subarray(0, 20_000));
    await refuses(/can't be restored/, "restore", crashed, truncated);
    await refuses(/SERVER_SECRET/, "restore", { ...crashed, SERVER_SECRET: "8".repeat(64) }, file);
    assert.deepEqual(fs.readdirSync(crashed.DATA_DIR), before);

    await succeeds("restore", crashed, file);
    await assertTimersRestart(t, crashed, server, user);
  });

  test("a driver that does not load, as after an upgrade of Node, is not blamed on the data", async (t) => {
    const { env, server, file } = await liveBackup(t);
    await server.stop();
    const broken = { ...env, NODE_OPTIONS: "--no-addons" };
    const advice = /^The SQLite driver .* npm rebuild better-sqlite3/;
    await refuses(advice, "serve", broken);
    await refuses(advice, "backup", broken, `${file}2`);
    await refuses(advice, "restore", broken, file);
  });
}

function postgresTests() {
  test("a restored PostgreSQL database is marked, and an empty one refused", async (t) => {
    const env = { DATABASE_URL: await emptyPostgres(), SERVER_SECRET };
    await refuses(/pg_restore/, "restore", env);
    const server = await startTestServer(t, { env });
    const { user } = await server.watchedUser();
    await server.stop();
    await succeeds("restore", env);
    await assertTimersRestart(t, env, server, user);
  });

  test("the move to PostgreSQL carries every row, and an open alert goes on there", async (t) => {
    const from = { DATA_DIR: newFolder(), SERVER_SECRET };
    const to = { DATABASE_URL: await emptyPostgres(), SERVER_SECRET };
    const old = await startTestServer(t, { env: from });
    const { user, contact } = await old.watchedUser({ shareMedical: true });
    await user.call("PUT", "/medical", { history: "高血压" });
    await old.passHours(6);
    await refuses(/in use by a running server/, "moveToPostgres", { ...from, ...to });

    // Counters expire with the clock, and a server prunes them as it starts.
    await prune(old.services);
    const tables = await tableNames(old.db);
    async function everyRow({ db }) {
      const all = await Promise.all(
        tables.map((name) => db.selectFrom(name).selectAll().execute()),
      );
      return all.map((rows) => rows.map((row) => JSON.stringify(row)).sort());
    }
    const before = await everyRow(old);
    await old.stop();

    const taken = { DATABASE_URL: await emptyPostgres(), SERVER_SECRET };
    await (await startTestServer(t, { env: taken })).signUp("other@example.com");
    await refuses(/DATABASE_URL must name an empty database/, "moveToPostgres", {
      ...from,
      ...taken,
    });

    await succeeds("moveToPostgres", { ...from, ...to });
    assert.ok(!fs.existsSync(databaseFile(from.DATA_DIR)));
    const moved = await startTestServer(t, { env: to, clock: old.clock });
    assert.deepEqual(await everyRow(moved), before);
    await moved.passHours(6);
    assert.match((await moved.mailTo(contact.email, "emergency"))[0].text, /高血压/);
    const { body: events } = await moved.call("GET", "/alerts", { token: user.token });
    assert.equal(events.find(({ contactId }) => contactId).kind, "emergency");
  });
}

// The suite runs once with each database, so each half runs once.
if (process.env.TEST_DATABASE_URL) postgresTests();
else sqliteTests();
