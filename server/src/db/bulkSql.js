/**
 * The SQL of the statements over many rows. The rows travel as one JSON parameter: a placeholder for
 * each value made building the statement cost more than running it. Names come from our own code.
 */
import { PostgresIntrospector } from "kysely";

const listOf = (columns, write) => columns.map((column) => write(`"${column}"`, column)).join();
const names = (columns) => listOf(columns, (name) => name);

const postgresRows = (table, json) => `json_populate_recordset(null::"${table}", ${json})`;

export const postgresInsert = (table, columns, json) =>
  `insert into "${table}" (${names(columns)}) select ${names(columns)} from ${postgresRows(table, json)}`;

// The list of ids tells the planner how few rows there are. It can't see into the JSON.
export const postgresSave = (table, columns, json, ids) =>
  `update "${table}" set ${listOf(columns, (name) => `${name} = incoming.${name}`)}
   from ${postgresRows(table, json)} incoming where "${table}".id = incoming.id and "${table}".id = any(${ids})`;

// The answer is JSON too, which is parsed far faster than the driver parses columns.
const postgresSelect = (table, column, values, ending = "") => [
  `select to_json(found) as row from "${table}" found where "${column}" = any($1) ${ending}`,
  [values],
];

const POSTGRES = {
  rowOf: ({ row }) => row,
  select: postgresSelect,
  lock: (table, ids) => postgresSelect(table, "id", ids, "order by id for no key update"),
  insert: (table, columns, rows) => [postgresInsert(table, columns, "$1"), [JSON.stringify(rows)]],
  save: (table, columns, rows) => [
    postgresSave(table, columns, "$1", "$2"),
    [JSON.stringify(rows), rows.map(({ id }) => id)],
  ],
};

const sqliteValue = (name, column) => `incoming.value ->> '${column}'`;

const SQLITE = {
  rowOf: (row) => row,
  select: (table, column, values) => [
    `select * from "${table}" where "${column}" in (select value from json_each(?))`,
    [JSON.stringify(values)],
  ],
  lock: (table, ids) => SQLITE.select(table, "id", ids),
  insert: (table, columns, rows) => [
    `insert into "${table}" (${names(columns)})
     select ${listOf(columns, sqliteValue)} from jsonb_each(?) incoming`,
    [JSON.stringify(rows)],
  ],
  save: (table, columns, rows) => [
    `update "${table}" set (${names(columns)}) = (${listOf(columns, sqliteValue)})
     from jsonb_each(?) incoming where "${table}".id = incoming.value ->> 'id'`,
    [JSON.stringify(rows)],
  ],
};

/** The statements in the dialect of `db`, each as `[sql, parameters]`. `rowOf` reads a result. */
export const bulkSql = (db) =>
  db.introspection instanceof PostgresIntrospector ? POSTGRES : SQLITE;
