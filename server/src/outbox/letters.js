/**
 * Decides, for each template, whether a row is still wanted and what it says. A writer gets the row's
 * facts and returns `{ to, locale, ...data }` for `composeEmail`, or null to drop the row.
 */
import {
  alertKindFor,
  isVerified,
  receivesMedical,
  receivesMemo,
  takesMail,
} from "@living-alone/rules/recipients";
import { cycleStart, deadlines, isAlert } from "@living-alone/rules/timers";

import { personOf } from "../accounts/users.js";
import { isRecipient, mayBeWorried } from "../alerts/recipients.js";

const toUser = (user, data) => ({
  to: user.email,
  locale: user.locale,
  person: personOf(user),
  ...data,
});

const toContact = (user, contact, data) => ({
  to: contact.email,
  locale: contact.locale,
  contactName: contact.name,
  person: personOf(user, { withPhone: isVerified(contact) }),
  ...data,
});

/** For mail that is no alert, and so tells nothing of the user's days. */
const toContactInPeace = (user, contact, data) =>
  toContact(user, contact, { person: { ...personOf(user), lastCheckInAt: null }, ...data });

const confirmation = (contact, link) => ({
  verified: isVerified(contact),
  inviteUrl: isVerified(contact) ? null : link("invite"),
});

const inOpenAlert = ({ user, contact, recipient }) =>
  recipient.alertId === user.alertId && isRecipient(recipient, contact) && takesMail(contact);

const mayGet = (facts, kind) =>
  inOpenAlert(facts) && alertKindFor(facts.contact, facts.user.state) === kind;

const notice = ({ user, data }) => toUser(user, data);

export const emergencyDueAt = (user) =>
  user.state === "warning" ? deadlines(user).emergency : null;

export const WRITERS = {
  code: ({ data }) => data,
  ended: ({ data }) => data,
  contactConfirmed: notice,
  contactDeclined: notice,

  timersRestarted: ({ user }) => toUser(user, { warningAt: deadlines(user).warning }),

  invite: ({ user, contact, link }) =>
    contact?.status === "unverified"
      ? toContactInPeace(user, contact, { inviteUrl: link("invite") })
      : null,

  test: ({ user, contact, link }) =>
    contact && takesMail(contact)
      ? toContactInPeace(user, contact, confirmation(contact, link))
      : null,

  nudge: ({ user, data, link }) =>
    cycleStart(user) === data.cycleStart && !isAlert(user.state)
      ? toUser(user, { warningAt: deadlines(user).warning, checkInUrl: link("safe") })
      : null,

  contactsAlerted({ user, data, openAlert, link }) {
    if (user.alertId !== data.alertId || user.state !== data.state) return null;
    return toUser(user, {
      state: user.state,
      contactNames: data.contactNames,
      afterOutage: Boolean(openAlert.afterOutage),
      checkInUrl: link("safe"),
    });
  },

  warning(facts) {
    if (!mayGet(facts, "warning")) return null;
    const { user, contact, data, openAlert, link } = facts;
    return toContact(user, contact, {
      ...confirmation(contact, link),
      repeat: Boolean(data.repeat),
      afterOutage: Boolean(openAlert.afterOutage),
      emergencyDueAt: emergencyDueAt(user),
      alertUrl: link("warning"),
    });
  },

  emergency(facts) {
    if (!mayGet(facts, "emergency")) return null;
    const { user, contact, data, readMedical, memos, link } = facts;
    return toContact(user, contact, {
      repeat: Boolean(data.repeat),
      medical: receivesMedical(contact) ? readMedical() : null,
      memoCount: memos.filter((memo) => receivesMemo(contact, memo)).length,
      alertUrl: link("emergency"),
    });
  },

  handling: (facts) =>
    inOpenAlert(facts) && mayBeWorried(facts.recipient)
      ? toContact(facts.user, facts.contact, facts.data)
      : null,

  resolved({ user, contact, recipient, alert, openRecipients }) {
    // After a newer alarm, "safe" would be false. That alert's own end will reach them.
    const alarmedAgain = openRecipients.some(
      (other) => other.email === recipient.email && mayBeWorried(other),
    );
    if (!mayBeWorried(recipient) || alarmedAgain) return null;
    const reader = isRecipient(recipient, contact) ? contact : recipient;
    return toContact(user, reader, { reason: alert.endReason, at: alert.tappedAt });
  },
};
