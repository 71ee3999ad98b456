/** The memos as lists show them: titles and states, and no bodies. */
import { create } from "zustand";

import { readCached } from "~/db/cache";
import { readDrafts, readRecords } from "~/db/memos";
import { logUnexpected } from "~/lib/logger";
import { vaultOf } from "~/storage/memoVault";

/**
 * `memos` is null until a screen asks for it. Each is its record, with `title`, `hasDraft`, and
 * `problem` if it can't be read. `newDrafts` were never saved. `backup` tells of the last backup.
 */
export const useMemos = create(() => ({ memos: null, newDrafts: [], backup: null, error: null }));

export const BACKUP_NOTE = "memoBackup";

const needsAttention = (memo) =>
  memo.withdrawn || memo.pending === "erase" || memo.refusal !== null;
const mostPressingFirst = (one, other) =>
  needsAttention(other) - needsAttention(one) ||
  other.editedAt - one.editedAt ||
  other.revision - one.revision;

export async function readList(account) {
  const { db } = account;
  const vault = await vaultOf(account);
  const records = (await readRecords(db)).filter((memo) => !memo.deleted || memo.pending);
  const drafts = await readDrafts(db);
  // Getters, so that only the titles on screen are decrypted.
  const memos = records.map((record) =>
    Object.defineProperties(
      { ...record, hasDraft: drafts.some(({ id }) => id === record.id) },
      {
        title: { get: () => vault.openTitle(record).title },
        problem: { get: () => vault.openTitle(record).problem },
      },
    ),
  );
  const newDrafts = drafts
    .filter(({ id }) => !records.some((record) => record.id === id && !record.deleted))
    .map(({ id, sealed }) => {
      const { value, problem } = vault.open(id, "draft", sealed);
      return { id, title: value?.text?.title.trim(), problem, isDraft: true };
    });
  const backup = await readCached(db, BACKUP_NOTE);
  return { memos: memos.sort(mostPressingFirst), newDrafts, backup };
}

let latestRead = null;

/** Never rejects: what went wrong is the store's `error`. */
export async function showList(account) {
  const read = readList(account).then(
    (list) => ({ ...list, error: null }),
    (error) => {
      logUnexpected(error, "memos");
      return { error };
    },
  );
  latestRead = read;
  const state = await read;
  if (latestRead === read && !account.signal.aborted) useMemos.setState(state);
}

/** After a write. Until a screen has asked for the list, nothing is decrypted for it. */
export async function refreshList(account) {
  if (latestRead) await showList(account);
}

export function forgetList() {
  latestRead = null;
  useMemos.setState(useMemos.getInitialState());
}
