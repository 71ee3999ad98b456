import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import Database from "better-sqlite3";
import pg from "pg";

import { lastingStorage } from "../../testing/stored.js";
import { startTestServer } from "../../testing/testServer.js";
import { createSettableClock } from "../clock.js";
import { databaseFile } from "./dataFolder.js";

const read = (name) =>
  fs.readFileSync(new URL(`../../testing/releases/${name}`, import.meta.url), "utf8");

async function load(dump, { DATA_DIR, DATABASE_URL }) {
  if (DATA_DIR) return new Database(databaseFile(DATA_DIR)).exec(dump).close();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  // The serial key is the one thing that the two databases declare differently.
  await client.query(dump.replace(/integer primary key autoincrement/i, "bigserial primary key"));
  await client.query(`select setval(pg_get_serial_sequence('"alertEvents"', 'cursor'), 1000)`);
  return client.end();
}

/** Leaves out of `value` the fields that were added since `earlier` was recorded. */
function asKnownTo(earlier, value) {
  if (!earlier || !value || typeof earlier !== "object") return value;
  if (Array.isArray(value)) return value.map((item, index) => asKnownTo(earlier[index], item));
  return Object.fromEntries(
    Object.keys(earlier).map((key) => [key, asKnownTo(earlier[key], value[key])]),
  );
}

test("what release 1.0 stored still opens, and its tokens and links still work", async (t) => {
  const { secret, now, deviceToken, tagToken, alertPath, answers } = JSON.parse(read("1.0.json"));
  const env = await lastingStorage(t, secret);
  await load(read("1.0.sql"), env);
  const clock = createSettableClock();
  clock.set(Date.parse(now));
  const server = await startTestServer(t, { env, clock });

  const user = server.holderOf(deviceToken);
  for (const [route, answer] of Object.entries(answers)) {
    assert.deepEqual(asKnownTo(answer, await user.get(route)), answer, route);
  }
  assert.match((await server.open(alertPath)).body, /Warfarin[^]*猫粮在厨房/);

  await server.passHours(12);
  await server.holderOf(tagToken).checkIn();
  assert.deepEqual(
    (await server.mailTo("tom@example.com")).map(({ kind }) => kind),
    ["emergency", "resolved"],
  );
  assert.equal((await user.get("/me")).energy.streakDays, 4);
});
