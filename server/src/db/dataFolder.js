import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { blameOn, isSecret, SetupError } from "../settings.js";

const OWNER_ONLY = 0o600;

const secretFile = (dataDir) => path.join(dataDir, "secret");

export const databaseFile = (dataDir) => path.join(dataDir, "safety.sqlite");

/** Makes the folder and holds it for this process alone. The system frees it even after a kill. */
export function lockDataFolder(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = new Database(path.join(dataDir, "lock"), { timeout: 500 });
    lock.pragma("journal_mode = MEMORY");
    lock.exec("begin exclusive");
    return () => lock.close();
  } catch (error) {
    if (error.code !== "SQLITE_BUSY") throw blameOn(`DATA_DIR ${dataDir} can't be used`, error);
    throw new SetupError(
      `DATA_DIR ${dataDir} is in use by a running server. Several servers need PostgreSQL.`,
    );
  }
}

/** The secret of data that exists: the setting's, or else the one kept in the folder. */
export function knownSecret({ dataDir, secret }) {
  if (secret) return secret;
  const file = secretFile(dataDir);
  const kept = fs.existsSync(file) ? fs.readFileSync(file, "utf8").trim() : "";
  if (isSecret(kept)) return kept;
  throw new SetupError(
    `SERVER_SECRET is not set and ${file} is missing or damaged: the data needs its secret.`,
  );
}

/** Makes a secret and an empty database in a new folder, and keeps the database from other users. */
export function prepareDataFolder({ dataDir, secret }) {
  const [database, kept] = [databaseFile(dataDir), secretFile(dataDir)];
  if (!secret && !fs.existsSync(database) && !fs.existsSync(kept)) {
    // Renamed into place, so that a crash leaves no half of a secret.
    const text = `${randomBytes(32).toString("hex")}\n`;
    fs.writeFileSync(`${kept}.new`, text, { mode: OWNER_ONLY, flush: true });
    fs.renameSync(`${kept}.new`, kept);
  }
  fs.appendFileSync(database, "");
  // SQLite gives its other files the mode of this one, which may have been copied in by hand.
  fs.chmodSync(database, OWNER_ONLY);
}
