/** Who gets what. A contact's `status` is "unverified", "verified" or "declined". */

export const isVerified = (contact) => contact.status === "verified";

export const takesMail = (contact) => contact.status !== "declined";

/** Whether the server may hold the medical details on this contact's account. */
export const sharesMedical = (contact) => takesMail(contact) && Boolean(contact.shareMedical);

export const receivesMedical = (contact) => isVerified(contact) && sharesMedical(contact);

/** A deliverable memo without a list of contacts goes to all who are verified. */
export const receivesMemo = (contact, { contactIds }) =>
  isVerified(contact) && (contactIds?.includes(contact.id) ?? true);

/** The highest email that this contact may get while the user is in `state`. */
export const alertKindFor = (contact, state) =>
  state === "emergency" && isVerified(contact) ? "emergency" : "warning";

/**
 * The contacts to email at a step of an alert. An unverified one hears at its opening, and after
 * that only while no verified contact is there to be told.
 */
export function contactsToAlert(contacts, { opening }) {
  const verified = contacts.filter(isVerified);
  return opening || verified.length === 0 ? contacts.filter(takesMail) : verified;
}
