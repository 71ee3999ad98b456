const SLICE_MS = 20;

/** Maps `items` one by one, pausing now and then so that taps are answered meanwhile. */
export async function inSlices(items, work) {
  const results = [];
  let since = Date.now();
  for (const item of items) {
    results.push(await work(item));
    if (Date.now() - since < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    since = Date.now();
  }
  return results;
}
