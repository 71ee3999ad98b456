// Runs before anything is installed, so it and its imports use only Node's own modules.
import fs from "node:fs";
import path from "node:path";
import { readIfPresent } from "./files.js";
import { root } from "./paths.js";
import { CommandError, run, runOrFail } from "./processes.js";

const PROGRESS_MS = 20_000;
// npm writes this record last, so an interrupted install has none.
const INSTALL_RECORD = "node_modules/.package-lock.json";

const readJson = (file) => JSON.parse(readIfPresent(path.join(root, file)));

function requireSupportedNode() {
  const oldest = readJson("package.json").engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(oldest, "en", { numeric: true }) < 0) {
    throw new CommandError(`This needs Node.js ${oldest} or later, not ${process.versions.node}.`);
  }
}

/** Contents are compared, since a file's time says little after a checkout or a copy. */
export function matchesLock(lock, installed) {
  return Object.entries(lock.packages).every(
    ([place, { version, optional }]) =>
      optional ||
      !place.includes("node_modules/") ||
      (place in installed.packages && installed.packages[place].version === version),
  );
}

/** False after a change of Node's major version, which compiled addons don't survive. */
async function addonsLoad() {
  const probe = 'new (require("better-sqlite3"))(":memory:")';
  const cwd = path.join(root, "server");
  return (await run(process.execPath, ["-e", probe], { cwd, capture: true })).code === 0;
}

async function npm(args) {
  const started = Date.now();
  const progress = setInterval(
    () => console.log(`Still installing (${Math.round((Date.now() - started) / 1000)} s)`),
    PROGRESS_MS,
  );
  try {
    await runOrFail(
      "The install failed. Where SQLite has to be compiled, it needs python3, make and g++.",
      "npm",
      // The build tools are development packages, which NODE_ENV=production would leave out.
      [...args, "--include=dev", "--no-audit", "--no-fund", "--loglevel=error"],
      { cwd: root, shell: process.platform === "win32" },
    );
  } finally {
    clearInterval(progress);
  }
}

/** Installs the packages of package-lock.json, unless they are all there. */
export async function installPackages() {
  requireSupportedNode();
  const installed = readJson(INSTALL_RECORD);
  if (!installed || !(await addonsLoad())) {
    console.log("Installing packages. This takes a few minutes, once.");
    await npm(["ci"]);
  } else if (!matchesLock(readJson("package-lock.json"), installed)) {
    console.log("Updating packages.");
    fs.rmSync(path.join(root, INSTALL_RECORD));
    await npm(["install", "--no-save"]);
  }
}
