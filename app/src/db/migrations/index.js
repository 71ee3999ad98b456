/** Each subject keeps a list of SQL scripts. Add to the end of a list, and never edit a released one. */
import calendar from "~/db/migrations/calendar";
import core from "~/db/migrations/core";
import medical from "~/db/migrations/medical";
import memos from "~/db/migrations/memos";

const SUBJECTS = { core, calendar, medical, memos };

async function pendingOn(db) {
  const started = await db.first("SELECT 1 FROM sqlite_master WHERE name = 'migrations'");
  const done = started ? (await db.all("SELECT id FROM migrations")).map(({ id }) => id) : [];
  return Object.entries(SUBJECTS)
    .flatMap(([subject, scripts]) =>
      scripts.map((script, index) => ({ id: `${subject}-${index + 1}`, script })),
    )
    .filter(({ id }) => !done.includes(id));
}

export async function migrate(db) {
  if ((await pendingOn(db)).length === 0) return;
  await db.transaction(async (tx) => {
    await tx.exec("CREATE TABLE IF NOT EXISTS migrations (id TEXT PRIMARY KEY)");
    // Asked again, as another tab may have got here first.
    for (const { id, script } of await pendingOn(tx)) {
      await tx.exec(script);
      await tx.run("INSERT INTO migrations (id) VALUES (?)", [id]);
    }
  });
}
