import { backUp } from "../operations/backups.js";
import { readSettings, SetupError } from "../settings.js";
import { fileArgument, run } from "./run.js";

await run(async () => {
  const settings = readSettings(process.env);
  const file = fileArgument();
  if (settings.databaseUrl) throw new SetupError("DATABASE_URL is set: back up with pg_dump.");
  if (!file) throw new SetupError("Name the file to write: npm run backup -- FILE");
  await backUp(settings, file);
  console.log(`Backed up to ${file}. It can't be restored without the secret: keep that apart.`);
});
