/** Statements over many rows at once. Each does nothing when given nothing. */
import { CompiledQuery } from "kysely";

import { bulkSql } from "./bulkSql.js";

async function run(db, statement, ...details) {
  const dialect = bulkSql(db);
  const { rows } = await db.executeQuery(CompiledQuery.raw(...dialect[statement](...details)));
  return rows.map(dialect.rowOf);
}

export const selectRows = async (db, table, column, values) =>
  values.length === 0 ? [] : run(db, "select", table, column, values);

/** Selects by id, and holds the rows until the transaction ends. The fixed order prevents deadlocks. */
export const lockRows = (db, table, ids) => run(db, "lock", table, ids);

/** Every row has the columns of the first. */
export async function insertRows(db, table, rows) {
  if (rows.length > 0) await run(db, "insert", table, Object.keys(rows[0]), rows);
}

/** Writes each row's own values of `columns`, by id. */
export async function saveRows(db, table, rows, columns) {
  if (rows.length > 0) await run(db, "save", table, columns, rows);
}

/** Makes the same `changes` to every row. */
export async function updateRows(db, table, ids, changes) {
  if (ids.length > 0) await db.updateTable(table).set(changes).where("id", "in", ids).execute();
}

export async function deleteRows(db, table, ids) {
  if (ids.length > 0) await db.deleteFrom(table).where("id", "in", ids).execute();
}

/** Writes `values` to the row that has the columns of `key`, making it if need be. */
export const upsertRow = (db, table, key, values) =>
  db
    .insertInto(table)
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(values))
    .execute();
