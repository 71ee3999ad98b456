import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { newFolder } from "../../testing/commands.js";
import { emptyPostgres } from "../../testing/testServer.js";
import { createLog } from "../log.js";
import { readSettings } from "../settings.js";
import { databaseFile } from "./dataFolder.js";
import { openStorage } from "./open.js";

async function fingerprintOf(env) {
  const { database, keys } = await openStorage(readSettings(env), createLog());
  await database.close();
  return keys.fingerprint;
}

test("the database opens only with the secret that it was made with", async () => {
  const env = {
    DATA_DIR: newFolder(),
    DATABASE_URL: process.env.TEST_DATABASE_URL && (await emptyPostgres()),
    SERVER_SECRET: "a".repeat(64),
  };
  const [first, second] = env.DATABASE_URL
    ? await Promise.all([fingerprintOf(env), fingerprintOf(env)])
    : [await fingerprintOf(env), await fingerprintOf(env)];
  assert.equal(first, second);
  await assert.rejects(
    fingerprintOf({ ...env, SERVER_SECRET: "b".repeat(64) }),
    /SERVER_SECRET is not the/,
  );
  assert.equal(await fingerprintOf(env), first);
});

test("a generated secret is kept, and never replaced when it is lost or damaged", async () => {
  const env = { DATA_DIR: newFolder() };
  assert.equal(await fingerprintOf(env), await fingerprintOf(env));
  const file = path.join(env.DATA_DIR, "secret");
  fs.writeFileSync(file, "");
  await assert.rejects(fingerprintOf(env), /SERVER_SECRET is not set.*missing or damaged/);
  fs.rmSync(file);
  await assert.rejects(fingerprintOf(env), /SERVER_SECRET is not set.*missing or damaged/);
});

test("a database that was copied in is closed to other users", async () => {
  const env = { DATA_DIR: newFolder() };
  await fingerprintOf(env);
  fs.chmodSync(databaseFile(env.DATA_DIR), 0o644);
  await fingerprintOf(env);
  assert.equal(fs.statSync(databaseFile(env.DATA_DIR)).mode & 0o777, 0o600);
});

test("a folder or a file that can't be used is blamed on DATA_DIR", async () => {
  const env = { DATA_DIR: newFolder(), SERVER_SECRET: "a".repeat(64) };
  const file = databaseFile(env.DATA_DIR);
  fs.writeFileSync(file, "This is no database. ".repeat(100));
  await assert.rejects(fingerprintOf(env), /DATA_DIR .* not a database/);
  await assert.rejects(fingerprintOf({ DATA_DIR: file }), /DATA_DIR .* can't be used/);
});
