import { sql } from "kysely";

import { openStorage } from "../db/open.js";
import { insertRows } from "../db/rows.js";
import { SetupError } from "../settings.js";
import { markAsRestored } from "./afterRestore.js";
import { existingDatabase, setDatabaseAside } from "./backups.js";

const ROWS_PER_READ = 2000;

/** In the order of their making, which puts each after those that it refers to. */
export async function tableNames(sqlite) {
  const { rows } = await sql`
    select name from sqlite_schema
    where type = 'table' and name not like 'sqlite_%' and name not like 'kysely_%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

async function copyRows(source, target, table) {
  let [count, last] = [0, 0];
  for (;;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .select("rowid as position_")
      .where("rowid", ">", last)
      .orderBy("rowid")
      .limit(ROWS_PER_READ)
      .execute();
    if (rows.length === 0) return count;
    count += rows.length;
    last = rows.at(-1).position_;
    for (const row of rows) delete row.position_;
    await insertRows(target, table, rows);
  }
}

async function copySequences(source, target) {
  const { rows } = await sql`
    select counter.name as "table", field.name as "column", seq
    from sqlite_sequence as counter, pragma_table_info(counter.name) as field
    where field.pk and seq > 0`.execute(source);
  for (const { table, column, seq } of rows) {
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), ${seq})`.execute(
      target,
    );
  }
}

async function copyEverything(source, target) {
  const tables = await tableNames(source);
  // Opening the target has just recorded the secret's fingerprint, which is copied with the rest.
  await target.deleteFrom("facts").where("name", "=", "secretFingerprint").execute();
  for (const table of tables) {
    if (await target.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new SetupError(`DATABASE_URL must name an empty database, but "${table}" has rows.`);
    }
  }
  let count = 0;
  for (const table of tables) count += await copyRows(source, target, table);
  await copySequences(source, target);
  return count;
}

/** Moves all the data in one transaction. Gives the number of rows, and where the old file is now. */
export async function moveToPostgres(settings, log) {
  existingDatabase(settings.dataDir);
  const { database: source } = await openStorage({ ...settings, databaseUrl: null }, log);
  let target;
  try {
    ({ database: target } = await openStorage(settings, log));
    const rows = await target.db.transaction().execute((db) => copyEverything(source.db, db));
    // A server started on the old file by mistake would see no check-ins, and alert every contact.
    await markAsRestored(source.db);
    await source.scrub();
    return { rows, replaced: setDatabaseAside(settings.dataDir) };
  } finally {
    await target?.close();
    await source.close();
  }
}
