/** What the user must be told once, kept until they have read it. */
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { currentAccount } from "~/stores/session";

export const useNotices = create(() => ({ keyWasLost: false }));

export async function loadNotices({ db }) {
  useNotices.setState({ keyWasLost: Boolean(await readCached(db, "keyWasLost")) });
}

export const unloadNotices = () => useNotices.setState(useNotices.getInitialState());

export const noteLostKey = ({ db }) => writeCached(db, "keyWasLost", true);

export async function dismissLostKey() {
  await writeCached(currentAccount().db, "keyWasLost", false);
  unloadNotices();
}
