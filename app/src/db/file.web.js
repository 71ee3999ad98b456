/**
 * In a browser, expo-sqlite's own files are plain text and belong to one tab. So each tab works in
 * memory, and the file is a sealed copy in IndexedDB with a revision that shows another tab's writes.
 */
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { delMany, get, keys, setMany } from "idb-keyval";

import { entriesOf, readSealed } from "~/db/sealedParts.web";
import { Failure } from "~/lib/failure";
import { tellOtherTabs } from "~/lib/otherTabs";
import { newId } from "~/lib/random";
import { seal, unseal } from "~/storage/seal.web";

const OWN_CONNECTION = { useNewConnection: true };
const UNSAVED = Symbol("unsaved");

const revisionKey = (name) => `${name}.revision`;
const attachmentKey = (name, id) => `${name}.attachment.${id}`;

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
  // Sealed attachments, or null for removed ones, that the running transaction has yet to save.
  const staged = new Map();

  // Large values stay beside the database, which is sealed whole at every write.
  const attachments = {
    async readAttachment(id) {
      const at = attachmentKey(name, id);
      const sealed = staged.has(at) ? staged.get(at) : await get(at);
      return sealed ? unseal(key, sealed).catch(() => null) : null;
    },
    async writeAttachment(id, bytes) {
      staged.set(attachmentKey(name, id), bytes && (await seal(key, bytes)));
    },
  };

  async function connect() {
    staged.clear();
    const latest = await get(revisionKey(name));
    if (sqlite && latest === revision) return sqlite;
    // Another tab has removed this account's data, which a write from here would bring back.
    if (!latest && typeof revision === "string") throw new Failure("accountClosed");
    const fresh = await inMemory(latest && (await unseal(key, await readSealed(name))));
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
      ...entriesOf(name, await seal(key, await sqlite.serializeAsync())),
      [revisionKey(name), next],
      ...staged,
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
  return { connect, save, attachments, close: () => sqlite.closeAsync() };
}

export const removeFile = async (name) =>
  delMany((await keys()).filter((key) => key.startsWith(name)));
