import { boolean, list, nullable, object } from "@living-alone/rules/fields";
import { memoEnvelopeSchema } from "@living-alone/rules/schemas";
import { toIso } from "@living-alone/rules/time";

import { changeAccount } from "../accounts/users.js";
import { contactsOf } from "../contacts/contacts.js";
import { idParams, listOf, noContent, text, time } from "../http/schemas.js";
import { eraseMemo, memoVersions, readMemos, saveMemo } from "./memos.js";

const tags = ["Memos"];
const version = { id: text, contactIds: nullable(list(text)), updatedAt: time };

export function memoRoutes(app, services) {
  /** Leaves out of each list the contacts who are gone, or never were this user's. */
  async function viewsOf(userId, memos) {
    const known = (await contactsOf(services, userId)).map(({ id }) => id);
    return memos.map((memo) => ({
      ...memo,
      contactIds: memo.contactIds?.filter((id) => known.includes(id)) ?? null,
      updatedAt: toIso(memo.updatedAt),
    }));
  }

  app.get("/memos/key", {
    schema: {
      tags,
      summary: "The key to seal deliverable memos to",
      response: { 200: object({ keyId: text, publicKey: text }) },
    },
    handler: async () => services.memoKey,
  });

  app.get("/memos", {
    schema: {
      tags,
      summary: "The deliverable memos, opened, for a new phone",
      response: { 200: listOf({ ...version, title: text, body: text, unreadable: boolean }) },
    },
    handler: async ({ token: { userId } }) => viewsOf(userId, await readMemos(services, userId)),
  });

  app.get("/memos/versions", {
    schema: {
      tags,
      summary: "The deliverable memos, without their text",
      response: { 200: listOf(version) },
    },
    handler: async ({ token: { userId } }) =>
      viewsOf(userId, await memoVersions(services, [userId])),
  });

  app.put("/memos/:id", {
    schema: {
      tags,
      summary: "Store a deliverable memo",
      params: idParams,
      body: memoEnvelopeSchema,
      response: { 200: object(version) },
    },
    async handler({ token: { userId }, params, body }) {
      const { contactIds = null, replaces, ...envelope } = body;
      const memo = { userId, id: params.id, contactIds, replaces, envelope };
      const saved = await changeAccount(services, userId, (work) => saveMemo(work, memo));
      const [view] = await viewsOf(userId, [saved]);
      return view;
    },
  });

  app.delete("/memos/:id", {
    schema: {
      tags,
      summary: "Erase the server's copy, if there is one",
      params: idParams,
      response: noContent,
    },
    async handler({ token: { userId }, params }, reply) {
      await changeAccount(services, userId, (work) => eraseMemo(work, userId, params.id));
      return reply.code(204).send();
    },
  });
}
