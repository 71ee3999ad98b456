export default [
  `CREATE TABLE checkIns (
     id TEXT PRIMARY KEY,
     at INTEGER NOT NULL,
     tappedAt INTEGER NOT NULL,
     source TEXT NOT NULL,
     localDate TEXT NOT NULL,
     timeZone TEXT NOT NULL
   );
   CREATE INDEX checkInsByDate ON checkIns (localDate);`,
];
