import { randomUUID } from "node:crypto";

import { object, oneOf } from "@living-alone/rules/fields";
import { toIso } from "@living-alone/rules/time";

import { updateRows } from "../db/rows.js";
import { notFound, Refusal } from "../http/errors.js";
import { idParams, listOf, maybeTime, noContent, text, time } from "../http/schemas.js";
import { randomToken } from "../keys.js";
import { findHandsFreeToken } from "./tokens.js";
import { changeAccount } from "./users.js";

const tags = ["Voice and NFC"];
const MAX_TOKENS = 20;

const handsFreeTokens = ({ db }, userId) =>
  db
    .selectFrom("tokens")
    .selectAll()
    .where("userId", "=", userId)
    .where("kind", "!=", "device")
    .orderBy("createdAt")
    .execute();

async function issueToken(work, userId, source) {
  const { db, keys, now } = work;
  if ((await handsFreeTokens(work, userId)).length >= MAX_TOKENS) {
    throw new Refusal(
      409,
      "tooManyTokens",
      `An account can have at most ${MAX_TOKENS} shortcuts and tags.`,
    );
  }
  const [id, token] = [randomUUID(), randomToken()];
  await db
    .insertInto("tokens")
    .values({ id, userId, kind: source, hash: keys.hash(token), createdAt: now })
    .execute();
  return { id, source, token, url: work.urlOf(source === "nfc" ? `/tag/${token}` : "/checkins") };
}

export function handsFreeRoutes(app, services) {
  app.post("/tokens", {
    schema: {
      tags,
      summary: "Make a token that can only check in",
      body: object({ source: oneOf(["shortcut", "nfc"]) }, ["source"]),
      response: { 201: object({ id: text, source: text, token: text, url: text }) },
    },
    handler({ token, body }, reply) {
      reply.code(201);
      return changeAccount(services, token.userId, (work, user) =>
        issueToken(work, user.id, body.source),
      );
    },
  });

  app.get("/tokens", {
    schema: {
      tags,
      summary: "List the check-in tokens",
      response: { 200: listOf({ id: text, source: text, createdAt: time, lastUsedAt: maybeTime }) },
    },
    handler: async ({ token }) =>
      (await handsFreeTokens(services, token.userId)).map(
        ({ id, kind, createdAt, lastUsedAt }) => ({
          id,
          source: kind,
          createdAt: toIso(createdAt),
          lastUsedAt: toIso(lastUsedAt),
        }),
      ),
  });

  app.post("/tokens/touch", {
    schema: {
      tags,
      summary: "Say whether a touched tag is this user's, and note its use. Checks nobody in",
      body: object({ token: text }, ["token"]),
      response: { 200: object({ id: text }) },
    },
    async handler({ token, body }) {
      const tag = await findHandsFreeToken(services, body.token);
      if (tag?.kind !== "nfc" || tag.userId !== token.userId) throw notFound();
      await updateRows(services.db, "tokens", [tag.id], { lastUsedAt: services.clock.now() });
      return { id: tag.id };
    },
  });

  app.delete("/tokens/:id", {
    schema: { tags, summary: "Revoke a check-in token", params: idParams, response: noContent },
    async handler({ token, params }, reply) {
      await changeAccount(services, token.userId, async (work, user) => {
        if (!(await handsFreeTokens(work, user.id)).some(({ id }) => id === params.id))
          throw notFound();
        await work.db.deleteFrom("tokens").where("id", "=", params.id).execute();
      });
      return reply.code(204).send();
    },
  });
}
