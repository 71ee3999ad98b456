import path from "node:path";

import { SetupError } from "../settings.js";

const SHUTDOWN_DEADLINE = 25_000;

/** Runs a command. What it writes to disk is for the owner's eyes only. */
export async function run(command) {
  process.umask(0o077);
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** The file named on the command line, if any. npm runs scripts in the project's root, not where the user is. */
export const fileArgument = () =>
  process.argv[2] && path.resolve(process.env.INIT_CWD ?? ".", process.argv[2]);

export function serveUntilSignalled({ url, stop }, ...notes) {
  let stopping = false;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, async () => {
      // A terminal and npm both pass on one Ctrl-C.
      if (stopping) return;
      stopping = true;
      // Nothing is lost by leaving early: an email that was not recorded is sent again.
      setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE);
      await stop();
      process.exit(0);
    });
  }
  console.log([`Living Alone Safety is at ${url}`, ...notes].join("\n"));
}
