export const realClock = { now: Date.now, jumps: false };

/** Follows the real time until it is set, then stands still. Time that it skips is no outage. */
export function createSettableClock() {
  let standingAt = null;
  return {
    jumps: true,
    now: () => standingAt ?? Date.now(),
    set(at) {
      standingAt = at;
    },
  };
}
