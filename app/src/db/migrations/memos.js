export default [
  // Bodies are attachments, so that listing memos reads none of them.
  `CREATE TABLE memos (
     id TEXT PRIMARY KEY,
     revision INTEGER NOT NULL,
     sealedTitle BLOB,
     state TEXT NOT NULL
   );
   CREATE TABLE memoDrafts (id TEXT PRIMARY KEY, sealed BLOB NOT NULL);`,
];
