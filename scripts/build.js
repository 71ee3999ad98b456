import { installPackages } from "./lib/install.js";
import { main } from "./lib/processes.js";
import { buildWebApp } from "./lib/webBuild.js";

await main(async () => {
  await installPackages();
  const built = await buildWebApp();
  console.log(built ? "The web app is in app/dist." : "The web app in app/dist is up to date.");
});
