import { HOUR } from "@living-alone/rules/time";

import { worriedAmong } from "../alerts/recipients.js";
import { selectRows } from "../db/rows.js";
import { pluck } from "../lib/collections.js";
import { queueMail } from "../outbox/queue.js";
import { forgetCodes } from "./signIn.js";
import { personOf } from "./users.js";

// With the longest retry delay on top, the last email's row is gone within 24 h.
const LAST_EMAIL_LIFETIME = 23 * HOUR;

/** Erases the account. Every table refers to the user's row, so deleting that is enough. */
export async function deleteAccount(work, user) {
  const { db, now } = work;
  const unsent = await db
    .deleteFrom("outbox")
    .where("userId", "=", user.id)
    .returningAll()
    .execute();
  const owedResolved = pluck(
    unsent.filter(({ template }) => template === "resolved"),
    "recipientId",
  );
  const awaitingWord = (await selectRows(db, "recipients", "userId", [user.id])).filter(
    ({ id, alertId }) => alertId === user.alertId || owedResolved.includes(id),
  );

  const { name, email } = personOf(user);
  for (const recipient of worriedAmong(awaitingWord)) {
    const inFlight = unsent.find((row) => row.contactId === recipient.contactId && row.leasedUntil);
    queueMail(work, {
      template: "ended",
      data: {
        to: recipient.email,
        locale: recipient.locale,
        contactName: recipient.name,
        person: { name, email },
      },
      giveUpAt: now + LAST_EMAIL_LIFETIME,
      // Keeps this email behind an alert that is being sent at this moment.
      leasedUntil: inFlight?.leasedUntil,
    });
  }
  await forgetCodes(work, user.email);
  await db.deleteFrom("users").where("id", "=", user.id).execute();
}
