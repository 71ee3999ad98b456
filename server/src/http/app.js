import swagger from "@fastify/swagger";
import { check } from "@living-alone/rules/validation";
import Fastify from "fastify";

import { requireToken } from "../accounts/authenticate.js";
import { handsFreeRoutes } from "../accounts/handsFreeRoutes.js";
import { sessionRoutes, signInRoutes } from "../accounts/signInRoutes.js";
import { userRoutes } from "../accounts/userRoutes.js";
import { alertRoutes } from "../alerts/routes.js";
import { checkInRoutes } from "../checkins/routes.js";
import { contactRoutes } from "../contacts/routes.js";
import { medicalRoutes } from "../medical/routes.js";
import { memoRoutes } from "../memos/routes.js";
import { serviceRoutes } from "../operations/routes.js";
import { pageRoutes } from "../pages/routes.js";
import { pushRoutes, socketRoute } from "../push/routes.js";
import { refuseOutsiders } from "../trial/localOnly.js";
import { sandboxRoutes } from "../trial/sandboxRoutes.js";
import { invalid, notFound, refusalFor, sendRefusal } from "./errors.js";
import { appLinkRoutes, webBuildRoutes } from "./webRoutes.js";

const SIGNED_IN_ROUTES = [
  sessionRoutes,
  userRoutes,
  handsFreeRoutes,
  checkInRoutes,
  contactRoutes,
  alertRoutes,
  medicalRoutes,
  memoRoutes,
  pushRoutes,
];

const OPENAPI = {
  info: { title: "Living Alone Safety", version: "1.0.0" },
  components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
  security: [{ bearer: [] }],
};

const validatorFor =
  ({ schema }) =>
  (input) => {
    const { value, problems } = check(schema, input);
    return problems ? { error: invalid(problems) } : { value };
  };

// Many clients label every request as JSON, even one with no body.
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
}

async function api(app, services) {
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
    done();
  });
  serviceRoutes(app, services);
  signInRoutes(app, services);
  if (services.sandbox) sandboxRoutes(app, services);
  await app.register(async (signedIn) => {
    requireToken(signedIn, services);
    for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(signedIn, services);
  });
}

export async function createApp(services) {
  const { settings, log } = services;
  const answerError = (error, request, reply) =>
    sendRefusal(reply, refusalFor(error, request, log));
  // Fastify's own log would hold addresses with link tokens in them, so it stays off.
  const app = Fastify({
    trustProxy: settings.trustProxy,
    requestTimeout: 30_000,
    // A link that was pasted with the words after it must still reach its page.
    routerOptions: { maxParamLength: 4000 },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorFor);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => sendRefusal(reply, notFound()));
  acceptEmptyJson(app);
  if (settings.trialMode) app.addHook("onRequest", refuseOutsiders);

  await app.register(swagger, { openapi: OPENAPI, hideUntagged: true });
  await socketRoute(app, services);
  for (const scope of [api, pageRoutes, appLinkRoutes, webBuildRoutes]) {
    await app.register((child) => scope(child, services));
  }
  return app;
}
