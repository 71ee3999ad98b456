import { list, object } from "@living-alone/rules/fields";
import { isVerified, takesMail } from "@living-alone/rules/recipients";
import { toIso } from "@living-alone/rules/time";

import { changeAccount, findUser } from "../accounts/users.js";
import { contactsOf } from "../contacts/contacts.js";
import { Refusal } from "../http/errors.js";
import {
  digits,
  integer,
  listOf,
  maybeText,
  maybeTime,
  pageSize,
  text,
  time,
} from "../http/schemas.js";
import { queueMail } from "../outbox/queue.js";
import { heldReminderAt } from "../push/reminders.js";
import { spend } from "../usage.js";

const tags = ["Alerts"];
const PAGE_SIZE = 200;

async function sendTestAlert(work, user) {
  const contacts = (await contactsOf(work, user.id)).filter(takesMail);
  if (contacts.length === 0)
    throw new Refusal(409, "noContacts", "There is no contact to send a test to.");
  await spend(work, "tests", { userId: user.id });
  for (const contact of contacts) {
    if (!isVerified(contact)) await spend(work, "unverifiedMail", contact);
    queueMail(work, {
      template: "test",
      userId: user.id,
      contactId: contact.id,
      contactName: contact.name,
    });
  }
  return { contactIds: contacts.map(({ id }) => id) };
}

async function listEvents(services, userId, { before, limit }) {
  const events = await services.db
    .selectFrom("alertEvents")
    .selectAll()
    .where("userId", "=", userId)
    .$if(before !== undefined, (query) => query.where("cursor", "<", Number(before)))
    .orderBy("cursor", "desc")
    .limit(pageSize(limit, PAGE_SIZE))
    .execute();
  const heldAt = heldReminderAt(await findUser(services, userId), services.clock.now());
  // A push waits for a device only while it holds. Judging that here spares every check-in a write.
  const wasMissed = ({ channel, status, createdAt }) =>
    channel === "push" && status === "queued" && createdAt !== heldAt;
  return events.map((event) => ({
    ...event,
    ...(wasMissed(event) && { status: "failed", failure: "noDevice" }),
    createdAt: toIso(event.createdAt),
    sentAt: toIso(event.sentAt),
  }));
}

export function alertRoutes(app, services) {
  app.get("/alerts", {
    schema: {
      tags,
      summary: "Alert events, newest first",
      querystring: object({ before: digits, limit: digits }),
      response: {
        200: listOf({
          id: text,
          kind: text,
          channel: text,
          status: text,
          attempts: integer,
          failure: maybeText,
          contactId: maybeText,
          contactName: maybeText,
          createdAt: time,
          sentAt: maybeTime,
          cursor: integer,
        }),
      },
    },
    handler: ({ token, query }) => listEvents(services, token.userId, query),
  });

  app.post("/alerts/test", {
    schema: {
      tags,
      summary: "Send the contacts a test alert",
      response: { 200: object({ contactIds: list(text) }) },
    },
    handler: ({ token }) => changeAccount(services, token.userId, sendTestAlert),
  });
}
