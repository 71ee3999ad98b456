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

/** Turns a function of many items into a function of one. Calls that arrive together share a run. */
export function batched(runBatch) {
  const loader = new DataLoader((items) => isolatingFailures(items, runBatch), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (item) => loader.load(item);
}
