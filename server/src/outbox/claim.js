import { randomUUID } from "node:crypto";

import { SECOND } from "@living-alone/rules/time";

import { insertRows, updateRows } from "../db/rows.js";
import { pluck } from "../lib/collections.js";
import { newLink } from "../pages/links.js";
import { transact } from "../work.js";
import { loadFacts } from "./facts.js";
import { WRITERS } from "./letters.js";
import { dataOf } from "./queue.js";
import { dropRows } from "./settle.js";
import { raisesAlarm } from "./templates.js";

// Leases tell a live sender from a dead one, so they run on the real time whatever the clock says.
export const LEASE = 20 * SECOND;

/** The due rows that nobody is sending, one at a time for a contact so that their mail keeps its order. */
async function freeRows({ db, now }, lane, limit) {
  const realNow = Date.now();
  const rows = await db
    .selectFrom("outbox")
    .selectAll()
    .where("lane", "=", lane)
    .where("dueAt", "<=", now)
    .where((eb) => eb.or([eb("leasedUntil", "is", null), eb("leasedUntil", "<", realNow)]))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom("outbox as sending")
            .select("sending.id")
            .whereRef("sending.contactId", "=", "outbox.contactId")
            .whereRef("sending.lane", "=", "outbox.lane")
            .where("sending.leasedUntil", ">=", realNow),
        ),
      ),
    )
    .orderBy("dueAt")
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  const taken = new Set();
  return rows.filter(
    ({ id, contactId }) => !taken.has(contactId ?? id) && taken.add(contactId ?? id),
  );
}

/** `{ row, content }`, `{ row, error }` for a row that can't be read, or null for one not wanted. */
function write(work, row, facts, links) {
  if (row.withdrawn || row.giveUpAt < work.now) return null;
  const link = (kind) => {
    const { url, linkRow } = newLink(work, kind, facts);
    links.push(linkRow);
    return url;
  };
  try {
    const content = WRITERS[row.template]({ ...facts, data: dataOf(work, row), link });
    return content && { row, content };
  } catch (error) {
    return { row, error };
  }
}

/** Leases up to `limit` rows of a lane. Gives their letters, and how many rows were looked at. */
export const claimLetters = (services, lane, limit) =>
  transact(services, async (work) => {
    const { db } = work;
    const rows = await freeRows(work, lane, limit);
    if (rows.length === 0) return { letters: [], seen: 0 };

    const factsOf = await loadFacts(work, rows);
    const links = [];
    const written = rows.map((row) => write(work, row, factsOf(row), links));
    await dropRows(
      work,
      rows.filter((row, index) => !written[index]),
    );

    const lease = { leaseId: randomUUID(), leasedUntil: Date.now() + LEASE };
    const letters = written.filter(Boolean).map((letter) => ({ ...letter, ...lease }));
    const leased = pluck(letters, "row");
    await updateRows(db, "outbox", pluck(leased, "id"), lease);
    await insertRows(db, "links", links);
    // Counted before sending, so that "resolved" follows even an alert whose sender died.
    await updateRows(db, "recipients", pluck(leased.filter(raisesAlarm), "recipientId"), (eb) => ({
      mayHaveReached: eb("mayHaveReached", "+", 1),
    }));
    return { letters, seen: rows.length };
  });

export async function renewLeases({ db }, letters) {
  if (letters.length === 0) return;
  const leasedUntil = Date.now() + LEASE;
  await db
    .updateTable("outbox")
    .set({ leasedUntil })
    .where("id", "in", pluck(pluck(letters, "row"), "id"))
    .where("leaseId", "in", pluck(letters, "leaseId"))
    .execute();
  for (const letter of letters) letter.leasedUntil = leasedUntil;
}

/** For a server that knows itself the only one: whoever held a lease is dead. */
export const clearLeases = ({ db }) =>
  db
    .updateTable("outbox")
    .set({ leaseId: null, leasedUntil: null })
    .where("leasedUntil", "is not", null)
    .execute();
