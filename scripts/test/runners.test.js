import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { it } from "node:test";
import { readJestRun, runNodeTests } from "./runners.js";

async function countsOf(t, source) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), "living-alone-runner-"));
  t.after(() => fs.rmSync(dir, { recursive: true }));
  const file = path.join(dir, "sample.test.mjs");
  fs.writeFileSync(file, `import { it } from "node:test";\n${source}`);
  // With this variable inherited, Node would take the inner run for part of this one.
  const { passed, failed, skipped } = await runNodeTests(file, { NODE_TEST_CONTEXT: undefined });
  return [passed, failed, skipped];
}

it("counts what Node's runner passed, failed and skipped", async (t) => {
  const source = 'it("a", () => {}); it("b", () => { throw 1; }); it.skip("c");';
  assert.deepEqual(await countsOf(t, source), [1, 1, 1]);
});

it("fails a file that doesn't load", async (t) => {
  assert.deepEqual(await countsOf(t, 'import "./missing.js";'), [0, 1, 0]);
});

it("keeps the owner's mail server from the tests", async (t) => {
  process.env.SMTP_URL = "smtp://127.0.0.1:1";
  const source = 'it("a", () => { if (process.env.SMTP_URL) throw 1; });';
  assert.deepEqual(await countsOf(t, source), [1, 0, 0]);
});

it("fails a Jest run in which a file didn't load, though no test failed", () => {
  const output = "Test Suites: 1 failed, 2 passed, 3 total\nTests:       12 passed, 12 total\n";
  assert.deepEqual(readJestRun({ code: 1, output }), { passed: 12, failed: 1, skipped: 0, output });
});
