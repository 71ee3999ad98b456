import { once } from "node:events";
import { createServer } from "node:http";

import { SECOND } from "@living-alone/rules/time";
import { Counter, Gauge, Histogram, Registry } from "prom-client";

import { lateness } from "./lateness.js";

export function createMetrics(services) {
  const registry = new Registry();
  const define = (Metric, name, help, options) =>
    new Metric({ name: `safety_${name}`, help, registers: [registry], ...options });
  const gauge = (name, help, read) =>
    define(Gauge, name, help, {
      async collect() {
        this.set(await read());
      },
    });

  gauge(
    "lag_seconds",
    "How long the oldest due step or email has waited",
    async () => (await lateness(services)) / SECOND,
  );
  gauge("outbox_depth", "Emails not yet sent, those that wait for a retry included", async () => {
    const counted = services.db.selectFrom("outbox").select((eb) => eb.fn.countAll().as("count"));
    return (await counted.executeTakeFirst()).count;
  });
  return {
    registry,
    mailLag: define(Histogram, "mail_lag_seconds", "From due to accepted by the mail server", {
      labelNames: ["lane"],
      buckets: [0.05, 0.25, 1, 5, 15, 60, 300],
    }),
    mailFailures: define(Counter, "mail_failures_total", "Attempts to send that failed", {
      labelNames: ["lane"],
    }),
    monitorFailures: define(
      Counter,
      "monitor_failures_total",
      "Times that a user could not be advanced",
    ),
  };
}

/** Metrics get a loopback port of their own, so that no proxy in front of the API can expose them. */
export async function serveMetrics({ registry }, port) {
  const server = createServer((request, response) =>
    registry.metrics().then(
      (body) => response.writeHead(200, { "content-type": registry.contentType }).end(body),
      () => response.writeHead(503).end(),
    ),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  return server;
}
