/** A database file under SQLCipher. */
import { bytesToHex } from "@noble/ciphers/utils.js";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { Failure } from "~/lib/failure";

/** Null when the file was written under another key. */
export async function openFile(name, key) {
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    await sqlite.execAsync(`PRAGMA key = "x'${bytesToHex(key)}'"`);
    // A build without SQLCipher accepts the key and then writes plain text.
    if (!(await sqlite.getFirstAsync("PRAGMA cipher_version"))) throw new Failure("noEncryption");
    await sqlite.getFirstAsync("SELECT count(*) FROM sqlite_master");
  } catch (error) {
    await sqlite.closeAsync();
    if (/file is not a database/.test(error.message)) return null;
    throw error;
  }
  return {
    connect: async () => sqlite,
    attachments: {
      readAttachment: async (id) =>
        (await sqlite.getFirstAsync("SELECT bytes FROM attachments WHERE id = ?", [id]))?.bytes ??
        null,
      writeAttachment: (id, bytes) =>
        bytes
          ? sqlite.runAsync("INSERT OR REPLACE INTO attachments VALUES (?, ?)", [id, bytes])
          : sqlite.runAsync("DELETE FROM attachments WHERE id = ?", [id]),
    },
    // A commit is already on disk.
    save: async () => {},
    close: () => sqlite.closeAsync(),
  };
}

export const removeFile = (name) => deleteDatabaseAsync(name);
