/** Records what became of leased letters. An outcome is "sent", "failed" or "returned" (not tried). */
import { HOUR, MINUTE } from "@living-alone/rules/time";

import { deleteRows, selectRows, updateRows } from "../db/rows.js";
import { groupBy, pluck } from "../lib/collections.js";
import { transact } from "../work.js";
import { dataOf, queueMail } from "./queue.js";
import { raisesAlarm, TEMPLATES } from "./templates.js";

// Whatever the SMTP code: some providers report a passing limit as a permanent refusal.
const RETRY_DELAYS = [1 * MINUTE, 6 * MINUTE, 30 * MINUTE];
const NO_LEASE = { leaseId: null, leasedUntil: null };

const markChanged = (work, rows) => pluck(rows, "userId").forEach((id) => work.changed.add(id));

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

async function recordSent(work, letters) {
  const { db, now } = work;
  const rows = pluck(letters, "row");
  await deleteRows(db, "outbox", pluck(rows, "id"));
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

async function startOver(work, row) {
  const dueAt = Math.max(row.createdAt + HOUR, work.now + MINUTE);
  if (!TEMPLATES[row.template].persistent || row.withdrawn || dueAt > row.giveUpAt) return;
  const [event] = await selectRows(work.db, "alertEvents", "id", [row.id]);
  queueMail(work, {
    ...row,
    ...NO_LEASE,
    contactName: event?.contactName,
    data: dataOf(work, row),
    dueAt,
  });
}

async function recordFailure(work, row, { error, content }) {
  const { db, now } = work;
  const attempts = row.attempts + 1;
  const delay = RETRY_DELAYS[row.attempts];
  await updateRows(db, "alertEvents", [row.id], {
    attempts,
    failure: error.responseCode ? "refused" : "unreachable",
  });
  if (!row.withdrawn) await markMailFailing(work, [row], 1);
  markChanged(work, [row]);
  if (delay && !row.withdrawn) {
    await updateRows(db, "outbox", [row.id], { ...NO_LEASE, attempts, dueAt: now + delay });
    return;
  }
  await dropRows(work, [{ ...row, attempts }]);
  // A row that could not even be read would fail in the same way again.
  if (content) await startOver(work, row);
}

async function recordUnsent(work, letters) {
  if (letters.length === 0) return;
  const { db } = work;
  // Read again: a row may have been withdrawn since, or have passed to another server.
  const stillOurs = await db
    .selectFrom("outbox")
    .selectAll()
    .where("id", "in", pluck(pluck(letters, "row"), "id"))
    .where("leaseId", "in", pluck(letters, "leaseId"))
    .forUpdate()
    .execute();
  const returned = [];
  for (const row of stillOurs) {
    const letter = letters.find((each) => each.row.id === row.id);
    if (letter.outcome === "failed") await recordFailure(work, row, letter);
    else returned.push(row.id);
  }
  await updateRows(db, "outbox", returned, NO_LEASE);

  const neverArrived = pluck(
    letters.filter(({ error }) => !error?.mayHaveArrived),
    "row",
  );
  await updateRows(
    db,
    "recipients",
    pluck(neverArrived.filter(raisesAlarm), "recipientId"),
    (eb) => ({
      mayHaveReached: eb("mayHaveReached", "-", 1),
    }),
  );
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
