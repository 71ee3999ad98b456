import { cycleStart, restartTimers } from "@living-alone/rules/timers";

import { forgetFact, readFact, recordFact } from "../db/facts.js";
import { applyChanges } from "../monitor/applyChanges.js";
import { queueMail } from "../outbox/queue.js";
import { transact } from "../work.js";

const BATCH_SIZE = 500;

/** Says that this database lacks whatever happened after it was copied. */
export const markAsRestored = (db) => recordFact(db, "restored", "yes");

async function restartBatch(work, afterId) {
  const users = await work.db
    .selectFrom("users")
    .selectAll()
    .where("id", ">", afterId)
    .orderBy("id")
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .execute();
  const monitored = users.filter((user) => cycleStart(user) !== null);
  const saved = await applyChanges(
    work,
    monitored.map((user) => restartTimers(user, work.now)),
  );
  for (const { id } of saved.filter(({ state }) => state === "safe")) {
    queueMail(work, { template: "timersRestarted", userId: id });
  }
  return users.at(-1)?.id;
}

/** The check-ins that a restored database lost must not be taken for silence. Runs before the monitor. */
export async function recoverFromRestore(services) {
  if (!(await readFact(services.db, "restored"))) return;
  services.log.warn("the database was restored from a backup: restarting the timers");
  let afterId = "";
  while (afterId !== undefined) {
    const from = afterId;
    afterId = await transact(services, (work) => restartBatch(work, from));
  }
  await forgetFact(services.db, "restored");
}
