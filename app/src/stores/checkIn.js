import { fromIso, MINUTE, SECOND } from "@living-alone/rules/time";

import { serverTimeAt } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { openAccount } from "~/stores/account";
import { useSession } from "~/stores/session";
import { dismissRefusedTaps, queueTap, sendTaps, useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

const CLOCK_TOLERANCE = 2 * MINUTE;

function outcomeOf({ tap, saved }, account) {
  if (account.signal.aborted) return "signedOut";
  const { unsent, refused } = useTaps.getState();
  if (refused.some(({ id }) => id === tap.id)) return "refused";
  if (!unsent.some(({ id }) => id === tap.id)) return "sent";
  return saved ? "queued" : "unavailable";
}

/** Settles as soon as this tap has left the queue, without waiting for older ones behind it. */
async function tapAndSend({ source, tappedAt, timeout }) {
  const { account } = useSession.getState();
  const queued = await queueTap(source, serverTimeAt(tappedAt));
  const isWaiting = ({ unsent }) => unsent.some(({ id }) => id === queued.tap.id);
  let timer;
  let unsubscribe;
  await new Promise((resolve) => {
    timer = setTimeout(resolve, timeout);
    unsubscribe = useTaps.subscribe((taps) => isWaiting(taps) || resolve());
    sendTaps().then(resolve);
  });
  clearTimeout(timer);
  unsubscribe();
  return outcomeOf(queued, account);
}

// The phone's clock was set back since we last heard the server's, so the tap was dated too early.
const wasBackdated = ({ tappedAt }) =>
  serverTimeAt(tappedAt) - fromIso(useUser.getState().me.lastCheckInAt) > CLOCK_TOLERANCE;

/**
 * Checks in, with or without a screen: saves the tap, then waits up to `timeout` for the server.
 * Never rejects. Resolves with "sent"; "queued" (saved, and sent later by itself); "refused";
 * "signedOut"; or "unavailable" (neither saved nor sent).
 *
 * The app can be suspended for hours at any step, so all goes by the time of the tap.
 * Going by the time of waking would check in someone who may be past doing it.
 */
export async function checkIn(source, { timeout = 8 * SECOND } = {}) {
  const press = { source, tappedAt: Date.now(), timeout };
  try {
    const status = await openAccount();
    if (status !== "open") return status === "signedOut" ? status : "unavailable";
    const outcome = await tapAndSend(press);
    if (outcome !== "sent") return outcome;
    if (useTaps.getState().refused.length > 0) await dismissRefusedTaps();
    return wasBackdated(press) ? await tapAndSend(press) : outcome;
  } catch (error) {
    logUnexpected(error, "checking in");
    return "unavailable";
  }
}
