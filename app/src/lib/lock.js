const tails = new Map();

/** Runs `work` once all earlier work under the same name has ended. Not re-entrant. */
export function withLock(name, work) {
  const result = (tails.get(name) ?? Promise.resolve()).then(work);
  tails.set(name, Promise.allSettled([result]));
  return result;
}
