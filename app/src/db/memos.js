/**
 * A record is the rules' `BLANK_MEMO` with `id`, `editedAt`, `sealedTitle` and `revision`. Revisions
 * rise across all memos at each edit, so they are also the order of the send queue.
 */
import { BLANK_MEMO } from "@living-alone/rules/memos/delivery";

const recordOf = ({ state, ...row }) => ({ ...JSON.parse(state), ...row });

export const readRecords = async (db) =>
  (await db.all("SELECT * FROM memos ORDER BY revision")).map(recordOf);

/** An id that is not stored gives a record that counts as deleted. */
export async function readRecord(db, id) {
  const row = await db.first("SELECT * FROM memos WHERE id = ?", [id]);
  return row ? recordOf(row) : absentRecord(id);
}

export const absentRecord = (id) => ({
  ...BLANK_MEMO,
  id,
  revision: 0,
  editedAt: 0,
  sealedTitle: null,
  deleted: true,
});

export const countMemos = async (db) =>
  (await db.first("SELECT count(*) AS count FROM memoBodies")).count;

const stateOf = ({ id, revision, sealedTitle, ...state }) => JSON.stringify(state);

export const writeRevision = (tx, record) =>
  tx.run(
    "INSERT OR REPLACE INTO memos VALUES (?, (SELECT ifnull(max(revision), 0) + 1 FROM memos), ?, ?)",
    [record.id, record.sealedTitle, stateOf(record)],
  );

/** For news of the server's copy, which is no edit. */
export const writeState = (tx, record) =>
  tx.run("UPDATE memos SET state = ? WHERE id = ?", [stateOf(record), record.id]);

export const removeTitle = (tx, id) =>
  tx.run("UPDATE memos SET sealedTitle = NULL WHERE id = ?", [id]);

const sealedIn = (table) => ({
  read: async (db, id) =>
    (await db.first(`SELECT sealed FROM ${table} WHERE id = ?`, [id]))?.sealed,
  write: (db, id, sealed) => db.run(`INSERT OR REPLACE INTO ${table} VALUES (?, ?)`, [id, sealed]),
  remove: (db, id) => db.run(`DELETE FROM ${table} WHERE id = ?`, [id]),
});

export const bodies = sealedIn("memoBodies");
export const drafts = sealedIn("memoDrafts");

export const readDrafts = (db) => db.all("SELECT * FROM memoDrafts ORDER BY rowid DESC");
