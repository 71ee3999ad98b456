import { lockUsers } from "../accounts/users.js";
import { insertRows, updateRows } from "../db/rows.js";
import { batched } from "../lib/batch.js";
import { indexBy, pluck } from "../lib/collections.js";
import { applyChanges, CHANGING_COLUMNS, rowOfWatch } from "../monitor/applyChanges.js";
import { transact } from "../work.js";
import { admitTaps, findRepeated } from "./admit.js";

const newRows = (outcomes) => outcomes.flatMap(({ rows }) => rows);

function answers(taps, outcomes, savedUsers) {
  const saved = indexBy(savedUsers, "id");
  const recordsOf = new Map(outcomes.map(({ watch, records }) => [watch.id, records]));
  return taps.map(({ userId }) =>
    saved.has(userId) ? { user: saved.get(userId), record: recordsOf.get(userId).shift() } : null,
  );
}

/**
 * Records taps, `{ userId, source, id?, at?, timeZone?, handsFreeTokenId? }`, in one transaction.
 * Gives `{ user, record }` for each, or null where the account is gone.
 */
export async function recordTaps(work, taps) {
  const users = indexBy(await lockUsers(work, pluck(taps, "userId")), "id");
  const outcomes = await admitTaps(work, users, taps, await findRepeated(work, taps));
  await insertRows(work.db, "checkIns", newRows(outcomes));
  const saved = await applyChanges(work, outcomes);
  await updateRows(work.db, "tokens", pluck(taps, "handsFreeTokenId"), { lastUsedAt: work.now });
  return answers(taps, outcomes, saved);
}

/**
 * The same in one statement, from each tap's `seenUser`, for a plain tap: a new one that owes nobody
 * an email. Gives null for any other, and for one whose user has changed since they were seen.
 */
async function recordPlainTaps({ db, clock, database }, taps) {
  const users = indexBy(pluck(taps, "seenUser"), "id");
  const outcomes = await admitTaps({ db, now: clock.now() }, users, taps, []);
  const plain = outcomes.filter(({ steps, rows }) => steps.length === 0 && rows.length === 1);
  if (plain.length === 0) return taps.map(() => null);

  const changed = plain.map(({ watch }) => rowOfWatch(watch));
  const ids = await database.plainTaps.saveUnlessChanged(changed, CHANGING_COLUMNS, newRows(plain));
  database.announce(ids);
  const saved = changed.filter(({ id }) => ids.includes(id));
  return answers(taps, plain, saved);
}

/** Gives a function that records one tap. Taps that arrive together share a commit. */
export function createTapRecorder(services) {
  const plainly = batched((taps) => recordPlainTaps(services, taps));
  const inTransaction = batched((taps) => transact(services, (work) => recordTaps(work, taps)));
  return async (tap) => (tap.seenUser && (await plainly(tap))) ?? inTransaction(tap);
}
