import { boolean, object } from "@living-alone/rules/fields";
import { MINUTE, toIso } from "@living-alone/rules/time";

import { Refusal } from "../http/errors.js";
import { text, time } from "../http/schemas.js";
import { lateness } from "./lateness.js";

const open = { tags: ["The service"], security: [] };

export function serviceRoutes(app, services) {
  app.get("/service", {
    schema: {
      ...open,
      summary: "The server's mode and clock",
      response: { 200: object({ trialMode: boolean, now: time }) },
    },
    handler: async () => ({
      trialMode: services.settings.trialMode,
      now: toIso(services.clock.now()),
    }),
  });

  app.get("/healthz", {
    schema: {
      ...open,
      summary: "503 when alerts can't go out on time",
      response: { 200: object({ status: text }) },
    },
    async handler() {
      const late = await lateness(services).catch(() => {
        throw new Refusal(503, "unavailable", "The database does not answer.");
      });
      if (late > MINUTE) throw new Refusal(503, "unavailable", "Due work is over a minute late.");
      return { status: "ok" };
    },
  });

  app.get("/openapi.json", async () => app.swagger());
}
