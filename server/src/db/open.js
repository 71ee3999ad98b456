import { Migrator } from "kysely";

import { deriveKeys } from "../keys.js";
import { SetupError } from "../settings.js";
import { databaseFile, folderSecret, lockDataFolder } from "./dataFolder.js";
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

/** Brings an open database up to date, and checks that `secret` is the one that it was made with. */
export async function prepareDatabase(database, secret) {
  const keys = deriveKeys(secret);
  await migrate(database);
  await recordFact(database.db, "secretFingerprint", keys.fingerprint);
  if ((await readFact(database.db, "secretFingerprint")) !== keys.fingerprint) {
    throw new SetupError("SERVER_SECRET is not the secret that this database was made with.");
  }
  return { database, keys };
}

async function connectToPostgres({ databaseUrl, secret }, log) {
  const { openPostgres, currentSchema } = await import("./postgres.js");
  const database = openPostgres(databaseUrl, log);
  const schema = await currentSchema(database.db).catch((error) => {
    throw new SetupError(`DATABASE_URL can't be opened: ${error.message || error.code}`);
  });
  return prepareDatabase({ ...database, schema }, secret);
}

async function openDataFolder({ dataDir, secret }) {
  const { openSqlite } = await import("./sqlite.js");
  const unlock = lockDataFolder(dataDir);
  const knownSecret = secret ?? folderSecret(dataDir);
  const database = openSqlite(databaseFile(dataDir));
  const close = () => database.close().finally(unlock);
  return prepareDatabase({ ...database, close }, knownSecret);
}

/** `{ database, keys }` as the settings say. Only the driver in use is loaded, to save memory. */
export const openStorage = (settings, log) =>
  settings.databaseUrl ? connectToPostgres(settings, log) : openDataFolder(settings);
