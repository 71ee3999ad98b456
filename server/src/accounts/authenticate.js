import { Refusal, unauthorized } from "../http/errors.js";
import { createTokenFinder } from "./tokens.js";

/** Sets `request.token` to the caller's row. Only a route with `config.handsFree` takes any kind. */
export function requireToken(app, services) {
  const findToken = createTokenFinder(services);
  app.decorateRequest("token", null);
  app.addHook("onRequest", async (request) => {
    const bearer = /^\s*Bearer\s+(\S+)\s*$/i.exec(request.headers.authorization ?? "")?.[1];
    request.token = bearer && (await findToken(bearer));
    if (!request.token) throw unauthorized();
    if (request.token.kind !== "device" && !request.routeOptions.config.handsFree) {
      throw new Refusal(403, "checkInOnly", "This token can only check in.");
    }
  });
}
