import { randomBytes } from "node:crypto";

import Database from "better-sqlite3";
import pg from "pg";

import { databaseFile } from "../src/db/dataFolder.js";
import { openStorage } from "../src/db/open.js";
import { createLog } from "../src/log.js";
import { readSettings } from "../src/settings.js";
import { newFolder, root } from "../testing/commands.js";
import { startServer } from "../testing/remote.js";
import { seedUsers } from "../testing/seed.js";
import { startSmtpSink } from "../testing/smtpSink.js";
import { emptyPostgres } from "../testing/testServer.js";

/** Read-only, so that it leaves a killed server's files as the next server has to find them. */
function readSqlite(dataDir, query) {
  const connection = new Database(databaseFile(dataDir), { readonly: true });
  try {
    return connection.prepare(query).all();
  } finally {
    connection.close();
  }
}

async function readPostgres(url, query) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

/**
 * A database of `count` users, an SMTP sink, and real server processes on them, all on loopback.
 * The database is SQLite unless `postgres` is a cluster's address. `t.after` is told how to end it all.
 */
export async function createWorld(t, { postgres, count, userFields } = {}) {
  const sink = await startSmtpSink();
  const servers = new Set();
  t.after(async () => {
    await Promise.all([...servers].map((server) => server.kill()));
    await sink.stop();
  });
  const env = {
    SMTP_URL: sink.url,
    MAIL_FROM: "alerts@example.org",
    SERVER_SECRET: randomBytes(32).toString("hex"),
    ...(postgres ? { DATABASE_URL: await emptyPostgres(postgres) } : { DATA_DIR: newFolder() }),
  };

  /** For while no server runs. */
  async function withStorage(task) {
    const storage = await openStorage(readSettings(env), createLog());
    return task(storage).finally(storage.database.close);
  }
  const users = await withStorage((storage) =>
    seedUsers(storage, { count, userFields: () => ({ windowHours: 6, ...userFields }) }),
  );
  const read = async (query) =>
    postgres ? readPostgres(env.DATABASE_URL, query) : readSqlite(env.DATA_DIR, query);

  async function end(server, how) {
    servers.delete(server);
    return server[how]();
  }

  return {
    env,
    sink,
    users,
    servers,
    read,
    withStorage,
    async start() {
      const server = await startServer("serve", { root, env });
      servers.add(server);
      return server;
    },
    kill: (server) => end(server, "kill"),
    stop: (server) => end(server, "stop"),
    mailTo: (address) => sink.messages.filter(({ to }) => to === address),
    async isIdle() {
      const due = `select id from users where "dueAt" <= ${Date.now()} union select id from outbox`;
      return (await read(due)).length === 0;
    },
  };
}
