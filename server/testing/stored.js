/** Looks at what a test server has stored, from outside its own queries. */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { sql } from "kysely";

import { findPostgresBinDir } from "../../scripts/lib/programs.js";
import { emptyPostgres } from "./testServer.js";

/** Every row of every table, by the table's name. The database itself says which tables there are. */
export async function allRows({ db, services }) {
  const listing = services.database.shared
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`;
  const tables = {};
  for (const { name } of (await listing.execute(db)).rows) {
    if (name.startsWith("kysely")) continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  }
  return tables;
}

/** An `env` for storage that outlives a server, so that it can be searched, or opened again. */
export async function lastingStorage(t, secret = "5e".repeat(32)) {
  if (process.env.TEST_DATABASE_URL) {
    return { DATABASE_URL: await emptyPostgres(), SERVER_SECRET: secret };
  }
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "living-alone-"));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return { DATA_DIR: folder, SERVER_SECRET: secret };
}

/** What a thief would get of a server on `lastingStorage`: its SQLite files, or a pg_dump. */
export function storedBytes({ services: { settings, database } }) {
  if (database.shared) {
    return execFileSync(path.join(findPostgresBinDir(), "pg_dump"), [settings.databaseUrl]);
  }
  const files = fs.readdirSync(settings.dataDir).filter((name) => name.includes("sqlite"));
  return Buffer.concat(files.map((name) => fs.readFileSync(path.join(settings.dataDir, name))));
}
