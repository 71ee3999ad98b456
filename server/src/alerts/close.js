import { updateRows } from "../db/rows.js";
import { pluck } from "../lib/collections.js";
import { queueMail, withdrawMail } from "../outbox/queue.js";
import { releaseAlertLinks } from "../pages/links.js";
import { addressedTo, recipientsOf, worriedAmong } from "./recipients.js";

/** Carries out `resolved` steps, and clears each user's `alertId`. */
export async function closeAlerts(work, steps) {
  if (steps.length === 0) return;
  const users = pluck(steps, "user");
  const userIds = pluck(users, "id");
  // This waits for a sender that is leasing one of the rows, so the recipients read next include it.
  await withdrawMail(work, {
    userIds,
    templates: ["warning", "emergency", "handling", "contactsAlerted"],
  });
  const recipients = await recipientsOf(work, pluck(users, "alertId"));
  for (const recipient of worriedAmong(recipients)) {
    queueMail(work, { ...addressedTo(recipient), template: "resolved" });
  }
  await releaseAlertLinks(work, userIds);
  for (const { user, reason, at } of steps) {
    await updateRows(work.db, "alerts", [user.alertId], {
      endedAt: work.now,
      endReason: reason,
      tappedAt: at,
    });
    user.alertId = null;
  }
}
