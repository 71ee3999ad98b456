import { earliestDeadline } from "../monitor/monitor.js";
import { earliestMail } from "../outbox/outbox.js";

/** When the earliest step or email is due, or Infinity. */
export async function nextWorkAt(services) {
  // Deadlines first: a step taken between the two reads then shows up as mail.
  const deadline = (await earliestDeadline(services)) ?? Infinity;
  return Math.min(deadline, await earliestMail(services));
}

/** How long the oldest due step or email has waited, in milliseconds, or null when nothing is due. */
export async function lateness(services) {
  const dueAt = await nextWorkAt(services);
  const late = services.clock.now() - dueAt;
  return late >= 0 ? late : null;
}
