import fs from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";
import { sql } from "kysely";

import { databaseFile, knownSecret, lockDataFolder } from "../db/dataFolder.js";
import { checkSecret } from "../db/open.js";
import { openPostgres } from "../db/postgres.js";
import { openSqlite } from "../db/sqlite.js";
import { blameOn, SetupError } from "../settings.js";
import { markAsRestored } from "./afterRestore.js";

const SQLITE_SUFFIXES = ["-wal", "-shm", ""];

const removeDatabase = (file) =>
  SQLITE_SUFFIXES.forEach((suffix) => fs.rmSync(file + suffix, { force: true }));

/**
 * Copies one moment of a database that may be in use, and marks the copy as restored. `target`
 * appears only once it is whole and `beforePlacing(db)` has passed.
 */
async function copyDatabase(source, target, beforePlacing) {
  const partial = `${target}.partial`;
  removeDatabase(partial);
  let reader, copy;
  try {
    reader = new Database(source, { readonly: true });
    // Unlike a copy of the pages, this reads every row and leaves deleted ones behind.
    reader.prepare("vacuum into ?").run(partial);
    reader.close();
    copy = openSqlite(partial);
    await markAsRestored(copy.db);
    // The copy is then one file, which can be read from a read-only disk.
    await sql`pragma journal_mode = DELETE`.execute(copy.db);
    await beforePlacing?.(copy.db);
    fs.renameSync(partial, target);
  } finally {
    reader?.close();
    await copy?.close();
    removeDatabase(partial);
  }
}

export function existingDatabase(dataDir) {
  const file = databaseFile(dataDir);
  if (!fs.existsSync(file)) throw new SetupError(`DATA_DIR ${dataDir} holds no database.`);
  return file;
}

export async function backUp({ dataDir }, file) {
  if (fs.existsSync(file)) throw new SetupError(`${file} exists already. Choose a new name.`);
  await copyDatabase(existingDatabase(dataDir), file).catch((error) => {
    throw blameOn(`No backup was written to ${file}`, error);
  });
}

/**
 * Moves the database to a new folder within the data folder, and gives that. Its log goes with it,
 * since SQLite would replay the log into whatever file next has the name.
 */
export function setDatabaseAside(dataDir) {
  const file = databaseFile(dataDir);
  const parts = SQLITE_SUFFIXES.map((suffix) => file + suffix).filter(fs.existsSync);
  if (parts.length === 0) return null;
  const folder = fs.mkdtempSync(path.join(dataDir, "replaced-"));
  for (const part of parts) fs.renameSync(part, path.join(folder, path.basename(part)));
  return folder;
}

/** Puts a backup in place. Gives the folder that now holds the database it replaced, if any. */
export async function restoreSqlite(settings, file) {
  const { dataDir } = settings;
  if (!fs.existsSync(file)) throw new SetupError(`${file} does not exist.`);
  const unlock = lockDataFolder(dataDir);
  let replaced;
  try {
    await copyDatabase(file, databaseFile(dataDir), async (db) => {
      await checkSecret(db, knownSecret(settings));
      replaced = setDatabaseAside(dataDir);
    });
    return replaced;
  } catch (error) {
    throw blameOn(`${file} can't be restored`, error);
  } finally {
    unlock();
  }
}

/** For a database that pg_restore has filled. It is not migrated, so an empty one stays empty. */
export async function markPostgresAsRestored({ databaseUrl, secret }, log) {
  const database = openPostgres(databaseUrl, log);
  try {
    await checkSecret(database.db, secret);
    await markAsRestored(database.db);
  } catch (error) {
    throw blameOn("DATABASE_URL must name a database that pg_restore has filled", error);
  } finally {
    await database.close();
  }
}
