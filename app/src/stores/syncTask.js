import { MINUTE, SECOND } from "@living-alone/rules/time";

import { logUnexpected } from "~/lib/logger";
import { useSession } from "~/stores/session";

const retryDelay = (failures) => Math.min(2 ** failures * SECOND, MINUTE);

function runnerFor(account, name, work) {
  let running = Promise.resolve();
  let waiting = null;
  let failures = 0;
  let retry;
  account.signal.addEventListener("abort", () => clearTimeout(retry));

  async function attempt() {
    waiting = null;
    clearTimeout(retry);
    if (account.signal.aborted) return false;
    try {
      await work(account);
      failures = 0;
      return true;
    } catch (error) {
      if (failures === 0) logUnexpected(error, name);
      failures += 1;
      if (!error.isRefusal && !account.signal.aborted) {
        retry = setTimeout(run, retryDelay(failures));
      }
      return false;
    }
  }

  function run() {
    waiting ??= running = running.then(attempt);
    return waiting;
  }
  return run;
}

/**
 * Turns `work(account)` into a function that is safe to call at any time. Runs never overlap, calls
 * made during a run share one more, and a run that throws is retried with backoff unless the server
 * refused. It resolves with whether the run succeeded, and never rejects.
 */
export function syncTask(name, work) {
  const runners = new WeakMap();
  return async () => {
    const { account } = useSession.getState();
    if (!account) return false;
    if (!runners.has(account)) runners.set(account, runnerFor(account, name, work));
    return runners.get(account)();
  };
}
