import { installPackages } from "./lib/install.js";
import { main } from "./lib/processes.js";
import { buildWebApp } from "./lib/webBuild.js";

const ready = await main(async () => {
  await installPackages();
  await buildWebApp();
});

// The server takes over this process, and so gets its signals and gives its exit code.
if (ready) await import("../server/src/commands/serve.js");
