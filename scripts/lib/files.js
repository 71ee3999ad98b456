import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

/** Every file under `dir` in a fixed order, but for the files and folders whose name `skip` matches. */
export function listFiles(dir, skip = /^node_modules$/) {
  if (!fs.existsSync(dir)) return [];
  return fs
    .readdirSync(dir, { withFileTypes: true })
    .filter((entry) => !skip.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(dir, entry.name);
      return entry.isDirectory() ? listFiles(file, skip) : [file];
    })
    .sort();
}

/** One digest of the files' contents and their names relative to `base`. */
export function hashFiles(base, files) {
  const hash = createHash("sha256");
  for (const file of files) {
    hash.update(`${path.relative(base, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
}

export function readIfPresent(file) {
  return fs.existsSync(file) ? fs.readFileSync(file, "utf8") : null;
}
