/** Runs `work` once all earlier work under the same name has ended, in any tab. Not re-entrant. */
export const withLock = (name, work) => navigator.locks.request(name, () => work());
