/** The server's clock, which decides every deadline. A phone's own may be wrong by hours. */
import { fromIso, SECOND } from "@living-alone/rules/time";
import { create } from "zustand";

import { readPreference, writePreference } from "~/storage/preferences";

// An app that is suspended with an answer on its way reads it when woken, which may be hours later.
const LONGEST_TRIP = 30 * SECOND;

export const useClock = create(() => ({ offset: 0 }));

export const serverTimeAt = (phoneTime) => phoneTime + useClock.getState().offset;

export const now = () => serverTimeAt(Date.now());

export async function loadClock() {
  useClock.setState({ offset: (await readPreference("clockOffset")) ?? 0 });
}

/** `askedAt` is when the request left, by the phone's clock. */
export function setClock(serverNow, askedAt) {
  if (Math.abs(Date.now() - askedAt) > LONGEST_TRIP) return;
  const offset = fromIso(serverNow) - Date.now();
  // Less than this is the network's jitter.
  if (Math.abs(offset - useClock.getState().offset) < SECOND) return;
  useClock.setState({ offset });
  writePreference("clockOffset", offset);
}
