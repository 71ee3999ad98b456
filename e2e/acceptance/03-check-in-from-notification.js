import assert from "node:assert/strict";
import { test } from "node:test";
import { appDir, root } from "../../scripts/lib/paths.js";
import { run } from "../../scripts/lib/processes.js";

const JEST = `${root}/node_modules/jest/bin/jest.js`;
const CHECK = "testing/acceptance/checkInFromNotification.test.js";

// A closed page can't check in, so this check runs the phone app's entry file in Jest, as iOS and
// as Android, against the real server.
test("3. Check-in from a notification", async () => {
  const { code, output } = await run(
    process.execPath,
    [JEST, "--ci", "--runInBand", "--no-color", CHECK],
    { cwd: appDir, capture: true },
  );
  assert.equal(code, 0, output);
  assert.match(output, /Tests: +2 passed, 2 total/);
});
