import { EventEmitter } from "node:events";

import Database from "better-sqlite3";
import { Kysely, sql, SqliteAdapter, SqliteDialect } from "kysely";

// Waiting blocks the whole process, and `scrub` would wait for as long as a backup is being read.
const BUSY_TIMEOUT = 100;

// One connection runs one transaction at a time, so the row locks that PostgreSQL needs can go.
const withoutRowLocks = {
  transformQuery: ({ node }) => (node.endModifiers ? { ...node, endModifiers: undefined } : node),
  transformResult: async ({ result }) => result,
};

// SQLite can roll a migration back, though Kysely assumes that it can't.
class TransactionalDialect extends SqliteDialect {
  createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), "supportsTransactionalDdl", { value: true });
  }
}

// Lists of ids make statements of every length, so the cache starts afresh when it is full.
const MOST_STATEMENTS = 300;

/** Kysely prepares each statement anew, which costs more than running most of them. */
function reusingStatements(connection) {
  const statements = new Map();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text);
    },
  };
}

export function openSqlite(file) {
  const connection = new Database(file, { timeout: BUSY_TIMEOUT });
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  // A statement over many rows keeps an undo journal, which would otherwise be a temporary file.
  connection.pragma("temp_store = MEMORY");
  // In KB. The system caches the file too, so the default of 16 MB costs memory and gains little.
  connection.pragma("cache_size = -2000");

  const db = new Kysely({
    dialect: new TransactionalDialect({ database: reusingStatements(connection) }),
    plugins: [withoutRowLocks],
  });
  const changes = new EventEmitter();

  return {
    db,
    shared: false,
    serialKey: sql`integer primary key autoincrement`,
    announce: (userIds) => changes.emit("changed", userIds),
    listen: ({ onChange }) => changes.on("changed", onChange),
    // In this process there are no round trips to save.
    plainTaps: null,
    preferIndexOrder: async () => {},
    /** Deleted rows stay readable in the write-ahead log until it is emptied. */
    scrub: () => sql`pragma wal_checkpoint(TRUNCATE)`.execute(db),
    async close() {
      await db.destroy();
      connection.close();
    },
  };
}
