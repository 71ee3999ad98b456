import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { currentAccount } from "~/stores/session";

/**
 * `seen` maps the achievements that this device has met to their times, and is null on a new one. It
 * keeps them unlocked even if the server is restored from an older backup.
 */
export const useAchievements = create(() => ({ seen: null }));

export async function loadAchievements({ db }) {
  useAchievements.setState({ seen: await readCached(db, "achievements") });
}

export const unloadAchievements = () => useAchievements.setState(useAchievements.getInitialState());

/**
 * Resolves with the codes in `unlocked` that are still to be announced, each of them once. What a
 * device finds unlocked at its first look is old news.
 */
export async function takeNewAchievements(unlocked) {
  const newTo = (seen) => Object.keys(unlocked).filter((code) => !(code in seen));
  const known = useAchievements.getState().seen;
  if (known && newTo(known).length === 0) return [];
  // Read again, as another browser tab may have announced it.
  const { seen, news } = await currentAccount().db.transaction(async (tx) => {
    const before = (await readCached(tx, "achievements")) ?? unlocked;
    const after = { ...unlocked, ...before };
    await writeCached(tx, "achievements", after);
    return { seen: after, news: newTo(before) };
  });
  useAchievements.setState({ seen });
  return news;
}
