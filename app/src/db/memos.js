/**
 * A record is the rules' `BLANK_MEMO` with `id`, `editedAt`, `sealedTitle` and `revision`. Revisions
 * rise across all memos at each edit, so they are also the order of the send queue.
 */
import { hexToBytes } from "@noble/ciphers/utils.js";
import { BLANK_MEMO } from "@living-alone/rules/memos/delivery";

// Blobs are read as hex. In a browser expo-sqlite gives a blob as a view of SQLite's own memory,
// which the next row may overwrite.
const bytesOf = (hex) => (hex ? hexToBytes(hex) : null);

const RECORDS = "SELECT id, revision, hex(sealedTitle) AS title, state FROM memos";

const recordOf = ({ id, revision, title, state }) => ({
  ...JSON.parse(state),
  id,
  revision,
  sealedTitle: bytesOf(title),
});

export const readRecords = async (db) =>
  (await db.all(`${RECORDS} ORDER BY revision`)).map(recordOf);

/** An id that is not stored gives a record that counts as deleted. */
export async function readRecord(db, id) {
  const row = await db.first(`${RECORDS} WHERE id = ?`, [id]);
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
  (await db.first("SELECT count(*) AS count FROM memos WHERE NOT json_extract(state, '$.deleted')"))
    .count;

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

export const bodies = {
  read: (db, id) => db.readAttachment(id),
  write: (tx, id, sealed) => tx.writeAttachment(id, sealed),
  remove: (tx, id) => tx.writeAttachment(id, null),
};

export const drafts = {
  async read(db, id) {
    const row = await db.first("SELECT hex(sealed) AS hex FROM memoDrafts WHERE id = ?", [id]);
    return bytesOf(row?.hex);
  },
  write: (db, id, sealed) =>
    db.run("INSERT OR REPLACE INTO memoDrafts VALUES (?, ?)", [id, sealed]),
  remove: (db, id) => db.run("DELETE FROM memoDrafts WHERE id = ?", [id]),
};

export async function readDrafts(db) {
  const rows = await db.all("SELECT id, hex(sealed) AS hex FROM memoDrafts ORDER BY rowid DESC");
  return rows.map(({ id, hex }) => ({ id, sealed: bytesOf(hex) }));
}
