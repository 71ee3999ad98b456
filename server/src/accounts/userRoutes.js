import { object } from "@living-alone/rules/fields";
import { userChangeSchema } from "@living-alone/rules/schemas";

import { unauthorized } from "../http/errors.js";
import { noContent } from "../http/schemas.js";
import { changeUser } from "./changeUser.js";
import { deleteAccount } from "./deleteAccount.js";
import { changeAccount, findUser } from "./users.js";
import { userFields, userView } from "./userView.js";

const tags = ["The user"];
const response = { 200: object(userFields) };

export function userRoutes(app, services) {
  app.get("/me", {
    schema: { tags, summary: "The user's settings, state and energy", response },
    async handler({ token }) {
      const user = await findUser(services, token.userId);
      if (!user) throw unauthorized();
      return userView(services, user, token);
    },
  });

  app.put("/me", {
    schema: { tags, summary: "Change settings, pause or resume", body: userChangeSchema, response },
    async handler({ token, body }) {
      const user = await changeAccount(services, token.userId, (work, before) =>
        changeUser(work, before, body),
      );
      return userView(services, user, token);
    },
  });

  app.delete("/me", {
    schema: { tags, summary: "Erase the account", response: noContent },
    async handler({ token }, reply) {
      await changeAccount(services, token.userId, deleteAccount);
      await services.database.scrub();
      return reply.code(204).send();
    },
  });
}
