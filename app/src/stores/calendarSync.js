/** Copies the server's check-ins, pauses and alerts into the local database. */
import { fromIso } from "@living-alone/rules/time";

import { readCached, writeCached } from "~/db/cache";
import { storeCheckIns } from "~/db/checkIns";

const PAGE_SIZE = 1000;

/**
 * The bookmark is the last record of the last page; a tap's own answer never moves it, since others
 * may have arrived in between. Each request starts with that record again. If it is not in its
 * place, the server was restored from a backup and has given its cursors out anew, so all is
 * fetched again. Records that the server lost stay here: they did happen.
 */
export async function pullCheckIns({ db, api }, onPage) {
  let bookmark = await readCached(db, "checkInBookmark");
  for (let more = true; more;) {
    const after = bookmark ? bookmark.cursor - 1 : 0;
    const page = await api.get("/checkins", { params: { after, limit: PAGE_SIZE } });
    if (bookmark && page[0]?.id !== bookmark.id) {
      bookmark = null;
      continue;
    }
    const fresh = bookmark ? page.slice(1) : page;
    if (fresh.length === 0) return;
    const { id, cursor } = fresh[fresh.length - 1];
    bookmark = { id, cursor };
    await db.transaction(async (tx) => {
      await storeCheckIns(tx, fresh);
      await writeCached(tx, "checkInBookmark", bookmark);
    });
    onPage();
    more = page.length === PAGE_SIZE;
  }
}

const withTimes = ({ id: _id, ...times }) =>
  Object.fromEntries(Object.entries(times).map(([name, iso]) => [name, fromIso(iso)]));

export const readHistory = async (db) =>
  (await readCached(db, "history")) ?? { pauses: [], alerts: [], syncedOn: null };

/** `syncedOn` is the date up to which the local record is complete. */
export async function pullHistory({ db, api }, syncedOn) {
  const { pauses, alerts } = await api.get("/history");
  const history = { pauses: pauses.map(withTimes), alerts: alerts.map(withTimes), syncedOn };
  if (JSON.stringify(history) === JSON.stringify(await readHistory(db))) return;
  await writeCached(db, "history", history);
}
