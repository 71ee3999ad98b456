import { randomBytes, randomUUID } from "node:crypto";

import { HOUR } from "@living-alone/rules/time";
import pg from "pg";

import { createSettableClock } from "../src/clock.js";
import { openStorage, prepareDatabase } from "../src/db/open.js";
import { openSqlite } from "../src/db/sqlite.js";
import { createLog } from "../src/log.js";
import { createListMailer } from "../src/outbox/listMailer.js";
import { startServer } from "../src/server.js";
import { readSettings } from "../src/settings.js";
import { peopleOf } from "./people.js";
import { clientFor } from "./remote.js";

export const START = Date.parse("2030-03-05T08:00:00Z");

/**
 * A DATABASE_URL of its own on the PostgreSQL at `adminUrl`. A schema would not do: the migrator reads
 * them all, and trips over one that another test is changing.
 */
export async function emptyPostgres(adminUrl = process.env.TEST_DATABASE_URL) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  const url = new URL(adminUrl);
  url.pathname = name;
  return url.href;
}

/**
 * The real server in this process, on a clock that stands at START, with a list for a mailer. It runs
 * on PostgreSQL when TEST_DATABASE_URL is set, and else on SQLite in memory; `env` can name a
 * DATA_DIR or a DATABASE_URL instead. It stops when the test ends.
 */
export async function startTestServer(t, { env = {}, clock, mailer, settings: overrides } = {}) {
  const wantsPostgres = process.env.TEST_DATABASE_URL && !env.DATA_DIR && !env.DATABASE_URL;
  const settings = {
    ...readSettings({
      PORT: "0",
      SERVER_SECRET: randomBytes(32).toString("hex"),
      DATABASE_URL: wantsPostgres ? await emptyPostgres() : undefined,
      ...env,
    }),
    ...overrides,
  };
  const logged = [];
  const log = createLog({ write: (line) => logged.push(line) });
  if (!clock) (clock = createSettableClock()).set(START);
  const list = createListMailer(clock);
  const storage =
    settings.databaseUrl || env.DATA_DIR
      ? await openStorage(settings, log)
      : await prepareDatabase(openSqlite(":memory:"), settings.secret);

  const server = await startServer({
    settings,
    ...storage,
    clock,
    mailer: mailer?.(list) ?? list,
    log,
  });
  let stopped;
  const stop = () => (stopped ??= server.stop());
  t.after(stop);

  const { services } = server;
  async function mail() {
    await services.sandbox.whenIdle();
    return list.messages;
  }
  const client = {
    ...clientFor(server.url, { mail }),
    ...server,
    stop,
    db: services.db,
    clock,
    logged,
    /** Moves the clock on, and waits until all that fell due is done. */
    passHours: (hours) => services.sandbox.jumpTo(clock.now() + Math.round(hours * HOUR)),
  };
  return { ...client, ...peopleOf(client) };
}
