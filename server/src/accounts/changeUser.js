import { randomUUID } from "node:crypto";

import { pauseProblem } from "@living-alone/rules/schemas";
import { fromIso } from "@living-alone/rules/time";
import { changeWindow, isPaused, pause, resume } from "@living-alone/rules/timers";

import { updateRows } from "../db/rows.js";
import { invalid } from "../http/errors.js";
import { applyChanges } from "../monitor/applyChanges.js";

async function changePause(work, user, pausedUntil) {
  const { db, now } = work;
  const problem = pausedUntil === null ? null : pauseProblem(pausedUntil, now);
  if (problem) throw invalid({ pausedUntil: problem });

  if (isPaused(user, now)) {
    await db
      .updateTable("pauses")
      .set({ endedAt: pausedUntil ?? now })
      .where("userId", "=", user.id)
      .where("endedAt", "=", user.pausedUntil)
      .execute();
  } else if (pausedUntil !== null) {
    await db
      .insertInto("pauses")
      .values({ id: randomUUID(), userId: user.id, startedAt: now, endedAt: pausedUntil })
      .execute();
  }
  const change = pausedUntil === null ? resume(user, now) : pause(user, pausedUntil, now);
  const [changed] = await applyChanges(work, [change]);
  return changed;
}

/** Applies the body of `PUT /me`, and gives the user as they now are. */
export async function changeUser(work, before, { windowHours, pausedUntil, ...details }) {
  let user = { ...before, ...details };
  if (Object.keys(details).length > 0) await updateRows(work.db, "users", [user.id], details);
  // The pause comes first, so that a shorter window saved with it alerts nobody.
  if (pausedUntil !== undefined) user = await changePause(work, user, fromIso(pausedUntil));
  if (windowHours !== undefined && windowHours !== user.windowHours) {
    [user] = await applyChanges(work, [changeWindow(user, windowHours, work.now)]);
  }
  return user;
}
