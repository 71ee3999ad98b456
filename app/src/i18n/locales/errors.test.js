import { readFileSync } from "node:fs";
import path from "node:path";

import common from "~/i18n/locales/en/common.json";

// Syncing deals with the first five by itself, and only a shortcut or a tag is told the last.
const NEVER_SHOWN = "badEnvelope nobodyShares tooManyMemos memoChanged unknownKey checkInOnly";

test("every error code of the API that a user can meet has words", () => {
  const api = readFileSync(path.join(__dirname, "../../../../docs/api.md"), "utf8");
  const codes = [...api.matchAll(/^\| [45]\d\d\b.*/gm)]
    .flatMap(([row]) => [...row.replace(/\(.*?\)/g, "").matchAll(/`(\w+)`/g)])
    .map((match) => match[1]);
  expect(codes).toContain("tooManyTokens");
  expect(codes.filter((code) => !common.errors[code]).sort()).toEqual(
    NEVER_SHOWN.split(" ").sort(),
  );
});
