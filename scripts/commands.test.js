import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { it } from "node:test";
import { root } from "./lib/paths.js";

// Debian's sh passes no signal on, so the scripts that serve begin with `exec`. The `|| node …`
// that follows is for Windows, which has no `exec`.
it("stops the server when npm is told to stop", async (t) => {
  const env = { ...process.env, PORT: "0" };
  const npm = spawn("npm", ["run", "sandbox"], { cwd: root, env, detached: true });
  const stopWholeGroup = () => process.kill(-npm.pid, "SIGKILL");
  t.after(() => npm.stdout.closed || stopWholeGroup());

  let output = "";
  npm.stdout.on("data", (chunk) => (output += chunk));
  const address = () => output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
  const signal = AbortSignal.timeout(60_000);
  while (!address()) await once(npm.stdout, "data", { signal });

  npm.kill("SIGTERM");
  await once(npm, "close", { signal });
  await assert.rejects(fetch(address()));
});
