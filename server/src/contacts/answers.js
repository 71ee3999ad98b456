/** What a contact's answer to their invitation does. They may change their mind while a link lives. */
import { alertContacts } from "../alerts/raise.js";
import { isRecipient, recipientsOf } from "../alerts/recipients.js";
import { updateRows } from "../db/rows.js";
import { queueMail, withdrawMail } from "../outbox/queue.js";
import { countUse, forgetUses } from "../usage.js";
import { eraseUnsharedMedical, trialMark } from "./contacts.js";

async function recordAnswer(work, contact, status, template) {
  const { db } = work;
  const { id, userId, name, email } = contact;
  await updateRows(db, "contacts", [id], { status, mailFailing: 0, ...trialMark(work) });
  await db
    .updateTable("recipients")
    .set({ declined: Number(status === "declined") })
    .where((eb) => eb.and({ userId, email }))
    .execute();
  // The limit stops a contact who keeps changing their answer from flooding the user.
  const { wait } = await countUse(work, "notices", contact);
  if (wait === 0) queueMail(work, { template, userId, data: { contact: { name, email } } });
}

export async function confirm(work, user, contact) {
  if (contact.status === "verified") return;
  await recordAnswer(work, contact, "verified", "contactConfirmed");
  await forgetUses(work, "declines", contact);
  if (!user.alertId) return;

  const recipients = await recipientsOf(work, [user.alertId]);
  // In an emergency the email always goes: a link from an earlier one may have been killed since.
  const knowsAlready =
    user.state === "warning" && recipients.some((each) => isRecipient(each, contact) && each.told);
  if (!knowsAlready)
    await alertContacts(work, [{ user, contact: { ...contact, status: "verified" } }], recipients);
}

export async function decline(work, user, contact) {
  if (contact.status === "declined") return;
  await withdrawMail(work, { contactIds: [contact.id] });
  await recordAnswer(work, contact, "declined", "contactDeclined");
  await countUse(work, "declines", contact);
  await eraseUnsharedMedical(work, user.id);
}
