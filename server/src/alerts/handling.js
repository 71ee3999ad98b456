import { updateRows } from "../db/rows.js";
import { queueMail } from "../outbox/queue.js";
import { addressedTo, isHandling, isRecipient, recipientsOf } from "./recipients.js";

/** "I'm handling this". It counts once during the warning, and once more during the emergency. */
export async function takeInHand(work, user, contact) {
  const recipients = await recipientsOf(work, [user.alertId]);
  const handler = recipients.find((recipient) => isRecipient(recipient, contact));
  if (isHandling(handler, user)) return;
  await updateRows(work.db, "recipients", [handler.id], {
    handledAt: work.now,
    handledDuring: user.state,
  });
  for (const other of recipients.filter((recipient) => recipient !== handler)) {
    queueMail(work, {
      ...addressedTo(other),
      template: "handling",
      data: { handlerName: contact.name, handledAt: work.now },
    });
  }
}
