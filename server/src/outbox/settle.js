/** Records what became of leased letters. An outcome is "sent", "failed" or "returned" (not tried). */
import { HOUR, MINUTE } from "@living-alone/rules/time";

import { addressedTo } from "../alerts/recipients.js";
import { deleteRows, selectRows, updateRows } from "../db/rows.js";
import { groupBy, indexBy, pluck } from "../lib/collections.js";
import { transact } from "../work.js";
import { dataOf, queueMail } from "./queue.js";
import { raisesAlarm, TEMPLATES } from "./templates.js";

// Whatever the SMTP code: some providers report a passing limit as a permanent refusal.
const RETRY_DELAYS = [1 * MINUTE, 6 * MINUTE, 30 * MINUTE];
const NO_LEASE = { leaseId: null, leasedUntil: null };

const markChanged = (work, rows) => pluck(rows, "userId").forEach((id) => work.changed.add(id));

/** Matches the rows of these letters, but for any that has passed to another server. */
export const stillHeld = (letters) => (eb) =>
  eb.and([
    eb("id", "in", pluck(pluck(letters, "row"), "id")),
    eb("leaseId", "in", pluck(letters, "leaseId")),
  ]);

/** Adds to the count of the alerts that may have reached each row's recipient. */
export const countAlarms = ({ db }, rows, change) =>
  updateRows(db, "recipients", pluck(rows.filter(raisesAlarm), "recipientId"), (eb) => ({
    mayHaveReached: eb("mayHaveReached", "+", change),
  }));

async function markMailFailing({ db }, rows, mailFailing) {
  const contactIds = pluck(rows, "contactId");
  if (contactIds.length === 0) return;
  await db
    .updateTable("contacts")
    .set({ mailFailing })
    .where("id", "in", contactIds)
    .where("mailFailing", "!=", mailFailing)
    .execute();
}

/** Removes rows that will never be sent. One that was never tried leaves nothing in the history. */
export async function dropRows(work, rows) {
  const { db } = work;
  const tried = rows.filter(({ attempts }) => attempts > 0);
  const untried = rows.filter(({ attempts }) => attempts === 0);
  await deleteRows(db, "outbox", pluck(rows, "id"));
  await deleteRows(db, "alertEvents", pluck(untried, "id"));
  await updateRows(db, "alertEvents", pluck(tried, "id"), { status: "failed" });
  markChanged(work, tried);
}

/**
 * A server that was frozen can finish sending an alert after another has said "resolved". Saying it
 * again keeps the last word true.
 */
async function resolveAgain(work, lateRows) {
  const recipientIds = pluck(lateRows.filter(raisesAlarm), "recipientId");
  if (recipientIds.length === 0) return;
  const recipients = await work.db
    .selectFrom("recipients")
    .innerJoin("alerts", "alerts.id", "recipients.alertId")
    .selectAll("recipients")
    .where("recipients.id", "in", recipientIds)
    .where("alerts.endedAt", "is not", null)
    .execute();
  for (const recipient of recipients) {
    queueMail(work, { ...addressedTo(recipient), template: "resolved" });
  }
}

async function recordSent(work, letters) {
  if (letters.length === 0) return;
  const { db, now } = work;
  const rows = pluck(letters, "row");
  await db.deleteFrom("outbox").where(stillHeld(letters)).execute();
  const late = letters.filter(({ finishedAt, leasedUntil }) => finishedAt > leasedUntil);
  await resolveAgain(work, pluck(late, "row"));
  await updateRows(db, "alertEvents", pluck(rows, "id"), (eb) => ({
    status: "sent",
    sentAt: now,
    failure: null,
    attempts: eb("attempts", "+", 1),
  }));
  const rowsOf = groupBy(rows, "template");
  for (const told of ["warning", "emergency"]) {
    await updateRows(db, "recipients", pluck(rowsOf(told), "recipientId"), { told });
  }
  const withMedical = pluck(
    letters.filter(({ content }) => content.medical?.profile),
    "row",
  );
  await updateRows(db, "recipients", pluck(withMedical, "recipientId"), (eb) => ({
    medicalEmailedAt: eb.fn.coalesce("medicalEmailedAt", eb.val(now)),
  }));
  await markMailFailing(work, rows, 0);
  markChanged(work, rows);
}

/** Queues each as a new event, an hour after the last one began. */
async function startOver(work, rows) {
  const events = indexBy(await selectRows(work.db, "alertEvents", "id", pluck(rows, "id")), "id");
  for (const row of rows) {
    const dueAt = Math.max(row.createdAt + HOUR, work.now + MINUTE);
    if (dueAt > row.giveUpAt) continue;
    const contactName = events.get(row.id)?.contactName;
    queueMail(work, { ...row, ...NO_LEASE, contactName, data: dataOf(work, row), dueAt });
  }
}

async function recordFailures(work, letters) {
  const { db, now } = work;
  const rowsWhere = (test) => pluck(letters.filter(test), "row");
  const oneMoreAttempt = (changes) => (eb) => ({ ...changes, attempts: eb("attempts", "+", 1) });
  const failureOf = ({ error }) => (error.responseCode ? "refused" : "unreachable");
  const delayOf = ({ row }) => (row.withdrawn ? undefined : RETRY_DELAYS[row.attempts]);

  for (const failure of new Set(letters.map(failureOf))) {
    const rows = rowsWhere((letter) => failureOf(letter) === failure);
    await updateRows(db, "alertEvents", pluck(rows, "id"), oneMoreAttempt({ failure }));
  }
  for (const delay of RETRY_DELAYS) {
    const rows = rowsWhere((letter) => delayOf(letter) === delay);
    const retry = oneMoreAttempt({ ...NO_LEASE, dueAt: now + delay });
    await updateRows(db, "outbox", pluck(rows, "id"), retry);
  }
  const spent = rowsWhere((letter) => !delayOf(letter));
  await dropRows(
    work,
    spent.map((row) => ({ ...row, attempts: row.attempts + 1 })),
  );
  // A row that could not even be read would fail in the same way again.
  const readable = rowsWhere(({ row, content }) => content && !row.withdrawn);
  await startOver(
    work,
    readable.filter((row) => spent.includes(row) && TEMPLATES[row.template].persistent),
  );
  await markMailFailing(work, readable, 1);
  markChanged(work, pluck(letters, "row"));
}

async function recordUnsent(work, unsent) {
  if (unsent.length === 0) return;
  const { db } = work;
  // Read again, since a row may have been withdrawn meanwhile. Going by the rows still held also
  // makes it safe to record twice, when the database goes away before confirming a commit.
  const held = indexBy(
    await db.selectFrom("outbox").selectAll().where(stillHeld(unsent)).forUpdate().execute(),
    "id",
  );
  const letters = unsent
    .filter(({ row, leaseId }) => held.get(row.id)?.leaseId === leaseId)
    .map((letter) => ({ ...letter, row: held.get(letter.row.id) }));
  const lettersThat = groupBy(letters, "outcome");
  await recordFailures(work, lettersThat("failed"));
  await updateRows(db, "outbox", pluck(pluck(lettersThat("returned"), "row"), "id"), NO_LEASE);
  const neverArrived = letters.filter(({ error }) => !error?.mayHaveArrived);
  await countAlarms(work, pluck(neverArrived, "row"), -1);
}

export const settleLetters = (services, letters) =>
  transact(services, async (work) => {
    await recordSent(
      work,
      letters.filter(({ outcome }) => outcome === "sent"),
    );
    await recordUnsent(
      work,
      letters.filter(({ outcome }) => outcome !== "sent"),
    );
  });
