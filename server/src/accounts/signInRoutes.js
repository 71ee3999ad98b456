import { boolean, object } from "@living-alone/rules/fields";
import { codeAnswerSchema, codeRequestSchema } from "@living-alone/rules/schemas";

import { refuseField } from "../http/errors.js";
import { noContent, text } from "../http/schemas.js";
import { transact } from "../work.js";
import { redeemCode, sendCode } from "./signIn.js";
import { renewSession } from "./tokens.js";
import { changeAccount } from "./users.js";

const tags = ["Signing in"];
const withToken = { 200: object({ token: text }) };

export function signInRoutes(app, services) {
  app.post("/auth/code", {
    schema: {
      tags,
      summary: "Email a sign-in code",
      security: [],
      body: codeRequestSchema,
      response: { 200: object({ sent: boolean }) },
    },
    async handler({ body, ip }) {
      await transact(services, (work) => sendCode(work, { ...body, network: ip }));
      return { sent: true };
    },
  });

  app.post("/auth/verify", {
    schema: {
      tags,
      summary: "Trade a code for a token",
      security: [],
      body: codeAnswerSchema,
      response: withToken,
    },
    async handler({ body }) {
      const token = await transact(services, (work) => redeemCode(work, body));
      if (!token) throw refuseField(400, "code", "wrongCode");
      return { token };
    },
  });
}

export function sessionRoutes(app, services) {
  app.post("/auth/refresh", {
    schema: { tags, summary: "Renew this device's token", response: withToken },
    handler: async ({ token }) => ({ token: await renewSession(services, token) }),
  });

  const signOut =
    (comparison) =>
    async ({ token }, reply) => {
      await changeAccount(services, token.userId, ({ db }) =>
        db
          .deleteFrom("tokens")
          .where("userId", "=", token.userId)
          .where("kind", "=", "device")
          .where("id", comparison, token.id)
          .execute(),
      );
      return reply.code(204).send();
    };

  app.delete("/auth/session", {
    schema: { tags, summary: "Sign this device out", response: noContent },
    handler: signOut("="),
  });

  app.delete("/auth/other-sessions", {
    schema: { tags, summary: "Sign the other devices out", response: noContent },
    handler: signOut("!="),
  });
}
