export default [`CREATE TABLE medicalDrafts (id TEXT PRIMARY KEY, json TEXT NOT NULL);`];
