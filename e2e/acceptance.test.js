// The acceptance checks share one process, and so one browser. To run one alone:
//   node --test --test-name-pattern="Warning email" e2e/acceptance.test.js
import path from "node:path";
import { pathToFileURL } from "node:url";
import { listFiles } from "../scripts/lib/files.js";

const checks = listFiles(path.join(import.meta.dirname, "acceptance"))
  .filter((file) => file.endsWith(".js"))
  .sort(new Intl.Collator("en", { numeric: true }).compare);

for (const file of checks) await import(pathToFileURL(file));
