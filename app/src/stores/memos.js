/** Writing, reading and deleting memos. All of it works offline. */
import { MAX_MEMOS } from "@living-alone/rules/limits";
import { afterEdit, mayBeOnServer } from "@living-alone/rules/memos/delivery";

import { bodies, countMemos, drafts, readRecord, readRecords, writeRevision } from "~/db/memos";
import { now } from "~/lib/clock";
import { Failure } from "~/lib/failure";
import { inSlices } from "~/lib/inSlices";
import { logUnexpected } from "~/lib/logger";
import { isSameText, vaultOf } from "~/storage/memoVault";
import { askToPersist } from "~/storage/persistence";
import { forgetList, readList, refreshList, showList } from "~/stores/memoList";
import { syncMemos, syncMemosSoon } from "~/stores/memoSync";
import { currentAccount } from "~/stores/session";

export { syncMemos };
export const loadMemos = refreshList;
export const unloadMemos = forgetList;
export const listMemos = () => showList(currentAccount());

/** The titles of the memos that exist on this device alone. */
export async function titlesOnlyOnThisDevice() {
  const { memos, newDrafts } = await readList(currentAccount());
  const unsent = memos.filter((memo) => !memo.deleted && (!memo.deliver || memo.pending));
  return [...unsent, ...newDrafts].map(({ title }) => title).filter(Boolean);
}

/**
 * Gives `{ revision, text, draft }`, or `{ problem }`. A memo that was never saved has no `text`. A
 * draft is what `saveMemo` takes.
 */
export async function openMemo(id) {
  const account = currentAccount();
  const vault = await vaultOf(account);
  const memo = await readRecord(account.db, id);
  const { text, problem } = memo.deleted ? {} : await vault.readText(account.db, memo);
  if (problem) {
    refreshList(account);
    // The server's copy may mend it.
    if (memo.deliver) syncMemos();
    return { problem };
  }
  const sealedDraft = await drafts.read(account.db, id);
  const draft = sealedDraft ? vault.open(id, "draft", sealedDraft) : {};
  if (draft.problem && !text) return { problem: draft.problem };
  return { revision: memo.revision, text, draft: draft.value };
}

/** Gives a function that stores this memo's draft, or removes it when given null. */
export function draftKeeper(id) {
  // Taken now, as the last draft is written while the editor closes, which a sign-out can cause.
  const account = currentAccount();
  return async (draft) => {
    const vault = await vaultOf(account);
    if (draft) await drafts.write(account.db, id, vault.seal(id, "draft", draft));
    else await drafts.remove(account.db, id);
    refreshList(account);
  };
}

/** Only a change that concerns the server may cause a request. */
function afterWrite(account, memo) {
  refreshList(account);
  if (memo.pending === "erase") syncMemos();
  else if (memo.pending) syncMemosSoon();
  return memo;
}

/**
 * `text` is `{ title, body }` as checked by `memoSchema`, or null if untouched. `choice` has what the
 * user changed of `deliver` and `contactIds`. `basedOn` is the revision that they started from.
 */
export async function saveMemo(id, { text, choice, basedOn }) {
  const account = currentAccount();
  const vault = await vaultOf(account);
  const saved = await account.db.transaction(async (tx) => {
    const old = await readRecord(tx, id);
    if (old.deleted && !text) throw new Failure("notFound");
    if (old.deleted && (await countMemos(tx)) >= MAX_MEMOS) throw new Failure("tooManyMemos");
    if (text && !old.deleted && old.revision !== basedOn) {
      const meanwhile = (await vault.readText(tx, old)).text;
      if (meanwhile && !isSameText(meanwhile, text)) await vault.writeCopy(tx, old, meanwhile);
    }
    const memo = { ...afterEdit(old, choice), editedAt: Math.max(now(), old.editedAt + 1) };
    await (text ? vault.write(tx, memo, text) : writeRevision(tx, memo));
    await drafts.remove(tx, id);
    return memo;
  });
  askToPersist().catch((error) => logUnexpected(error, "persist"));
  return afterWrite(account, saved);
}

export async function deleteMemo(id) {
  const account = currentAccount();
  const deleted = await account.db.transaction(async (tx) => {
    const old = await readRecord(tx, id);
    const memo = { ...afterEdit(old, { deliver: false, contactIds: null }), deleted: true };
    // The title stays while the list has to say that it is still on the server.
    const sealedTitle = mayBeOnServer(old) ? old.sealedTitle : null;
    if (old.revision > 0) await writeRevision(tx, { ...memo, sealedTitle });
    await bodies.remove(tx, id);
    await drafts.remove(tx, id);
    return memo;
  });
  return afterWrite(account, deleted);
}

/** Maps every memo, given as `{ id, revision, editedAt, text }`, without `text` if it is unreadable. */
export async function readAllTexts(map = (memo) => memo) {
  const account = currentAccount();
  const vault = await vaultOf(account);
  const records = (await readRecords(account.db)).filter(({ deleted }) => !deleted);
  return inSlices(records, async (record) => {
    const { id, revision, editedAt } = record;
    return map({ id, revision, editedAt, text: (await vault.readText(account.db, record)).text });
  });
}
