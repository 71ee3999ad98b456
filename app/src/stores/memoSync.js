/** Carries out the steps that the rules give for each memo and its copy on the server. */
import {
  afterErasure,
  afterFetch,
  afterUpload,
  afterWithdrawal,
  nextStep,
  outranksCopy,
} from "@living-alone/rules/memos/delivery";
import { sealEnvelope } from "@living-alone/rules/memos/envelope";
import { fromIso, MINUTE, toIso } from "@living-alone/rules/time";

import {
  absentRecord,
  readRecord,
  readRecords,
  removeTitle,
  writeRevision,
  writeState,
} from "~/db/memos";
import { now } from "~/lib/clock";
import { Failure } from "~/lib/failure";
import { inSlices } from "~/lib/inSlices";
import { withLock } from "~/lib/lock";
import { randomBytes } from "~/lib/random";
import { isSameText, vaultOf } from "~/storage/memoVault";
import { refreshList } from "~/stores/memoList";
import { syncTask } from "~/stores/syncTask";

// Refusals that say our picture of the server is out of date, and that a fresh start will mend.
const OUT_OF_DATE = ["unknownKey", "memoChanged"];

const digestOf = (vault, { title, body }, { contactIds }) =>
  vault.digest([title, body, contactIds]);

const stepOf = ({ versions, serverKey, vault }, memo) =>
  nextStep(memo, {
    version: versions.get(memo.id) ?? null,
    keyId: serverKey?.keyId,
    readable: memo.deliver && !vault.openTitle(memo).problem,
  });

/** Changes the memo as it is by now, since the user may have edited it during a request. */
async function update({ account }, id, change) {
  await account.db.transaction(async (tx) => writeState(tx, change(await readRecord(tx, id))));
  refreshList(account);
}

async function takeCopy({ vault, serverKey }, tx, memo, copy) {
  const version = fromIso(copy.updatedAt);
  const { text } = memo.deleted ? {} : await vault.readText(tx, memo);
  if (copy.unreadable) {
    if (text) return writeState(tx, { ...memo, version, keyId: null });
    return writeRevision(tx, { ...memo, ...afterFetch(memo, { ...copy, version, keyId: null }) });
  }
  const differs = text && !isSameText(text, copy);
  const isOwnUpload = memo.deliver && memo.unanswered === digestOf(vault, copy, copy);
  if (text && (isOwnUpload || outranksCopy(memo, version))) {
    if (differs && !isOwnUpload) await vault.writeCopy(tx, { ...memo, editedAt: version }, copy);
    return writeState(tx, { ...memo, version, pending: "update" });
  }
  if (differs && memo.changedHere) await vault.writeCopy(tx, memo, text);
  const fetched = afterFetch(memo, { ...copy, version, keyId: serverKey.keyId });
  return vault.write(tx, { ...memo, ...fetched }, copy);
}

// Few enough that a check-in never waits long for the database.
const FETCHED_PER_TRANSACTION = 10;

async function fetchCopies(round, ids) {
  const { db, api } = round.account;
  const copies = (await api.get("/memos", { timeout: MINUTE })).filter(({ id }) =>
    ids.includes(id),
  );
  while (copies.length > 0) {
    await db.transaction((tx) =>
      inSlices(copies.splice(0, FETCHED_PER_TRANSACTION), async (copy) => {
        round.versions.set(copy.id, fromIso(copy.updatedAt));
        const memo = await readRecord(tx, copy.id);
        if (stepOf(round, memo) === "fetch") await takeCopy(round, tx, memo, copy);
      }),
    );
  }
  await refreshList(round.account);
}

/** What the user must see at once, whether or not the requests that follow get through. */
function newsOf(round, memo) {
  const step = stepOf(round, memo);
  if (step === "withdraw") return afterWithdrawal(memo);
  const pending = { erase: "erase", upload: "update" }[step];
  return pending && !memo.pending ? { ...memo, pending } : null;
}

