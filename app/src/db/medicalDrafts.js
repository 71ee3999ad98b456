/** `db` may be a transaction. */
export async function readDrafts(db) {
  const rows = await db.all("SELECT id, json FROM medicalDrafts ORDER BY rowid");
  return Object.fromEntries(rows.map(({ id, json }) => [id, JSON.parse(json)]));
}

export const writeDraft = (db, id, draft) =>
  db.run("INSERT OR REPLACE INTO medicalDrafts (id, json) VALUES (?, ?)", [
    id,
    JSON.stringify(draft),
  ]);

export const deleteDraft = (db, id) => db.run("DELETE FROM medicalDrafts WHERE id = ?", [id]);

export const deleteDrafts = (db) => db.run("DELETE FROM medicalDrafts");
