/** The server's clock, which decides every deadline. A phone's own may be wrong by hours. */
import { fromIso, SECOND } from "@living-alone/rules/time";
import { create } from "zustand";

import { readPreference, writePreference } from "~/storage/preferences";

export const useClock = create(() => ({ offset: 0 }));

export const now = () => Date.now() + useClock.getState().offset;

export async function loadClock() {
  useClock.setState({ offset: (await readPreference("clockOffset")) ?? 0 });
}

export function setClock(serverNow) {
  const offset = fromIso(serverNow) - Date.now();
  // Less than this is the network's jitter.
  if (Math.abs(offset - useClock.getState().offset) < SECOND) return;
  useClock.setState({ offset });
  writePreference("clockOffset", offset);
}
