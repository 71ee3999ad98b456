import { randomUUID } from "node:crypto";

import { HOUR } from "@living-alone/rules/time";

import { insertRows } from "../db/rows.js";
import { TEMPLATES } from "./templates.js";

const KEEP_TRYING_FOR = 48 * HOUR;

export const dataOf = ({ keys }, { id, sealed }) =>
  sealed ? keys.unseal(sealed, `outbox/${id}`) : {};

/**
 * Adds an email to the transaction. A row says only what to send to whom: the words, the links and
 * the private data are made from what is true at the moment of sending.
 */
export function queueMail(
  work,
  { template, data, contactName = null, dueAt = work.now, ...columns },
) {
  const id = randomUUID();
  const { kind, lane, event } = TEMPLATES[template];
  const { userId = null, contactId = null, recipientId = null, leasedUntil = null } = columns;
  const common = { id, userId, contactId, createdAt: dueAt };
  work.mail.push({
    row: {
      ...common,
      recipientId,
      template,
      lane,
      sealed: data ? work.keys.seal(data, `outbox/${id}`) : null,
      dueAt,
      giveUpAt: columns.giveUpAt ?? dueAt + KEEP_TRYING_FOR,
      leasedUntil,
    },
    event: event && { ...common, contactName, kind, channel: "email", status: "queued" },
  });
}

export async function storeQueuedMail({ db, mail }) {
  await insertRows(
    db,
    "outbox",
    mail.map(({ row }) => row),
  );
  await insertRows(db, "alertEvents", mail.map(({ event }) => event).filter(Boolean));
}

/**
 * Cancels the stored, unsent mail of some users or some contacts. The rows stay until a sender clears
 * them, because one that is being sent right now must still hold back the next to the same contact.
 */
export async function withdrawMail(work, { userIds, contactIds, templates }) {
  const ids = userIds ?? contactIds;
  if (ids.length === 0) return;
  const { numUpdatedRows } = await work.db
    .updateTable("outbox")
    .set({ withdrawn: 1, dueAt: work.now })
    .where(userIds ? "userId" : "contactId", "in", ids)
    .$if(Boolean(templates), (query) => query.where("template", "in", templates))
    .executeTakeFirst();
  work.withdrewMail ||= numUpdatedRows > 0;
}
