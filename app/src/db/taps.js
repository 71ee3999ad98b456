/** The send queue: taps that the server has not taken. */
export async function readTaps(db) {
  const rows = await db.all("SELECT * FROM taps ORDER BY at");
  return rows.map((row) => ({ ...row, refusal: JSON.parse(row.refusal) }));
}

export const writeTap = (db, { id, at, source, timeZone, refusal }) =>
  db.run("INSERT OR REPLACE INTO taps VALUES (?, ?, ?, ?, ?)", [
    id,
    at,
    source,
    timeZone,
    refusal && JSON.stringify(refusal),
  ]);

export const removeTap = (db, id) => db.run("DELETE FROM taps WHERE id = ?", [id]);

export const removeRefusedTaps = (db) => db.run("DELETE FROM taps WHERE refusal IS NOT NULL");
