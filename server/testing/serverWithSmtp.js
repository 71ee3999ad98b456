import { HOUR } from "@living-alone/rules/time";

import { nextWorkAt } from "../src/operations/lateness.js";
import { createSmtpMailer } from "../src/outbox/smtpMailer.js";
import { startSmtpSink } from "./smtpSink.js";
import { startTestServer } from "./testServer.js";

/** `startTestServer`, with its mail going over real SMTP to `sink`. Its list has what was accepted. */
export async function startServerWithSmtp(t, options) {
  const sink = await startSmtpSink();
  t.after(sink.stop);
  const smtp = createSmtpMailer({
    smtpUrl: new URL(sink.url),
    mailFrom: "独居守护, Safety <alerts@example.org>",
  });
  const server = await startTestServer(t, {
    ...options,
    mailer: (list) => ({ ...smtp, send: (email) => smtp.send(email).then(() => list.send(email)) }),
  });
  return {
    ...server,
    sink,
    /** The kinds of what the sink has for an address, but for invitations. Does not wait. */
    arrived: (address) =>
      sink.messages
        .filter(({ to, kind }) => to === address && kind !== "invite")
        .map(({ kind }) => kind),
    /** Moves the clock without waiting for the work, for when some of it hangs. */
    skipHours: (hours) => server.clock.set(server.clock.now() + hours * HOUR),
    /** Moves the clock on, and stops at each moment at which work is due. */
    async liveHours(hours) {
      const end = server.clock.now() + Math.round(hours * HOUR);
      await server.mail();
      while (server.clock.now() < end) {
        await server.services.sandbox.jumpTo(Math.min(end, await nextWorkAt(server.services)));
      }
    },
  };
}
