import { fromIso, toIso } from "@living-alone/rules/time";
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { setClock } from "~/lib/clock";
import { Failure } from "~/lib/failure";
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

/** Makes a request that the server answers with the user. Gives what `showUser` takes. */
export async function askForUser({ id, api }, request) {
  const asked = { heldBefore: held(), askedAt: Date.now() };
  const { checkIn, message: _spoken, ...me } = await request(api);
  // Some networks answer in JSON of their own.
  if (me.id !== id) throw new Failure("unreachable");
  return { ...asked, me, checkIn };
}

/** Shows an answer of the server, unless a newer one has overtaken it. */
export function showUser({ me, heldBefore, askedAt }) {
  const overtaken = held() !== heldBefore && fromIso(held()?.now) > fromIso(me.now);
  if (overtaken) return;
  setClock(me.now, askedAt);
  useUser.setState({ me, unreachable: false });
}

export const cacheUser = (db) => writeCached(db, "me", held());

export const refreshUser = syncTask("user", async (account) => {
  let answer;
  try {
    // An answer that crossed with a change may be from before it.
    do {
      answer = await askForUser(account, (api) => api.get("/me"));
    } while (held() !== answer.heldBefore);
  } catch (error) {
    if (error.code !== "accountClosed") useUser.setState({ unreachable: true });
    throw error;
  }
  showUser(answer);
  await cacheUser(account.db);
});

/** Needs the server: nothing shows as changed until it has agreed. */
export async function changeUser(changes) {
  const account = currentAccount();
  showUser(await askForUser(account, (api) => api.put("/me", changes)));
  await cacheUser(account.db);
}

export const pauseUntil = (at) => changeUser({ pausedUntil: toIso(at) });

export const resumeMonitoring = () => changeUser({ pausedUntil: null });
