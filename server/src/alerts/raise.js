import { randomUUID } from "node:crypto";

import { alertKindFor, contactsToAlert, isVerified } from "@living-alone/rules/recipients";

import { insertRows, selectRows, updateRows } from "../db/rows.js";
import { groupBy, pluck } from "../lib/collections.js";
import { queueMail, withdrawMail } from "../outbox/queue.js";
import { countUse } from "../usage.js";
import { addressedTo, isRecipient, newRecipient, recipientsOf } from "./recipients.js";

/**
 * Queues for each `{ user, contact, repeat }` the highest alert that the contact may get, in place
 * of any that is still unsent. `recipients` are those that the users' alerts have already.
 */
export async function alertContacts(work, targets, recipients) {
  const recipientsOfUser = groupBy(recipients, "userId");
  const [added, again] = [[], []];
  for (const { user, contact, repeat = false } of targets) {
    const existing = recipientsOfUser(user.id).find((each) => isRecipient(each, contact));
    const recipient = existing ?? newRecipient(user.alertId, contact);
    (existing ? again : added).push(recipient);
    // Nobody has agreed to mail at an unverified address. Past the limit it is put off, not lost.
    const { wait } = isVerified(contact)
      ? { wait: 0 }
      : await countUse(work, "unverifiedMail", contact);
    const template = alertKindFor(contact, user.state);
    queueMail(work, {
      ...addressedTo(recipient),
      template,
      data: repeat && recipient.told === template ? { repeat } : undefined,
      dueAt: work.now + wait,
    });
  }
  await withdrawMail(work, {
    contactIds: pluck(again, "contactId"),
    templates: ["warning", "emergency"],
  });
  await insertRows(work.db, "recipients", added);
}

const isInHand = (contacts, recipients) =>
  recipients.some(
    (recipient) =>
      recipient.handledDuring === "emergency" &&
      contacts.some((contact) => isVerified(contact) && isRecipient(recipient, contact)),
  );

const newAlert = ({ user, afterOutage }) => ({
  id: user.alertId,
  userId: user.id,
  warnedAt: user.warnedAt,
  emergencyAt: user.emergencyAt,
  afterOutage: afterOutage ? 1 : 0,
});

/** Carries out `warning`, `emergency` and `repeat` steps. Sets `alertId` on a user who had none. */
export async function raiseAlerts(work, steps) {
  if (steps.length === 0) return;
  const { db, now } = work;
  const users = pluck(steps, "user");
  const contactsOf = groupBy(
    await selectRows(db, "contacts", "userId", pluck(users, "id")),
    "userId",
  );
  const recipients = await recipientsOf(work, pluck(users, "alertId"));
  const recipientsOfUser = groupBy(recipients, "userId");

  const [opened, worsened, targets] = [[], [], []];
  for (const step of steps) {
    const { user, kind } = step;
    const contacts = contactsOf(user.id);
    const repeat = kind === "repeat";
    if (repeat && isInHand(contacts, recipientsOfUser(user.id))) continue;

    const opening = !user.alertId;
    user.alertId ??= randomUUID();
    if (opening) opened.push(newAlert(step));
    else if (!repeat) worsened.push(user.alertId);

    const alerted = contactsToAlert(contacts, { opening });
    for (const contact of alerted) targets.push({ user, contact, repeat: !opening });
    if (!repeat) {
      queueMail(work, {
        template: "contactsAlerted",
        userId: user.id,
        data: { alertId: user.alertId, state: kind, contactNames: alerted.map(({ name }) => name) },
      });
    }
  }
  await insertRows(db, "alerts", opened);
  await updateRows(db, "alerts", worsened, { emergencyAt: now });
  await alertContacts(work, targets, recipients);
}
