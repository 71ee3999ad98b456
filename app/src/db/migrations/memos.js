export default [
  // Bodies have a table of their own, so that listing memos reads none of their pages.
  `CREATE TABLE memos (
     id TEXT PRIMARY KEY,
     revision INTEGER NOT NULL,
     sealedTitle BLOB,
     state TEXT NOT NULL
   );
   CREATE TABLE memoBodies (id TEXT PRIMARY KEY, sealed BLOB NOT NULL);
   CREATE TABLE memoDrafts (id TEXT PRIMARY KEY, sealed BLOB NOT NULL);`,
];
