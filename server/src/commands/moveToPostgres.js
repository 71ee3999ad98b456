import { createLog } from "../log.js";
import { moveToPostgres } from "../operations/moveToPostgres.js";
import { readSettings, SetupError } from "../settings.js";
import { run } from "./run.js";

await run(async () => {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) throw new SetupError("DATABASE_URL must name the database to fill.");
  const { rows, replaced } = await moveToPostgres(settings, createLog());
  console.log(`Moved ${rows} rows. Start the server with the same DATABASE_URL and SERVER_SECRET.`);
  console.log(`The old database is in ${replaced}. Delete it within 24 hours.`);
});
