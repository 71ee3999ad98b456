export default [
  `CREATE TABLE cache (name TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE taps (
     id TEXT PRIMARY KEY,
     at INTEGER NOT NULL,
     source TEXT NOT NULL,
     timeZone TEXT,
     refusal TEXT
   );`,
  "CREATE TABLE attachments (id TEXT PRIMARY KEY, bytes BLOB NOT NULL)",
];
