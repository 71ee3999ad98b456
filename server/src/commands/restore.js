import { createLog } from "../log.js";
import { markPostgresAsRestored, restoreSqlite } from "../operations/backups.js";
import { readSettings, SetupError } from "../settings.js";
import { fileArgument, run } from "./run.js";

await run(async () => {
  const settings = readSettings(process.env);
  const file = fileArgument();
  if (settings.databaseUrl) {
    if (file) throw new SetupError("DATABASE_URL is set: run pg_restore, then this with no file.");
    await markPostgresAsRestored(settings, createLog());
  } else {
    if (!file) throw new SetupError("Name the backup: npm run restore -- FILE");
    const replaced = await restoreSqlite(settings, file);
    if (replaced) console.log(`The old database is in ${replaced}. Delete it within 24 hours.`);
  }
  console.log("Restored. Start the server: it will restart the timers and tell the users.");
});
