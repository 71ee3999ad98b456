/** A recipient is one contact's part in one alert, at the address that they had then. */
import { randomUUID } from "node:crypto";

import { selectRows } from "../db/rows.js";

export const recipientsOf = ({ db }, alertIds) => selectRows(db, "recipients", "alertId", alertIds);

export const isRecipient = (recipient, contact) =>
  recipient.contactId === contact?.id && recipient.email === contact.email;

/** Their word counts for the state in which it was given, and not once they have declined. */
export const isHandling = ({ handledDuring, declined }, user) =>
  handledDuring === user.state && !declined;

export const newRecipient = (alertId, { id, userId, name, email, locale }) => ({
  id: randomUUID(),
  userId,
  alertId,
  contactId: id,
  name,
  email,
  locale,
});

/** Whether an alert may have reached them, so that they are owed word of how it ends. */
export const mayBeWorried = (recipient) => recipient.mayHaveReached > 0 && !recipient.declined;

/** Those who are owed that word, once each: a contact removed and added again is two recipients. */
export const worriedAmong = (recipients) => [
  ...new Map(
    recipients.filter(mayBeWorried).map((each) => [`${each.userId}/${each.email}`, each]),
  ).values(),
];

/** The columns that address an outbox row, and its event, to a recipient. */
export const addressedTo = ({ id, userId, contactId, name }) => ({
  userId,
  contactId,
  contactName: name,
  recipientId: id,
});
