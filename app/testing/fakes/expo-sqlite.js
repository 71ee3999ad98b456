/** Real files in SQLCipher's own format, behind the part of expo-sqlite's interface that the app uses. */
import Database from "better-sqlite3-multiple-ciphers";
import fs from "node:fs";
import path from "node:path";

import { phone, phoneFolder } from "../phone";

const openFiles = new Set();

function bound(value) {
  if (value instanceof Uint8Array) return Buffer.from(value);
  return typeof value === "boolean" ? Number(value) : (value ?? null);
}

const unbound = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );

export async function openDatabaseAsync(name) {
  const file = path.join(phoneFolder(), name);
  const sqlite = new Database(file);
  sqlite.pragma("cipher = 'sqlcipher'");
  sqlite.pragma("legacy = 4");
  openFiles.add(file);

  function getAll(sql, params = []) {
    if (sql !== "PRAGMA cipher_version") return sqlite.prepare(sql).all(params.map(bound));
    return phone.hasSqlCipher ? [{ cipher_version: "4" }] : [];
  }
  return {
    async execAsync(script) {
      sqlite.exec(script);
    },
    getAllAsync: async (sql, params) => Array.from(getAll(sql, params), unbound),
    getFirstAsync: async (sql, params) => Array.from(getAll(sql, params), unbound)[0] ?? null,
    async runAsync(sql, params = []) {
      if (phone.diskFull) throw new Error("Error code 13: database or disk is full");
      const { changes, lastInsertRowid } = sqlite.prepare(sql).run(params.map(bound));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async closeAsync() {
      sqlite.close();
      openFiles.delete(file);
    },
  };
}

export async function deleteDatabaseAsync(name) {
  const file = path.join(phoneFolder(), name);
  if (openFiles.has(file)) throw new Error(`Unable to delete database '${name}' that is open`);
  fs.unlinkSync(file);
}
