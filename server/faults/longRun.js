/** Usage: npm run faults [-- KILLS [SEED]] */
import { test } from "node:test";

import { startPostgres } from "../../scripts/postgres.js";
import { killRepeatedly } from "./scenarios.js";

const [kills = 100, seed = 1] = process.argv.slice(2).map(Number);

test(`${kills} kills on SQLite, seed ${seed}`, async (t) => {
  t.diagnostic(JSON.stringify(await killRepeatedly(t, { kills, seed })));
});

test(`${kills} kills on PostgreSQL, seed ${seed}`, async (t) => {
  const cluster = await startPostgres({ fsync: true });
  t.after(cluster.stop);
  t.diagnostic(JSON.stringify(await killRepeatedly(t, { kills, seed, postgres: cluster.url })));
});
