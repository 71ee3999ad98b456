/** Named JSON values in the account's database. `db` may be a transaction. */
export async function readCached(db, name) {
  const row = await db.first("SELECT json FROM cache WHERE name = ?", [name]);
  return row ? JSON.parse(row.json) : null;
}

export const writeCached = (db, name, value) =>
  db.run("INSERT OR REPLACE INTO cache (name, json) VALUES (?, ?)", [name, JSON.stringify(value)]);