async function takeIn(round, records) {
  const { account, versions } = round;
  const unknown = [...versions.keys()].filter((id) => !records.some((memo) => memo.id === id));
  const memos = [...records, ...unknown.map(absentRecord)];
  const steps = await inSlices(memos, (memo) => stepOf(round, memo));
  if (records.some((memo) => newsOf(round, memo))) {
    await account.db.transaction(async (tx) => {
      const news = (await readRecords(tx)).map((memo) => newsOf(round, memo));
      for (const memo of news.filter(Boolean)) await writeState(tx, memo);
    });
    await refreshList(account);
  }
  const wanted = memos.filter((_, index) => steps[index] === "fetch").map(({ id }) => id);
  if (wanted.length > 0) await fetchCopies(round, wanted);
}

async function upload(round, memo) {
  const { account, vault, serverKey, versions } = round;
  const { id, revision, contactIds } = memo;
  const { text } = await vault.readText(account.db, memo);
  if (!text) return refreshList(account);
  const envelope = sealEnvelope(text, { serverKey, userId: account.id, memoId: id, randomBytes });

  // On disk before the request, so that going private erases a copy whose arrival was never heard of.
  const stillWanted = await account.db.transaction(async (tx) => {
    const current = await readRecord(tx, id);
    if (current.revision !== revision) return false;
    await writeState(tx, { ...current, unanswered: digestOf(vault, text, memo) });
    return true;
  });
  if (!stillWanted) return;

  let answer;
  try {
    const replaces = versions.has(id) ? toIso(versions.get(id)) : null;
    // A retry would send it after the user might have made it private.
    answer = await account.api.put(
      `/memos/${id}`,
      { ...envelope, contactIds, replaces },
      { retries: 0, timeout: MINUTE / 2 },
    );
  } catch (error) {
    if (!error.isRefusal) throw error;
    if (OUT_OF_DATE.includes(error.code)) throw new Failure(error.code);
    if (memo.refusal === error.code) return;
    return update(round, id, (current) => ({ ...current, refusal: error.code }));
  }
  await update(round, id, (current) =>
    afterUpload(current, {
      version: fromIso(answer.updatedAt),
      keyId: serverKey.keyId,
      editedSince: current.revision !== revision,
    }),
  );
}

async function erase({ account, versions }, { id }) {
  await account.api.delete(`/memos/${id}`);
  await account.db.transaction(async (tx) => {
    const memo = await readRecord(tx, id);
    await writeState(tx, afterErasure(memo, { version: versions.get(id), now: now() }));
    if (memo.deleted) await removeTitle(tx, id);
  });
  refreshList(account);
}

let soon;

async function syncOnce(account) {
  clearTimeout(soon);
  const { db, api } = account;
  const listed = await api.get("/memos/versions");
  const records = await readRecords(db);
  // Private memos alone must look the same to the server as no memos at all.
  if (listed.length === 0 && !records.some((memo) => memo.deliver || memo.pending)) return;
  const round = {
    account,
    versions: new Map(listed.map(({ id, updatedAt }) => [id, fromIso(updatedAt)])),
    serverKey: await api.get("/memos/key"),
    vault: await vaultOf(account),
  };

  // After a failure the uploads wait, to keep their order. An erasure waits for nothing.
  const failures = [];
  const noteFailure = (error) => failures.push(error);
  await takeIn(round, records).catch(noteFailure);
  for (const memo of await readRecords(db)) {
    const step = stepOf(round, memo);
    if (step === "erase") await erase(round, memo).catch(noteFailure);
    if (step === "upload" && failures.length === 0) await upload(round, memo).catch(noteFailure);
  }
  if (failures.length > 0) throw failures[0];
}

// The lock keeps one browser tab from taking another's upload for a missing copy.
export const syncMemos = syncTask("memos", (account) =>
  withLock(`${account.id}.memoSync`, () => syncOnce(account)),
);

const TIME_TO_ANSWER_A_TAP_MS = 250;

/** Sealing an envelope holds up the screen, so the tap that saved is answered first. */
export function syncMemosSoon() {
  clearTimeout(soon);
  soon = setTimeout(syncMemos, TIME_TO_ANSWER_A_TAP_MS);
}
