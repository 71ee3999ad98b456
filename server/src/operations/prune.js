import { MINUTE } from "@living-alone/rules/time";

import { startLoop } from "../lib/loop.js";

const EXPIRING = {
  signInCodes: "expiresAt",
  usage: "expiresAt",
  tokens: "expiresAt",
  links: "pruneAt",
};
const BATCH_SIZE = 1000;

/** Deletes a batch of what has expired from each table. Gives whether more may be left. */
export async function prune({ db, clock }) {
  let more = false;
  for (const [table, column] of Object.entries(EXPIRING)) {
    const isExpired = (eb) => eb(column, "<=", clock.now());
    const batch = db.selectFrom(table).select("id").where(isExpired).limit(BATCH_SIZE);
    // Tested twice, since a counter or a token can be renewed between the two.
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where("id", "in", batch)
      .where(isExpired)
      .executeTakeFirst();
    more ||= numDeletedRows >= BATCH_SIZE;
  }
  return more;
}

export function startPruning(services) {
  async function step() {
    if (await prune(services)) return 0;
    await services.database.scrub();
    return undefined;
  }
  return startLoop(step, (err) => services.log.error({ err }, "pruning failed"), 10 * MINUTE);
}
