/** Statements over many rows at once. Each does nothing when given nothing. */
import { chunks } from "../lib/collections.js";

// Keeps the widest table under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 500;

export async function insertRows(db, table, rows) {
  for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto(table).values(chunk).execute();
  }
}

export const selectRows = async (db, table, column, values) =>
  values.length === 0 ? [] : db.selectFrom(table).selectAll().where(column, "in", values).execute();

export async function updateRows(db, table, ids, changes) {
  if (ids.length > 0) await db.updateTable(table).set(changes).where("id", "in", ids).execute();
}

export async function deleteRows(db, table, ids) {
  if (ids.length > 0) await db.deleteFrom(table).where("id", "in", ids).execute();
}

/** Inserts whole rows; those whose `key` exists get only `columns` written. */
export async function upsertRows(db, table, rows, { key, columns }) {
  if (rows.length === 0) return;
  const incoming = (eb) =>
    Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
  await db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.columns(key).doUpdateSet(incoming))
    .execute();
}
