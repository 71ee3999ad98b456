import { fromIso, toIso } from "@living-alone/rules/time";
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { setClock } from "~/lib/clock";
import { phoneTimeZone } from "~/lib/timeZone";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";

/** `me` is the server's last answer to `GET /me`, and null until this device has had one. */
export const useUser = create(() => ({ me: null, unreachable: false }));

const held = () => useUser.getState().me;

export const currentTimeZone = () => phoneTimeZone() ?? held()?.timeZone ?? "UTC";

export async function loadUser({ db }) {
  const before = held();
  const me = await readCached(db, "me");
  if (held() === before) useUser.setState({ me });
}

export const unloadUser = () => useUser.setState(useUser.getInitialState());

/** Shows an answer of the server, unless it has been overtaken by a newer one since `heldBefore`. */
export function showUser(me, heldBefore) {
  const overtaken = held() !== heldBefore && fromIso(held()?.now) > fromIso(me.now);
  if (overtaken) return;
  setClock(me.now);
  useUser.setState({ me, unreachable: false });
}

export const cacheUser = (db) => writeCached(db, "me", held());

export const refreshUser = syncTask("user", async ({ db, api }) => {
  let before;
  let me;
  try {
    // An answer that crossed with a change may be from before it.
    do {
      before = held();
      me = await api.get("/me");
    } while (held() !== before);
  } catch (error) {
    if (error.code !== "accountClosed") useUser.setState({ unreachable: true });
    throw error;
  }
  showUser(me, before);
  await cacheUser(db);
});

/** Needs the server: nothing shows as changed until it has agreed. */
export async function changeUser(changes) {
  const { db, api } = currentAccount();
  const before = held();
  showUser(await api.put("/me", changes), before);
  await cacheUser(db);
}

export const pauseUntil = (at) => changeUser({ pausedUntil: toIso(at) });

export const resumeMonitoring = () => changeUser({ pausedUntil: null });
