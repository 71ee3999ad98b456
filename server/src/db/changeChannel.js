import { setTimeout as sleep } from "node:timers/promises";

import { chunks } from "../lib/collections.js";
import { startLoop } from "../lib/loop.js";

const CHANNEL = "account_changed";
// A notification holds under 8,000 bytes.
const IDS_PER_NOTIFICATION = 200;
const GATHER_MS = 20;

/**
 * Tells every server which accounts changed, through LISTEN and NOTIFY. It is sent after the commit
 * and not inside it, because PostgreSQL lets only one notifying transaction commit at a time.
 */
export function createChangeChannel({ pool, connect, onError }) {
  const unannounced = new Set();
  let listener = null;
  let listening = null;

  const announcing = startLoop(async () => {
    if (unannounced.size === 0) return;
    await sleep(GATHER_MS);
    const userIds = [...unannounced];
    unannounced.clear();
    for (const ids of chunks(userIds, IDS_PER_NOTIFICATION)) {
      await pool.query("select pg_notify($1, $2)", [CHANNEL, ids.join()]);
    }
  }, onError);

  async function ensureListener({ onChange, onGap }) {
    if (listener) return;
    const client = connect();
    client.on("error", onError);
    client.on("notification", ({ payload }) => onChange(payload.split(",")));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    listener = client.on("end", () => (listener = null));
    onGap();
  }

  return {
    announce(userIds) {
      for (const id of userIds) unannounced.add(id);
      announcing.wake();
    },
    /** `onGap` runs after each connection, since changes may have gone unheard before it. */
    listen(handlers) {
      listening = startLoop(() => ensureListener(handlers), onError);
    },
    async close() {
      await Promise.all([announcing.stop(), listening?.stop()]);
      await listener?.end();
    },
  };
}
