import assert from "node:assert/strict";
import { it } from "node:test";
import { ESLint } from "eslint";
import { root } from "../lib/paths.js";

const eslint = new ESLint({ cwd: root });

async function brokenRules(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map((message) => message.ruleId);
}

const REFUSED = [
  ["rules/src/a.js", 'import "../../app/src/crashReports/scrub.js";', "import/no-restricted-paths"],
  ["rules/src/a.js", 'import "node:fs";', "import/no-nodejs-modules"],
  ["rules/src/a.js", "Date.now();", "no-restricted-syntax"],
  ["rules/src/a.js", "new Date();", "no-restricted-syntax"],
  ["rules/src/a.js", "fetch();", "no-undef"],
  ["rules/src/a.js", "[].toSorted();", "no-restricted-properties"],
  [
    "server/src/a.js",
    'import "../../app/src/crashReports/scrub.js";',
    "import/no-restricted-paths",
  ],
  ["server/src/a.js", 'import "zustand";', "import/no-extraneous-dependencies"],
  ["server/src/a.js", 'import "@living-alone/rules/missing";', "import/no-unresolved"],
  ["app/src/a.js", 'import "../../server/testing/remote.js";', "import/no-restricted-paths"],
  ["app/src/a.js", 'import "~/missing";', "import/no-unresolved"],
  ["app/src/a.js", "Object.groupBy([], String);", "no-restricted-properties"],
  ["app/src/a.js", "crypto.randomUUID();", "no-restricted-globals"],
  ["app/src/a.js", "console.log(1);", "no-console"],
  ["app/src/scenes/A/index.js", 'import "~/network/api";', "import/no-restricted-paths"],
  ["app/src/containers/A.js", 'import "~/db";', "import/no-restricted-paths"],
  ["app/src/components/A.js", 'import "~/stores/session";', "import/no-restricted-paths"],
  ["app/src/scenes/A/index.js", 'import "axios";', "no-restricted-imports"],
  [
    "app/src/components/A.js",
    "export const a = <Pressable onPress={String} />;",
    "react-native-a11y/has-valid-accessibility-descriptors",
  ],
];

for (const [file, code, rule] of REFUSED) {
  it(`refuses in ${file}: ${code}`, async () => {
    const rules = await brokenRules(file, code);
    assert.ok(rules.includes(rule), `${rule} is not among: ${rules}`);
  });
}

it("lets a scene import by the alias and from the rules", async () => {
  const code = 'import "~/crashReports";\nimport "@living-alone/rules/timers";';
  assert.deepEqual(await brokenRules("app/src/scenes/A/index.js", code), []);
});
