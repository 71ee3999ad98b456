/**
 * The two statements of a plain tap on PostgreSQL. They are prepared, which the others are not: a
 * kept plan suits users and tokens, but not the tables that a burst of alerts fills from nothing.
 */
import { pluck } from "../lib/collections.js";
import { postgresInsert, postgresSave } from "./bulkSql.js";

// A row's `xmin` is the transaction that wrote it last.
const SESSIONS = `
  select to_json(session) as row from (
    select tokens.*, to_json(owner) as user
    from tokens join (select *, xmin as version from users) owner on owner.id = "userId"
    where tokens.id = any($1)
  ) session`;

const saveTaps = (userColumns, checkInColumns) => `
  with unchanged as (
    select id from users where id = any($2) and xmin = ($3::xid[])[array_position($2, id)]
    for no key update skip locked
  ),
  inserted as (
    ${postgresInsert("checkIns", checkInColumns, "$4")} where "userId" in (table unchanged)
    on conflict (id, "userId") do nothing returning "userId"
  ),
  saved as (${postgresSave("users", userColumns, "$1", "array(table inserted)")})
  select "userId" as row from inserted`;

export function plainTapSql(pool) {
  const run = async (name, text, values) =>
    (await pool.query({ name, text, values })).rows.map(({ row }) => row);
  return {
    /** Each session comes with its `user`, who has a `version`. */
    findSessions: (ids) => run("findSessions", SESSIONS, [ids]),
    /**
     * Saves each user with their one check-in, unless that is a repeat, or the user has been changed
     * or locked since their `version`. Gives the ids of those saved.
     */
    saveUnlessChanged: (users, columns, checkIns) =>
      run("saveUnlessChanged", saveTaps(columns, Object.keys(checkIns[0])), [
        JSON.stringify(users),
        pluck(users, "id"),
        users.map(({ version }) => version),
        JSON.stringify(checkIns),
      ]),
  };
}
