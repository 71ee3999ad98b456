import { isVerified, receivesMedical, takesMail } from "@living-alone/rules/recipients";
import { SECOND } from "@living-alone/rules/time";

import { personOf } from "../accounts/users.js";
import { takeInHand } from "../alerts/handling.js";
import { alertContacts } from "../alerts/raise.js";
import { isHandling, isRecipient, recipientsOf } from "../alerts/recipients.js";
import { selectRows, updateRows } from "../db/rows.js";
import { readMedical } from "../medical/profiles.js";
import { readMemos } from "../memos/memos.js";
import { emergencyDueAt } from "../outbox/letters.js";
import { countUse } from "../usage.js";
import { EXPIRED, invitation } from "./invitation.js";
import { alertEndedPage, alertPage } from "./views/index.js";

const isOpen = ({ link, user }) => link.alertId === user.alertId;

const canRenew = (found) =>
  isOpen(found) && found.user.state === "emergency" && takesMail(found.contact);

async function renew(work, { user, contact }) {
  const { wait } = await countUse(work, "renewals", contact);
  if (wait > 0) return { renewWaitSeconds: Math.ceil(wait / SECOND) };
  await alertContacts(
    work,
    [{ user, contact, repeat: true }],
    await recipientsOf(work, [user.alertId]),
  );
  return { renewed: true };
}

async function privateDetails(services, { user, contact }, recipient, viewed) {
  const medical = receivesMedical(contact) ? await readMedical(services, user.id) : null;
  if (viewed && medical?.profile && !recipient.medicalOpenedAt) {
    // The page is needed even when the log of views can't be written.
    await updateRows(services.db, "recipients", [recipient.id], {
      medicalOpenedAt: services.clock.now(),
    }).catch((err) => services.log.error({ err }, "a view could not be recorded"));
  }
  return { medical, memos: await readMemos(services, user.id, contact) };
}

async function openAlert(services, found, alert, viewed) {
  const { link, user, contact } = found;
  const recipients = await recipientsOf(services, [alert.id]);
  const me = recipients.find((recipient) => isRecipient(recipient, contact));
  const handlers = recipients.filter((recipient) => isHandling(recipient, user));
  const verified = isVerified(contact);
  // A warning is the email that gets forwarded to a neighbour, so its link never opens private data.
  const released = verified && link.kind === "emergency";
  return {
    person: personOf(user, { withPhone: verified }),
    contactName: contact.name,
    verified,
    state: user.state,
    emergencyDueAt: emergencyDueAt(user),
    afterOutage: Boolean(alert.afterOutage),
    handledByMe: handlers.includes(me) ? me.handledAt : null,
    handlers: handlers
      .filter((other) => other !== me)
      .map(({ name, handledAt }) => ({ name, at: handledAt })),
    detailsInEmergencyEmail: verified && !released && user.state === "emergency",
    ...(released
      ? await privateDetails(services, found, me, viewed)
      : { medical: null, memos: [] }),
  };
}

export const alert = {
  page: "alert",

  act(work, found, action) {
    const { user, contact, expired } = found;
    if (expired) return action === "renew" && canRenew(found) ? renew(work, found) : undefined;
    if (action !== "handle") return invitation.act(work, found, action);
    return isOpen(found) && takesMail(contact) ? takeInHand(work, user, contact) : undefined;
  },

  async show(services, found, { acted, viewed }) {
    const { link, user, contact, expired } = found;
    if (expired) {
      const model = { ...EXPIRED.model, canRenew: canRenew(found), ...acted };
      return { ...EXPIRED, model, ...(acted && { status: acted.renewed ? 200 : 429 }) };
    }
    if (!takesMail(contact)) return invitation.show(services, found);

    const [row] = await selectRows(services.db, "alerts", "id", [link.alertId]);
    if (isOpen(found))
      return { view: alertPage, model: await openAlert(services, found, row, viewed) };
    const { name, timeZone } = personOf(user);
    const { endedAt, endReason: reason, tappedAt } = row;
    return {
      view: alertEndedPage,
      model: {
        person: { name, timeZone },
        endedAt,
        reason,
        tappedAt,
        anotherOpen: Boolean(user.alertId),
      },
    };
  },
};
