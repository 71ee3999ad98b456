import { execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { runOrFail } from "./lib/processes.js";
import { findPostgresBinDir, isRoot } from "./lib/programs.js";

const NO_SYNC = { fsync: "off", synchronous_commit: "off", full_page_writes: "off" };

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount() {
  if (!isRoot) return {};
  const name = /^postgres:/m.test(fs.readFileSync("/etc/passwd", "utf8")) ? "postgres" : "nobody";
  const id = (flag) => Number(execFileSync("id", [flag, name]));
  return { uid: id("-u"), gid: id("-g") };
}

async function freePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

function untilReady(child) {
  return new Promise((resolve, reject) => {
    let log = "";
    const read = (chunk) => {
      log += chunk;
      if (!log.includes("ready to accept connections")) return;
      child.stderr.off("data", read).resume();
      resolve();
    };
    child.stderr.on("data", read);
    child.once("error", reject);
    child.once("close", () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/**
 * Starts a throwaway PostgreSQL cluster on a free loopback port. `url` is its superuser's.
 * Benchmarks pass `fsync: true`; `settings` are further server settings.
 */
export async function startPostgres({ fsync = false, settings = {} } = {}) {
  const binDir = findPostgresBinDir();
  if (!binDir) throw new Error("PostgreSQL was not found. Install it, or set POSTGRES_BIN_DIR.");

  const account = unprivilegedAccount();
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), "living-alone-postgres-"));
  const options = { ...account, cwd: dir, env: { ...process.env, LC_ALL: "C" } };
  const password = randomBytes(16).toString("hex");
  let server;

  function discard() {
    server?.kill("SIGQUIT");
    fs.rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
  }
  process.once("exit", discard);

  fs.writeFileSync(path.join(dir, "password"), password);
  if (isRoot) fs.chownSync(dir, account.uid, account.gid);
  await runOrFail(
    "PostgreSQL could not make a cluster.",
    path.join(binDir, "initdb"),
    [
      "-D",
      "data",
      "-U",
      "postgres",
      "-E",
      "UTF8",
      "-A",
      "scram-sha-256",
      "--pwfile=password",
      "-N",
    ],
    { ...options, capture: true },
  );

  const port = await freePort();
  const flags = Object.entries({
    listen_addresses: "127.0.0.1",
    port,
    unix_socket_directories: "",
    max_connections: 300,
    ...(fsync ? {} : NO_SYNC),
    ...settings,
  }).flatMap(([name, value]) => ["-c", `${name}=${value}`]);

  async function start() {
    const stdio = ["ignore", "ignore", "pipe"];
    server = spawn(path.join(binDir, "postgres"), ["-D", "data", ...flags], { ...options, stdio });
    await untilReady(server);
  }

  async function shutDown() {
    // SIGINT is PostgreSQL's fast shutdown: it drops its clients instead of waiting for them.
    if (server.kill("SIGINT")) await once(server, "exit");
  }

  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    binDir,
    /** Drops every connection, awaits `whileDown`, and comes back with the same data and port. */
    async restart(whileDown) {
      await shutDown();
      await whileDown?.();
      await start();
    },
    async stop() {
      await shutDown();
      process.off("exit", discard);
      discard();
    },
  };
}
