import { MAX_MEMOS } from "@living-alone/rules/limits";
import { receivesMemo } from "@living-alone/rules/recipients";
import { memoSchema } from "@living-alone/rules/schemas";
import { fromIso } from "@living-alone/rules/time";
import { check } from "@living-alone/rules/validation";

import { upsertRow } from "../db/rows.js";
import { invalid, Refusal } from "../http/errors.js";

/** A damaged list of recipients means nobody: it must neither stop an alert nor widen a release. */
function parseRecipients(stored) {
  try {
    return stored === null ? null : [...JSON.parse(stored)];
  } catch {
    return [];
  }
}

async function selectMemos({ db }, userIds, columns) {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom("memos")
    .select(["userId", "id", "contactIds", "updatedAt", ...columns])
    .where("userId", "in", userIds)
    .orderBy("updatedAt", "desc")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, contactIds: parseRecipients(row.contactIds) }));
}

/** Memos without their text. */
export const memoVersions = (services, userIds) => selectMemos(services, userIds, []);

function openMemo({ memoKey, log }, { envelope, ...memo }) {
  try {
    const content = memoKey.open(JSON.parse(envelope), { userId: memo.userId, memoId: memo.id });
    return { ...memo, ...check(memoSchema, content).value };
  } catch (err) {
    log.error({ err, userId: memo.userId }, "a memo could not be opened");
    return { ...memo, unreadable: true };
  }
}

/** The user's memos with their text: all, or those that `contact` may read. */
export async function readMemos(services, userId, contact) {
  const memos = await selectMemos(services, [userId], ["envelope"]);
  return memos
    .filter((memo) => !contact || receivesMemo(contact, memo))
    .map((memo) => openMemo(services, memo));
}

/** A bad envelope is refused now, while the user can act, and not found out in an emergency. */
function requireSound({ memoKey }, envelope, binding) {
  if (envelope.keyId !== memoKey.keyId) {
    throw new Refusal(
      409,
      "unknownKey",
      "The memo is sealed to another key. Fetch /memos/key again.",
    );
  }
  let content;
  try {
    content = memoKey.open(envelope, binding);
  } catch {
    throw new Refusal(
      400,
      "badEnvelope",
      "The envelope is damaged, or was sealed for another memo.",
    );
  }
  const { problems } = check(memoSchema, content);
  if (problems) throw invalid(problems);
}

/** `replaces` is the version that the phone last saw, so that it can't undo another phone's change. */
export async function saveMemo(work, { userId, id, contactIds, replaces, envelope }) {
  requireSound(work, envelope, { userId, memoId: id });
  const memos = await memoVersions(work, [userId]);
  const storedAt = memos.find((memo) => memo.id === id)?.updatedAt ?? null;
  if (replaces !== undefined && fromIso(replaces) !== storedAt) {
    throw new Refusal(409, "memoChanged", "The memo was changed or erased on another device.");
  }
  if (storedAt === null && memos.length >= MAX_MEMOS) {
    throw new Refusal(409, "tooManyMemos", `An account can have at most ${MAX_MEMOS} memos.`);
  }
  const columns = {
    contactIds: contactIds && JSON.stringify(contactIds),
    envelope: JSON.stringify(envelope),
    // It serves as the version, so it rises even when the clock does not.
    updatedAt: Math.max(work.now, (storedAt ?? -Infinity) + 1),
  };
  await upsertRow(work.db, "memos", { userId, id }, columns);
  return { id, contactIds, updatedAt: columns.updatedAt };
}

export const eraseMemo = ({ db }, userId, id) =>
  db.deleteFrom("memos").where("userId", "=", userId).where("id", "=", id).execute();
