import { randomUUID } from "node:crypto";

import { cycleStart, NEW_WATCH, nextDueAt } from "@living-alone/rules/timers";

import { closeAlerts } from "../alerts/close.js";
import { raiseAlerts } from "../alerts/raise.js";
import { insertRows, saveRows } from "../db/rows.js";
import { queueMail } from "../outbox/queue.js";

export const CHANGING_COLUMNS = [
  ...Object.keys(NEW_WATCH),
  "dueAt",
  "alertId",
  "checkInCount",
  "progress",
];

export const rowOfWatch = (watch) => ({ ...watch, dueAt: nextDueAt(watch) });

const pushEvent = (user) => ({
  id: randomUUID(),
  userId: user.id,
  kind: "reminder",
  channel: "push",
  status: "queued",
  createdAt: user.remindedAt,
});

/**
 * Carries out what the timers decided for locked users. Each change is `{ watch, steps }`, where the
 * watch is the user's whole row. Gives the rows as saved. On PostgreSQL, a tap with no steps goes
 * round it: see `recordPlainTaps`.
 */
export async function applyChanges(work, changes) {
  const users = changes.map(({ watch }) => rowOfWatch(watch));
  const owed = changes.flatMap(({ steps }, index) =>
    steps.map((step) => ({ ...step, user: users[index] })),
  );
  const stepsOf = (...kinds) => owed.filter(({ kind }) => kinds.includes(kind));

  await closeAlerts(work, stepsOf("resolved"));
  await raiseAlerts(work, stepsOf("warning", "emergency", "repeat"));
  await insertRows(
    work.db,
    "alertEvents",
    stepsOf("reminder").map(({ user }) => pushEvent(user)),
  );
  for (const { user } of stepsOf("nudge")) {
    queueMail(work, { template: "nudge", userId: user.id, data: { cycleStart: cycleStart(user) } });
  }

  await saveRows(work.db, "users", users, CHANGING_COLUMNS);
  for (const { id } of users) work.changed.add(id);
  return users;
}
