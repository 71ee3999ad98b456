import { Migrator } from "kysely";

import { deriveKeys } from "../keys.js";
import { blameOn, SetupError } from "../settings.js";
import { databaseFile, knownSecret, lockDataFolder, prepareDataFolder } from "./dataFolder.js";
import { readFact, recordFact } from "./facts.js";
import { initial } from "./migrations/001-initial.js";

/** A released migration is never edited: a change is a new entry. */
const MIGRATIONS = { "001-initial": initial };

async function migrate(database) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (db) => up(db, database) }]),
  );
  const migrator = new Migrator({
    db: database.db,
    migrationTableSchema: database.schema,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

export async function checkSecret(db, secret) {
  if ((await readFact(db, "secretFingerprint")) !== deriveKeys(secret).fingerprint) {
    throw new SetupError("SERVER_SECRET is not the secret that this database was made with.");
  }
}

/** Brings an open database up to date, and checks that `secret` is the one that it was made with. */
export async function prepareDatabase(database, secret) {
  const keys = deriveKeys(secret);
  await migrate(database);
  await recordFact(database.db, "secretFingerprint", keys.fingerprint);
  await checkSecret(database.db, secret);
  return { database, keys };
}

async function connectToPostgres({ databaseUrl, secret }, log) {
  const { openPostgres, currentSchema } = await import("./postgres.js");
  const database = openPostgres(databaseUrl, log);
  try {
    return await prepareDatabase({ ...database, schema: await currentSchema(database.db) }, secret);
  } catch (error) {
    await database.close();
    throw blameOn("DATABASE_URL can't be opened", error);
  }
}

async function openDataFolder(settings) {
  const { dataDir } = settings;
  const { openSqlite } = await import("./sqlite.js");
  const unlock = lockDataFolder(dataDir);
  let database;
  async function close() {
    await database?.close();
    unlock();
  }
  try {
    prepareDataFolder(settings);
    const secret = knownSecret(settings);
    database = openSqlite(databaseFile(dataDir));
    return await prepareDatabase({ ...database, close }, secret);
  } catch (error) {
    await close();
    throw blameOn(`DATA_DIR ${dataDir} can't be opened`, error);
  }
}

/** `{ database, keys }` as the settings say. The PostgreSQL driver is loaded only when in use. */
export const openStorage = (settings, log) =>
  settings.databaseUrl ? connectToPostgres(settings, log) : openDataFolder(settings);
