import { randomUUID } from "node:crypto";

import { SECOND } from "@living-alone/rules/time";
import { sql } from "kysely";

import { insertRows, updateRows } from "../db/rows.js";
import { isolatingFailures } from "../lib/batch.js";
import { pluck } from "../lib/collections.js";
import { newLink } from "../pages/links.js";
import { transact } from "../work.js";
import { loadFacts } from "./facts.js";
import { WRITERS } from "./letters.js";
import { dataOf } from "./queue.js";
import { countAlarms, dropRows, stillHeld } from "./settle.js";
import { TEMPLATES } from "./templates.js";

// Leases tell a live sender from a dead one, so they run on the real time whatever the clock says.
export const LEASE = 20 * SECOND;

export async function earliestIn({ db }, lane) {
  const row = await db
    .selectFrom("outbox")
    .select("dueAt")
    .where("lane", "=", lane)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
  return row?.dueAt ?? Infinity;
}

/**
 * The due rows that nobody is sending. A contact's mail keeps its order, across servers too: a row
 * waits while another to them is being sent or is ahead of it.
 */
async function freeRows({ database, db, now }, lane, limit) {
  const realNow = Date.now();
  const place = (eb, table) => eb.refTuple(`${table}.dueAt`, `${table}.id`);
  const blockers = (eb) =>
    eb
      .selectFrom("outbox as other")
      .select("other.id")
      .whereRef("other.contactId", "=", "outbox.contactId")
      // The empty string hides the lane's index, which both planners would search for every row.
      .where(sql`other.lane || ''`, "=", lane)
      .where((eb) =>
        eb.or([
          eb("other.leasedUntil", ">=", realNow),
          eb(place(eb, "other"), "<", place(eb, "outbox")),
        ]),
      )
      // An offset keeps PostgreSQL from turning this into a join with the whole table.
      .limit(1)
      .offset(0);
  await database.preferIndexOrder(db);
  return db
    .selectFrom("outbox")
    .selectAll()
    .where("lane", "=", lane)
    .where("dueAt", "<=", now)
    .where((eb) => eb.or([eb("leasedUntil", "is", null), eb("leasedUntil", "<", realNow)]))
    .where((eb) => eb.not(eb.exists(blockers(eb))))
    .orderBy("dueAt")
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
}

/** `{ row, content, links }` for each row. One that is no longer wanted gets no content. */
async function writeLetters(work, rows) {
  const factsOf = await loadFacts(work, rows);
  return rows.map((row) => {
    const spoilt = TEMPLATES[row.template].perishable && row.giveUpAt < work.now;
    if (row.withdrawn || spoilt) return { row };
    const facts = factsOf(row);
    const links = [];
    const link = (kind) => {
      const { url, linkRow } = newLink(work, kind, facts);
      links.push(linkRow);
      return url;
    };
    const content = WRITERS[row.template]({ ...facts, data: dataOf(work, row), link });
    return { row, content, links };
  });
}

/**
 * Leases up to `limit` rows of a lane. Gives their letters, and how many rows were looked at. The
 * letter of a row that can't be read has an `error` in place of its content.
 */
export const claimLetters = (services, lane, limit) =>
  transact(services, async (work) => {
    const { db } = work;
    const rows = await freeRows(work, lane, limit);
    if (rows.length === 0) return { letters: [], seen: 0 };

    const written = await isolatingFailures(rows, (some) => writeLetters(work, some));
    const lease = { leaseId: randomUUID(), leasedUntil: Date.now() + LEASE };
    const [letters, unwanted] = [[], []];
    for (const [index, letter] of written.entries()) {
      if (letter instanceof Error) letters.push({ row: rows[index], error: letter, ...lease });
      else if (letter.content) letters.push({ ...letter, ...lease });
      else unwanted.push(letter.row);
    }
    await dropRows(work, unwanted);
    await updateRows(db, "outbox", pluck(pluck(letters, "row"), "id"), lease);
    await insertRows(db, "links", pluck(letters, "links").flat());
    // Counted before sending, so that "resolved" follows even an alert whose sender died.
    await countAlarms(work, pluck(letters, "row"), +1);
    return { letters, seen: rows.length };
  });

export async function renewLeases({ db }, letters) {
  if (letters.length === 0) return;
  const leasedUntil = Date.now() + LEASE;
  const renewed = await db
    .updateTable("outbox")
    .set({ leasedUntil })
    .where(stillHeld(letters))
    .returning("id")
    .execute();
  for (const letter of letters) {
    if (renewed.some(({ id }) => id === letter.row.id)) letter.leasedUntil = leasedUntil;
  }
}

/** For a server that knows itself the only one: whoever held a lease is dead. */
export const clearLeases = ({ db }) =>
  db
    .updateTable("outbox")
    .set({ leaseId: null, leasedUntil: null })
    .where("leasedUntil", "is not", null)
    .execute();
