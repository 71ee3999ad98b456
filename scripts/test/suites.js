import path from "node:path";
import { listFiles } from "../lib/files.js";
import { root } from "../lib/paths.js";
import { runJest, runNodeTests } from "./runners.js";

/** One job for each test file under `dir`, but for those in a folder or file that `skip` matches. */
function testFiles(dir, { skip, env = async () => ({}) } = {}) {
  return listFiles(path.join(root, dir), skip)
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => testFile(path.relative(root, file), env));
}

function testFile(file, env = async () => ({})) {
  return { label: file, run: async (shared) => runNodeTests(file, await env(shared)) };
}

const NOT_FAULTS = /^(node_modules|faults)$/;
const withPostgres = async (shared) => ({ TEST_DATABASE_URL: (await shared.postgres()).url });
const withWebBuild = async (shared) => shared.webBuild().then(() => ({}));

/**
 * Every suite, by the name that `npm test -- NAME` takes. Jobs start in this order, the slowest
 * first, so that no core is left alone with a long one at the end.
 */
export const suites = [
  { name: "app", jobs: () => [{ label: "ios and android", run: runJest }] },
  { name: "bundles", jobs: () => [testFile("scripts/checks/bundles.test.js")] },
  {
    name: "browser",
    needs: ["chromium", "curl"],
    jobs: () => testFiles("e2e", { skip: /^acceptance$/, env: withWebBuild }),
  },
  {
    name: "faults",
    needs: ["postgresql"],
    jobs: () => testFiles("server/faults", { env: withPostgres }),
  },
  {
    name: "postgres",
    needs: ["postgresql"],
    jobs: () => testFiles("server", { skip: NOT_FAULTS, env: withPostgres }),
  },
  { name: "prebuild", jobs: () => [testFile("scripts/checks/prebuild.test.js")] },
  { name: "tooling", jobs: () => testFiles("scripts", { skip: /^checks$/ }) },
  { name: "server", jobs: () => testFiles("server", { skip: NOT_FAULTS }) },
  { name: "rules", jobs: () => testFiles("rules") },
];
