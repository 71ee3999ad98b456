import { fromIso } from "@living-alone/rules/time";

/** Keeps the server's records. A page of them is one statement, as each costs a trip to SQLite's thread. */
export function storeCheckIns(db, records) {
  const rows = records.map(({ id, at, tappedAt, source, localDate, timeZone }) => [
    id,
    fromIso(at),
    fromIso(tappedAt),
    source,
    localDate,
    timeZone,
  ]);
  return db.run(
    `INSERT OR REPLACE INTO checkIns
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export const readCheckIns = (db, { from, to }) =>
  db.all("SELECT * FROM checkIns WHERE localDate BETWEEN ? AND ?", [from, to]);

export const readAllCheckIns = (db) => db.all("SELECT * FROM checkIns");

export const readFirstDate = async (db) =>
  (await db.first("SELECT min(localDate) AS date FROM checkIns")).date;

export async function readDatesIn(db, year) {
  const rows = await db.all(
    "SELECT DISTINCT localDate FROM checkIns WHERE localDate BETWEEN ? AND ?",
    [`${year}-01-01`, `${year}-12-31`],
  );
  return rows.map(({ localDate }) => localDate);
}
