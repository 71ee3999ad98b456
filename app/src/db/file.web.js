/**
 * In a browser, expo-sqlite's own files are plain text and belong to one tab. So each tab works in
 * memory, and the file is a sealed copy in IndexedDB with a revision that shows another tab's writes.
 */
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { delMany, get, setMany } from "idb-keyval";

import { Failure } from "~/lib/failure";
import { tellOtherTabs } from "~/lib/otherTabs";
import { newId } from "~/lib/random";
import { seal, unseal } from "~/storage/seal.web";

const OWN_CONNECTION = { useNewConnection: true };
const UNSAVED = Symbol("unsaved");

const revisionKey = (name) => `${name}.revision`;

async function inMemory(bytes) {
  const sqlite = await openDatabaseAsync(":memory:", OWN_CONNECTION);
  // Deleted rows would otherwise live on in the saved copy's free pages.
  await sqlite.execAsync("PRAGMA secure_delete = ON");
  if (!bytes) return sqlite;
  // A deserialised database crashes when it grows, and a copy of it does not.
  const source = await deserializeDatabaseAsync(bytes, OWN_CONNECTION);
  await backupDatabaseAsync({
    sourceDatabase: source,
    sourceDatabaseName: "main",
    destDatabase: sqlite,
    destDatabaseName: "main",
  });
  await source.closeAsync();
  return sqlite;
}

/** Null when the file was written under another key. The caller holds the file's lock for each call. */
export async function openFile(name, keyBytes) {
  const key = await crypto.subtle.importKey("raw", keyBytes, "AES-GCM", false, [
    "encrypt",
    "decrypt",
  ]);
  let sqlite = null;
  let revision;

  async function connect() {
    const latest = await get(revisionKey(name));
    if (sqlite && latest === revision) return sqlite;
    // Another tab has removed this account's data, which a write from here would bring back.
    if (!latest && typeof revision === "string") throw new Failure("accountClosed");
    const fresh = await inMemory(latest && (await unseal(key, await get(name))));
    await sqlite?.closeAsync();
    sqlite = fresh;
    revision = latest;
    return sqlite;
  }

  async function save() {
    // Should saving fail, the next use starts again from what is stored.
    revision = UNSAVED;
    const next = newId();
    await setMany([
      [name, await seal(key, await sqlite.serializeAsync())],
      [revisionKey(name), next],
    ]);
    revision = next;
    tellOtherTabs("data");
  }

  try {
    await connect();
  } catch (error) {
    if (error.name === "OperationError") return null;
    throw error;
  }
  return { connect, save, close: () => sqlite.closeAsync() };
}

export const removeFile = (name) => delMany([name, revisionKey(name)]);
