import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";

import { refusalFor } from "../http/errors.js";
import { inboxRoutes } from "../trial/inboxRoutes.js";
import { alert } from "./alert.js";
import { ownCheckIn, tagRoutes } from "./checkIn.js";
import { invitation } from "./invitation.js";
import { linkPage } from "./linkPage.js";
import { sendPage } from "./sendPage.js";
import { errorPage } from "./views/index.js";

const PAGE_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'unsafe-inline'"],
  imgSrc: ["data:"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function pageRoutes(app, services) {
  await app.register(formBody);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
  });
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store").header("x-robots-tag", "noindex, nofollow");
  });
  app.setErrorHandler((error, request, reply) => {
    const { status } = refusalFor(error, request, services.log);
    return sendPage(services, reply, { status, view: errorPage });
  });

  for (const page of [invitation, alert, ownCheckIn]) linkPage(app, services, page);
  tagRoutes(app, services);
  if (services.settings.trialMode) inboxRoutes(app, services);
}
