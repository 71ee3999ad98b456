import { create } from "zustand";

import { Failure } from "~/lib/failure";

/**
 * `status` is "starting", "signedOut", "open", or "unavailable" while the keystore or the database
 * can't be read (`error` says why). `notice` is what Welcome says about how the last session ended.
 * stores/account.js makes every change.
 */
export const useSession = create(() => ({
  status: "starting",
  account: null,
  token: null,
  error: null,
  notice: null,
}));

/**
 * `{ id, db, api, signal }`. Take it once, at the start of an action: when the account closes, its
 * `db` and `api` reject, and so unfinished work stops instead of touching the next account.
 */
export function currentAccount() {
  const { account } = useSession.getState();
  if (!account) throw new Failure("accountClosed");
  return account;
}
