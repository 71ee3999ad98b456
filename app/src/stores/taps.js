/** The send queue. A tap is `{ id, at, source, timeZone, refusal }`, with `at` on the server's clock. */
import { acceptTap, isStaleTap } from "@living-alone/rules/checkIns";
import { toIso } from "@living-alone/rules/time";
import { AppState } from "react-native";
import { create } from "zustand";

import { storeCheckIn } from "~/db/checkIns";
import { readTaps, removeRefusedTaps, removeTap, writeTap } from "~/db/taps";
import { now } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { newId } from "~/lib/random";
import { phoneTimeZone } from "~/lib/timeZone";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";
import { cacheUser, currentTimeZone, showUser, useUser } from "~/stores/user";

/** Both lists are oldest first. */
export const useTaps = create(() => ({ unsent: [], refused: [] }));

const without = (taps, id) => taps.filter((tap) => tap.id !== id);

/** What the server would record for an unsent tap if it arrived at `at`. */
export const asCheckIn = (tap, at) => ({
  id: tap.id,
  source: tap.source,
  ...acceptTap({ at: tap.at, timeZone: tap.timeZone ?? currentTimeZone() }, at),
});

export async function loadTaps({ db }) {
  const taps = await readTaps(db);
  useTaps.setState({
    unsent: taps.filter(({ refusal }) => !refusal),
    refused: taps.filter(({ refusal }) => refusal),
  });
}

export const unloadTaps = () => useTaps.setState(useTaps.getInitialState());

/** A tap that can't be saved, as on a full disk, is still sent from memory. */
export async function queueTap(source) {
  const { db } = currentAccount();
  const tap = { id: newId(), at: now(), source, timeZone: phoneTimeZone(), refusal: null };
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

async function send({ db, api }, tap) {
  const { id, at, source, timeZone } = tap;
  const before = useUser.getState().me;
  let answer;
  try {
    const body = { id, at: toIso(at), source, ...(timeZone && { timeZone }) };
    answer = await api.post("/checkins", body, { retries: 0 });
  } catch (error) {
    if (error.isRefusal) return markRefused(db, tap, error);
    throw error;
  }
  const { checkIn, message: _spoken, ...me } = answer;
  showUser(me, before);
  try {
    await db.transaction(async (tx) => {
      await removeTap(tx, id);
      await storeCheckIn(tx, checkIn);
      await cacheUser(tx);
    });
  } finally {
    useTaps.setState(({ unsent }) => ({ unsent: without(unsent, id) }));
  }
}

// The server counts a stale tap as made now, which could cancel a real emergency. So it goes only
// while someone has the app in front of them.
const maySend = (tap) => AppState.currentState === "active" || !isStaleTap(tap.at, now());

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
