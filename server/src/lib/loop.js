import { setImmediate as nextTurn } from "node:timers/promises";

const LONGEST_SLEEP = 1000;

/**
 * Runs `step` over and over, one run at a time. A step returns how many milliseconds to sleep, or
 * nothing for the longest sleep; `wake` cuts the sleep short. An error is reported and slept on.
 */
export function startLoop(step, onError, longestSleep = LONGEST_SLEEP) {
  let stopped = false;
  let woken = false;
  let endSleep = () => {};

  const sleep = (duration) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, duration);
      endSleep = () => resolve(clearTimeout(timer));
    });

  async function run() {
    // SQLite answers without leaving the microtask queue, so each round lets requests in first.
    for (await nextTurn(); !stopped; await nextTurn()) {
      woken = false;
      const duration = await step().catch((error) => {
        woken = false;
        onError(error);
      });
      if (stopped || woken || duration <= 0) continue;
      await sleep(Math.min(duration ?? longestSleep, longestSleep));
    }
  }
  const finished = run();

  return {
    wake() {
      woken = true;
      endSleep();
    },
    stop() {
      stopped = true;
      endSleep();
      return finished;
    },
  };
}
