import { SECOND } from "@living-alone/rules/time";
import { advance } from "@living-alone/rules/timers";

import { updateRows } from "../db/rows.js";
import { startLoop } from "../lib/loop.js";
import { transact } from "../work.js";
import { applyChanges } from "./applyChanges.js";

// Small enough that the first emails leave, and requests are served, while a burst is worked through.
const BATCH_SIZE = 100;
// Short, since a passing fault of the database can look like a bad row.
const RETRY_BAD_ROW_AFTER = 10 * SECOND;
const WAIT_FOR_LOCKED_ROWS = 20;

const dueUsers = ({ db }, now) =>
  db.selectFrom("users").selectAll().where("dueAt", "<=", now).orderBy("dueAt").limit(BATCH_SIZE);

export async function earliestDeadline({ db }) {
  const { dueAt } = await db
    .selectFrom("users")
    .select((eb) => eb.fn.min("dueAt").as("dueAt"))
    .executeTakeFirst();
  return dueAt;
}

/** Advances the due users that no other server holds, or just `onlyId`. Gives how many. */
const advanceDue = (services, onlyId) =>
  transact(services, async (work) => {
    const users = await dueUsers(work, work.now)
      .$if(Boolean(onlyId), (query) => query.where("id", "=", onlyId))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const options = { lateMeansOutage: !services.clock.jumps };
    await applyChanges(
      work,
      users.map((user) => advance(user, work.now, options)),
    );
    return users.length;
  });

/** After a batch has failed: a user who fails alone too is put off, so that the rest go on. */
async function advanceOneByOne(services) {
  const { db, clock, log, metrics } = services;
  const users = await dueUsers(services, clock.now()).execute();
  for (const { id } of users) {
    await advanceDue(services, id).catch((err) => {
      log.error({ err, userId: id }, "could not advance a user");
      metrics.monitorFailures.inc();
      return updateRows(db, "users", [id], { dueAt: clock.now() + RETRY_BAD_ROW_AFTER });
    });
  }
  return users.length;
}

export function startMonitor(services) {
  async function step() {
    const dueAt = await earliestDeadline(services);
    if (dueAt === null) return undefined;
    const wait = dueAt - services.clock.now();
    if (wait > 0) return wait;
    const advanced = await advanceDue(services).catch(() => advanceOneByOne(services));
    return advanced > 0 ? 0 : WAIT_FOR_LOCKED_ROWS;
  }
  return startLoop(step, (err) => services.log.error({ err }, "the monitor failed"));
}
