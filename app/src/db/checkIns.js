import { fromIso } from "@living-alone/rules/time";

/** Keeps the server's record of a check-in. For a tap, this shares a transaction with its dequeuing. */
export const storeCheckIn = (db, { id, at, tappedAt, source, localDate, timeZone }) =>
  db.run("INSERT OR REPLACE INTO checkIns VALUES (?, ?, ?, ?, ?, ?)", [
    id,
    fromIso(at),
    fromIso(tappedAt),
    source,
    localDate,
    timeZone,
  ]);
