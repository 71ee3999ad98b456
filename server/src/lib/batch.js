import { setTimeout as sleep } from "node:timers/promises";

import DataLoader from "dataloader";

/**
 * Runs `runBatch` on all the items, and if that fails, on each alone, so that one bad item fails
 * only itself. Gives one result or Error for each item.
 */
export async function isolatingFailures(items, runBatch) {
  try {
    return await runBatch(items);
  } catch (error) {
    if (items.length === 1) return [error];
    const alone = await Promise.all(items.map((item) => isolatingFailures([item], runBatch)));
    return alone.flat();
  }
}

// With a few runs going, this process and the database work side by side. More only make each smaller.
const RUNS_AT_ONCE = 2;
// Runs that wait for a lock must not hold up the calls of other users for long.
const LONGEST_GATHERING = 25;

/**
 * Turns a function of many items into a function of one. Calls that arrive together, or while other
 * runs are still going, share a run: the busier the server, the less each call costs.
 */
export function batched(runBatch) {
  const running = new Set();
  function run(items) {
    const results = isolatingFailures(items, runBatch).finally(() => running.delete(results));
    running.add(results);
    return results;
  }
  async function whenThereIsRoom(dispatch) {
    if (running.size >= RUNS_AT_ONCE) await Promise.race([...running, sleep(LONGEST_GATHERING)]);
    setImmediate(dispatch);
  }
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: whenThereIsRoom,
  });
  return (item) => loader.load(item);
}
