/** Backup files. Neither making nor restoring one involves the server. */
import { openBackup, sealBackup } from "@living-alone/rules/memos/backup";
import { newRecoveryCode } from "@living-alone/rules/memos/recoveryCode";
import { base64 } from "@scure/base";

import { readCached, writeCached } from "~/db/cache";
import { readRecord, readRecords } from "~/db/memos";
import { now } from "~/lib/clock";
import { inSlices } from "~/lib/inSlices";
import { logUnexpected } from "~/lib/logger";
import { randomBytes } from "~/lib/random";
import { isSameText, vaultOf } from "~/storage/memoVault";
import { askToPersist } from "~/storage/persistence";
import { BACKUP_NOTE, refreshList } from "~/stores/memoList";
import { readAllTexts } from "~/stores/memos";
import { currentAccount } from "~/stores/session";

const CODE = "memoRecoveryCode";

/**
 * Gives `{ code, used }`. A device keeps one code, so that one slip of paper opens all its backups,
 * until the user asks to `renew` it.
 */
export async function recoveryCode({ renew = false } = {}) {
  const account = currentAccount();
  const vault = await vaultOf(account);
  const recovery = await account.db.transaction(async (tx) => {
    const stored = !renew && (await readCached(tx, CODE));
    const kept = stored && vault.open("backup", "code", base64.decode(stored)).value;
    if (kept) return { code: kept, used: Boolean(await readCached(tx, BACKUP_NOTE)) };
    const code = newRecoveryCode(randomBytes);
    await writeCached(tx, CODE, base64.encode(vault.seal("backup", "code", code)));
    await writeCached(tx, BACKUP_NOTE, null);
    return { code, used: false };
  });
  refreshList(account);
  return recovery;
}

/** Hands the file's text to `keep`. Gives how many memos it holds, and how many were `unreadable`. */
export async function makeBackup({ code, note, keep }) {
  const account = currentAccount();
  const all = await readAllTexts();
  const memos = all
    .filter(({ text }) => text)
    .map(({ id, text, editedAt }) => ({ id, ...text, editedAt: Math.round(editedAt) }));
  await keep(sealBackup(memos, { code, note, randomBytes }));
  const revision = Math.max(0, ...all.map((memo) => memo.revision));
  await writeCached(account.db, BACKUP_NOTE, { at: now(), revision });
  await refreshList(account);
  return { count: memos.length, unreadable: all.length - memos.length };
}

/** Whether it changed anything. What comes from a file is private: a restore never uploads. */
async function restoreOne(tx, vault, copies, { id, editedAt, ...text }) {
  const memo = await readRecord(tx, id);
  const here = memo.deleted ? undefined : (await vault.readText(tx, memo)).text;
  if (here && (memo.editedAt >= editedAt || isSameText(here, text))) return false;
  if (!memo.deliver) {
    await vault.write(tx, { ...memo, editedAt, changedHere: true }, text);
    return true;
  }
  if (copies.some((copy) => copy.copyOf === id && copy.editedAt === editedAt)) return false;
  await vault.writeCopy(tx, { id, editedAt }, text);
  return true;
}

/** Gives how many memos were `restored` and `skipped`, or a `problem`, with nothing changed. */
export async function restoreBackup(backup, code) {
  const account = currentAccount();
  const vault = await vaultOf(account);
  const { memos, problem } = openBackup(backup, code);
  if (problem) return { problem };
  const changes = await account.db.transaction(async (tx) => {
    const copies = (await readRecords(tx)).filter(({ copyOf }) => copyOf);
    return inSlices(memos, (memo) => restoreOne(tx, vault, copies, memo));
  });
  askToPersist().catch((error) => logUnexpected(error, "persist"));
  await refreshList(account);
  const restored = changes.filter(Boolean).length;
  return { restored, skipped: memos.length - restored };
}
