import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "living-alone-test-"));
process.once("exit", () => fs.rmSync(scratch, { recursive: true, force: true }));

/** An empty folder, which lasts as long as this process. */
export const newFolder = () => fs.mkdtempSync(path.join(scratch, "folder-"));

/** Runs one of the server's commands to its end. Gives `{ code, stdout, stderr }`. */
export const runCommand = (name, env, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [path.join(root, `server/src/commands/${name}.js`), ...args],
      { env: { PORT: "0", ...env }, timeout: 60_000 },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
