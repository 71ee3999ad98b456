import { boolean, list, object } from "@living-alone/rules/fields";
import { isVerified } from "@living-alone/rules/recipients";
import { contactChangeSchema, newContactSchema } from "@living-alone/rules/schemas";
import { toIso } from "@living-alone/rules/time";

import { changeAccount } from "../accounts/users.js";
import { idParams, maybeText, noContent, text, time } from "../http/schemas.js";
import {
  addContact,
  changeContact,
  contactsOf,
  inviteAgain,
  ownContact,
  removeContact,
} from "./contacts.js";

const tags = ["Contacts"];

const contact = object({
  id: text,
  name: text,
  email: text,
  relation: maybeText,
  locale: text,
  shareMedical: boolean,
  verified: boolean,
  status: text,
  mailFailing: boolean,
  invitedAt: time,
});

const contactView = (row) => ({
  ...row,
  verified: isVerified(row),
  invitedAt: toIso(row.invitedAt),
});

export function contactRoutes(app, services) {
  const withContact = ({ token, params, body }, task) =>
    changeAccount(services, token.userId, async (work, user) =>
      task(work, await ownContact(work, user.id, params.id), body),
    );

  app.get("/contacts", {
    schema: { tags, summary: "List the contacts", response: { 200: list(contact) } },
    handler: async ({ token }) => (await contactsOf(services, token.userId)).map(contactView),
  });

  app.post("/contacts", {
    schema: {
      tags,
      summary: "Add and invite a contact",
      body: newContactSchema,
      response: { 201: contact },
    },
    async handler({ token, body }, reply) {
      const added = await changeAccount(services, token.userId, (work, user) =>
        addContact(work, user, body),
      );
      return reply.code(201).send(contactView(added));
    },
  });

  app.put("/contacts/:id", {
    schema: {
      tags,
      summary: "Change a contact",
      params: idParams,
      body: contactChangeSchema,
      response: { 200: contact },
    },
    handler: async (request) => contactView(await withContact(request, changeContact)),
  });

  app.post("/contacts/:id/invite", {
    schema: {
      tags,
      summary: "Send the invitation again",
      params: idParams,
      response: { 200: contact },
    },
    handler: async (request) => contactView(await withContact(request, inviteAgain)),
  });

  app.delete("/contacts/:id", {
    schema: { tags, summary: "Remove a contact", params: idParams, response: noContent },
    async handler(request, reply) {
      await withContact(request, removeContact);
      return reply.code(204).send();
    },
  });
}
