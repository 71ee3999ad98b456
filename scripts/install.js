import { installPackages } from "./lib/install.js";
import { main } from "./lib/processes.js";

await main(installPackages);
