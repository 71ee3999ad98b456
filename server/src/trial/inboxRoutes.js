import { SECOND } from "@living-alone/rules/time";
import { check } from "@living-alone/rules/validation";

import { digits } from "../http/schemas.js";
import { sendPage } from "../pages/sendPage.js";
import { inboxMessagePage, inboxPage, notFoundPage } from "../pages/views/index.js";

export function inboxRoutes(app, services) {
  const { mailer, sandbox, clock } = services;

  app.get("/inbox", async (request, reply) => {
    await sandbox?.whenIdle();
    const model = { messages: [...mailer.messages].reverse(), sandbox: Boolean(sandbox) };
    return sendPage(services, reply, { view: inboxPage, model });
  });

  app.get("/inbox/:id", (request, reply) => {
    const message = mailer.messages.find(({ id }) => id === request.params.id);
    const page = message
      ? { view: inboxMessagePage, model: { message } }
      : { status: 404, view: notFoundPage };
    return sendPage(services, reply, page);
  });

  if (!sandbox) return;
  app.post("/inbox", async ({ body, url }, reply) => {
    const { value: seconds } = check(digits, body?.advanceSeconds);
    if (body?.action === "next") await sandbox.jumpTo(await sandbox.nextStepAt());
    else if (seconds) await sandbox.jumpTo(clock.now() + seconds * SECOND);
    return reply.redirect(url, 303);
  });
}
