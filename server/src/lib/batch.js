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

// A run that waits for a lock must not hold up the calls of other users for long.
const LONGEST_GATHERING = 25;

/**
 * Turns a function of many items into a function of one. Calls that arrive together, or while the
 * last run is still going, share a run: the busier the server, the less each call costs.
 */
export function batched(runBatch) {
  let lastRun = Promise.resolve();
  function afterLastRun(dispatch) {
    const gathered = new Promise((resolve) => {
      const timer = setTimeout(resolve, LONGEST_GATHERING);
      lastRun.then(() => resolve(clearTimeout(timer)));
    });
    gathered.then(() => setImmediate(dispatch));
  }
  const loader = new DataLoader((items) => (lastRun = isolatingFailures(items, runBatch)), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: afterLastRun,
  });
  return (item) => loader.load(item);
}
