/** The send queue. A tap is `{ id, at, source, timeZone, refusal }`, with `at` on the server's clock. */
import { acceptTap, isStaleTap } from "@living-alone/rules/checkIns";
import { toIso } from "@living-alone/rules/time";
import { create } from "zustand";

import { storeCheckIns } from "~/db/checkIns";
import { readTaps, removeRefusedTaps, removeTap, writeTap } from "~/db/taps";
import { now } from "~/lib/clock";
import { isOnScreen } from "~/lib/foreground";
import { logUnexpected } from "~/lib/logger";
import { newId } from "~/lib/random";
import { phoneTimeZone } from "~/lib/timeZone";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";
import { askForUser, cacheUser, currentTimeZone, showUser } from "~/stores/user";

/** Both lists are oldest first. */
export const useTaps = create(() => ({ unsent: [], refused: [] }));

const without = (taps, id) => taps.filter((tap) => tap.id !== id);

/** What the server would record for unsent taps if they arrived at `arrival`. */
export const asCheckIns = (taps, arrival) =>
  taps.map(({ id, source, at, timeZone }) => ({
    id,
    source,
    ...acceptTap({ at, timeZone: timeZone ?? currentTimeZone() }, Math.max(arrival, at)),
  }));

export async function loadTaps({ db }) {
  const taps = await readTaps(db);
  useTaps.setState({
    unsent: taps.filter(({ refusal }) => !refusal),
    refused: taps.filter(({ refusal }) => refusal),
  });
}

export const unloadTaps = () => useTaps.setState(useTaps.getInitialState());

/** A tap that can't be saved, as on a full disk, is still sent from memory. */
export async function queueTap(source, at = now()) {
  const { db } = currentAccount();
  const tap = { id: newId(), at, source, timeZone: phoneTimeZone(), refusal: null };
  let saved = true;
  try {
    await writeTap(db, tap);
  } catch (error) {
    if (error.code === "accountClosed") throw error;
    logUnexpected(error, "saving a tap");
    saved = false;
  }
  useTaps.setState(({ unsent }) => ({ unsent: [...without(unsent, tap.id), tap] }));
  return { tap, saved };
}

async function markRefused(db, tap, { code, problems }) {
  const refused = { ...tap, refusal: { code, problems } };
  useTaps.setState((taps) => ({
    unsent: without(taps.unsent, tap.id),
    refused: [...taps.refused, refused],
  }));
  await writeTap(db, refused);
}

async function send(account, tap) {
  const { db } = account;
  const { id, at, source, timeZone } = tap;
  let answer;
  try {
    const body = { id, at: toIso(at), source, ...(timeZone && { timeZone }) };
    answer = await askForUser(account, (api) => api.post("/checkins", body, { retries: 0 }));
  } catch (error) {
    if (error.isRefusal) return markRefused(db, tap, error);
    throw error;
  }
  showUser(answer);
  try {
    await db.transaction(async (tx) => {
      await removeTap(tx, id);
      await storeCheckIns(tx, [answer.checkIn]);
      await cacheUser(tx);
    });
  } finally {
    useTaps.setState(({ unsent }) => ({ unsent: without(unsent, id) }));
  }
}

// The server counts a stale tap as made now, which could cancel a real emergency. So it goes only
// while someone has the app in front of them.
const maySend = (tap) => isOnScreen() || !isStaleTap(tap.at, now());

// Newest first, as that is the one that stops the timers.
const nextToSend = () => useTaps.getState().unsent.filter(maySend).pop();

export const sendTaps = syncTask("taps", async (account) => {
  for (let tap = nextToSend(); tap; tap = nextToSend()) await send(account, tap);
});

/** Whether a tap is waiting for the app to be opened, so that a fresh one should be asked for. */
export const hasHeldTap = () => !useTaps.getState().unsent.every(maySend);

export async function dismissRefusedTaps() {
  await removeRefusedTaps(currentAccount().db);
  useTaps.setState({ refused: [] });
}
