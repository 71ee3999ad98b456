// Each runner gives { passed, failed, skipped, output }.
import { availableParallelism } from "node:os";
import path from "node:path";
import { stripVTControlCharacters } from "node:util";
import { appDir, root } from "../lib/paths.js";
import { run } from "../lib/processes.js";

const HUNG_AFTER_MS = 15 * 60_000;

// A test must never reach the database or the mail server of whoever runs it.
const OWNERS_SETTINGS = [
  ...["HOST", "PORT", "METRICS_PORT", "PUBLIC_URL", "TRUST_PROXY", "SMTP_URL", "MAIL_FROM"],
  ...["DATA_DIR", "DATABASE_URL", "TEST_DATABASE_URL", "SERVER_SECRET", "NODE_ENV"],
  ...["IOS_APP_ID", "ANDROID_PACKAGE", "ANDROID_CERT_SHA256", "EXPO_PUBLIC_API_URL"],
];

async function runNode(args, { cwd, env }) {
  const inherited = Object.entries(process.env).filter(([name]) => !OWNERS_SETTINGS.includes(name));
  const { code, output } = await run(process.execPath, args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    capture: true,
    timeout: HUNG_AFTER_MS,
  });
  return { code, output: stripVTControlCharacters(output) };
}

const lastNumber = (text, pattern) => Number([...text.matchAll(pattern)].at(-1)?.[1] ?? 0);

/** A runner that crashed, or that ran nothing, has failed whatever it counted. */
function judge({ code, output }, { passed, failed, skipped }) {
  const broken = code !== 0 || passed + skipped === 0;
  return { passed, failed: Math.max(failed, broken ? 1 : 0), skipped, output };
}

export function readNodeTestRun(result) {
  const count = (word) => lastNumber(result.output, new RegExp(`^ℹ ${word} (\\d+)$`, "gm"));
  return judge(result, {
    passed: count("pass"),
    failed: count("fail") + count("cancelled"),
    skipped: count("skipped") + count("todo"),
  });
}

export function readJestRun(result) {
  const count = (word) => lastNumber(result.output, new RegExp(`^Tests:.*?(\\d+) ${word}`, "gm"));
  return judge(result, {
    passed: count("passed"),
    failed: count("failed"),
    skipped: count("skipped") + count("todo"),
  });
}

export async function runNodeTests(file, env) {
  const args = ["--test", "--test-reporter=spec", file];
  return readNodeTestRun(await runNode(args, { cwd: root, env }));
}

export async function runJest() {
  const jest = path.join(root, "node_modules/jest/bin/jest.js");
  // Other jobs run beside it.
  const workers = Math.max(1, Math.floor(availableParallelism() / 2));
  // The acceptance checks run their own files, which are under app/testing/.
  const args = [jest, "app/src/", "--ci", `--maxWorkers=${workers}`];
  return readJestRun(await runNode(args, { cwd: appDir }));
}
