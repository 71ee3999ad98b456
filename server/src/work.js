import { storeQueuedMail } from "./outbox/queue.js";

const DEADLOCK = "40P01";

/**
 * Runs `task` in one transaction. It gets `work`: the services with `db` replaced by the transaction,
 * one `now`, and two collections. Rows put in `mail` commit with the rest; the accounts put in
 * `changed` are announced to their devices afterwards.
 */
export async function transact(services, task) {
  const work = { ...services, mail: [], withdrewMail: false, changed: new Set() };
  try {
    const result = await services.db.transaction().execute(async (db) => {
      Object.assign(work, { db, now: services.clock.now() });
      const value = await task(work);
      await storeQueuedMail(work);
      return value;
    });
    if (work.mail.length > 0 || work.withdrewMail) services.signals.emit("outboxChanged");
    if (work.changed.size > 0) services.database.announce([...work.changed]);
    return result;
  } catch (error) {
    if (error.code === DEADLOCK) return transact(services, task);
    throw error;
  }
}
