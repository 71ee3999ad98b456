import { setTimeout as sleep } from "node:timers/promises";

import { deadlines } from "@living-alone/rules/timers";

import { lateness } from "../operations/lateness.js";

/** What the sandbox and the tests can do to a server whose clock is settable. */
export function createSandbox(services, wakeWorkers) {
  const { db, clock } = services;

  async function whenIdle() {
    if ((await lateness(services)) === null) return;
    wakeWorkers();
    do await sleep(5);
    while ((await lateness(services)) !== null);
  }

  async function jumpTo(at) {
    await whenIdle();
    // Limits counted in what is now the future would never lift.
    if (at < clock.now()) await db.deleteFrom("usage").execute();
    clock.set(at);
    await whenIdle();
  }

  /** The next time at which some user's state changes. */
  async function nextStepAt() {
    const users = await db.selectFrom("users").selectAll().where("dueAt", "is not", null).execute();
    const times = users.map((user) => {
      const due = deadlines(user);
      return { safe: due?.reminder, reminded: due?.warning }[user.state] ?? user.dueAt;
    });
    return times.length > 0 ? Math.min(...times) : clock.now();
  }

  return { whenIdle, jumpTo, nextStepAt };
}
