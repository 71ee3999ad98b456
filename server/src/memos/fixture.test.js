import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import { createMemoKey } from "./memoKey.js";

test("an envelope of the first format still opens", () => {
  const file = new URL("../../../rules/src/memos/fixtures/v1.json", import.meta.url);
  const { serverPrivateKey, envelope, userId, memo } = JSON.parse(fs.readFileSync(file));
  const key = createMemoKey(Buffer.from(serverPrivateKey, "base64"));
  assert.deepEqual(key.open(envelope, { userId, memoId: memo.id }), {
    title: memo.title,
    body: memo.body,
  });
});
