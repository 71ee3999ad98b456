import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { SetupError } from "../settings.js";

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
    throw new SetupError(
      error.code === "SQLITE_BUSY"
        ? `DATA_DIR ${dataDir} is in use by a running server. Several servers need PostgreSQL.`
        : `DATA_DIR ${dataDir} can't be used (${error.code}).`,
    );
  }
}

/** The secret that is kept in the folder. One is made only while there is no data to open. */
export function folderSecret(dataDir) {
  const file = path.join(dataDir, "secret");
  if (!fs.existsSync(file)) {
    if (fs.existsSync(databaseFile(dataDir))) {
      throw new SetupError(
        `SERVER_SECRET is not set and ${file} is missing: the data needs its secret.`,
      );
    }
    fs.writeFileSync(file, `${randomBytes(32).toString("hex")}\n`, { mode: 0o600, flush: true });
  }
  return fs.readFileSync(file, "utf8").trim();
}
