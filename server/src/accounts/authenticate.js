import { Refusal, unauthorized } from "../http/errors.js";
import { createTokenReader } from "./tokens.js";

/** Sets `request.token` to the caller's row. Only a route with `config.handsFree` takes any kind. */
export function requireToken(app, services) {
  const { findToken, outlivedAccount } = createTokenReader(services);
  app.decorateRequest("token", null);
  app.addHook("onRequest", async (request) => {
    const bearer = /^\s*Bearer\s+(\S+)\s*$/i.exec(request.headers.authorization ?? "")?.[1];
    request.token = bearer && (await findToken(bearer));
    // Tells a device that asked for the deletion, and never got the answer, that it was done.
    if (!request.token && bearer && (await outlivedAccount(bearer))) {
      throw new Refusal(401, "accountDeleted", "This account no longer exists.");
    }
    if (!request.token) throw unauthorized();
    if (request.token.kind !== "device" && !request.routeOptions.config.handsFree) {
      throw new Refusal(403, "checkInOnly", "This token can only check in.");
    }
  });
}
