import { randomUUID } from "node:crypto";

import { MAX_CONTACTS } from "@living-alone/rules/limits";
import { isVerified, sharesMedical, takesMail } from "@living-alone/rules/recipients";

import { deleteRows, updateRows } from "../db/rows.js";
import { notFound, Refusal, refuseField } from "../http/errors.js";
import { eraseMedical } from "../medical/profiles.js";
import { queueMail, withdrawMail } from "../outbox/queue.js";
import { killLinks } from "../pages/links.js";
import { isCounted, spend } from "../usage.js";

export const contactsOf = ({ db }, userId) =>
  db.selectFrom("contacts").selectAll().where("userId", "=", userId).orderBy("position").execute();

export async function ownContact(work, userId, id) {
  const contact = (await contactsOf(work, userId)).find((each) => each.id === id);
  if (!contact) throw notFound();
  return contact;
}

export async function eraseUnsharedMedical(work, userId) {
  if (!(await contactsOf(work, userId)).some(sharesMedical)) await eraseMedical(work, userId);
}

/** Marks what is learnt of an address in trial mode, where anyone at the computer reads its mail. */
export const trialMark = ({ settings, now }) => ({ trialSince: settings.trialMode ? now : null });

export async function queueInvitation(work, contact) {
  const invited = { status: "unverified", invitedAt: work.now, ...trialMark(work) };
  await updateRows(work.db, "contacts", [contact.id], invited);
  await withdrawMail(work, { contactIds: [contact.id], templates: ["invite"] });
  queueMail(work, { template: "invite", userId: contact.userId, contactId: contact.id });
}

async function invite(work, contact) {
  await spend(work, "invitations", { userId: contact.userId });
  await spend(work, "unverifiedMail", contact);
  await queueInvitation(work, contact);
}

/** Ends all that was meant for the contact's present address, but for word that an alert is over. */
export async function cutOff(work, contact) {
  const templates = ["invite", "test", "warning", "emergency", "handling"];
  await withdrawMail(work, { contactIds: [contact.id], templates });
  await killLinks(work, contact.id);
}

async function requireNewAddress(work, userId, email) {
  if ((await contactsOf(work, userId)).some((contact) => contact.email === email)) {
    throw refuseField(409, "email", "duplicateContact");
  }
  // Deleting a contact who declined, and adding them again, is no way around their answer.
  if (await isCounted(work, "declines", { userId, email })) {
    throw refuseField(409, "email", "contactDeclined");
  }
}

const toColumns = ({ shareMedical, ...fields }) =>
  shareMedical === undefined ? fields : { ...fields, shareMedical: Number(shareMedical) };

export async function addContact(work, user, fields) {
  const contacts = await contactsOf(work, user.id);
  if (contacts.length >= MAX_CONTACTS) {
    throw new Refusal(
      409,
      "tooManyContacts",
      `An account can have at most ${MAX_CONTACTS} contacts.`,
    );
  }
  await requireNewAddress(work, user.id, fields.email);
  const contact = {
    id: randomUUID(),
    userId: user.id,
    position: (contacts.at(-1)?.position ?? 0) + 1,
    locale: user.locale,
    status: "unverified",
    invitedAt: work.now,
    ...toColumns(fields),
  };
  await work.db.insertInto("contacts").values(contact).execute();
  await invite(work, contact);
  return ownContact(work, user.id, contact.id);
}

export async function changeContact(work, contact, fields) {
  const moved = fields.email !== undefined && fields.email !== contact.email;
  if (moved) {
    await requireNewAddress(work, contact.userId, fields.email);
    await cutOff(work, contact);
  }
  const columns = { ...toColumns(fields), mailFailing: moved ? 0 : contact.mailFailing };
  await updateRows(work.db, "contacts", [contact.id], columns);
  if (moved) await invite(work, { ...contact, ...columns });
  await eraseUnsharedMedical(work, contact.userId);
  return ownContact(work, contact.userId, contact.id);
}

export async function inviteAgain(work, contact) {
  if (isVerified(contact))
    throw new Refusal(409, "alreadyVerified", "This contact has already confirmed.");
  if (!takesMail(contact)) throw refuseField(409, "email", "contactDeclined");
  await invite(work, contact);
  return ownContact(work, contact.userId, contact.id);
}

export async function removeContact(work, contact) {
  await cutOff(work, contact);
  await deleteRows(work.db, "contacts", [contact.id]);
  await eraseUnsharedMedical(work, contact.userId);
}
