import { earliestDeadline } from "../monitor/monitor.js";
import { earliestMail } from "../outbox/outbox.js";

/** How long the oldest due step or email has waited, in milliseconds, or null when nothing is due. */
export async function lateness(services) {
  // Deadlines first: a step taken between the two reads then shows up as mail.
  const deadline = (await earliestDeadline(services)) ?? Infinity;
  const late = services.clock.now() - Math.min(deadline, await earliestMail(services));
  return late >= 0 ? late : null;
}
