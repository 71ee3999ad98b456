import { randomBytes } from "node:crypto";

import { createSettableClock } from "../clock.js";
import { prepareDatabase } from "../db/open.js";
import { openSqlite } from "../db/sqlite.js";
import { createLog } from "../log.js";
import { createListMailer } from "../outbox/listMailer.js";
import { startServer } from "../server.js";
import { isLoopback, readSettings, SetupError } from "../settings.js";
import { run, serveUntilSignalled } from "./run.js";

await run(async () => {
  // No other setting is read, so the sandbox can never touch a real database or mail server.
  const settings = readSettings({ HOST: process.env.HOST, PORT: process.env.PORT });
  if (!isLoopback(settings.host))
    throw new SetupError("HOST must be a loopback address for the sandbox.");
  const storage = await prepareDatabase(openSqlite(":memory:"), randomBytes(32).toString("hex"));
  const clock = createSettableClock();
  const server = await startServer({
    settings,
    ...storage,
    clock,
    mailer: createListMailer(clock),
    log: createLog(),
  });
  serveUntilSignalled(
    server,
    `Sandbox: nothing is kept. Read the mail and move the clock at ${server.url}/inbox`,
  );
});
