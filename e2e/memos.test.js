import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";

import { newRecoveryCode } from "@living-alone/rules/memos/recoveryCode";

import { gone, press, reload, see, signIn, startMonitoring, type } from "./steps/account.js";
import { openMemo, pickBackup, submitCode, writeMemo } from "./steps/memos.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

const BANKBOOK = { title: "存折", body: "在衣柜第二层\n<b>密码</b>问小林" };
const CAT = { title: "The cat", body: "Fish at seven", deliver: true, to: ["Ann"] };

const valueOf = (page, testId) => page.getByTestId(testId).inputValue();

test("memos are drafted, searched and backed up, and come back on a new phone", async (t) => {
  const old = await openPhone(t);
  const call = await startMonitoring(old);
  let { page } = old;
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await press(page, "tab-info");
  await see(page, "memos-idea-keys");
  await assertAccessible(page, "no memos");
  await writeMemo(page, BANKBOOK);
  await writeMemo(page, CAT);
  assert.ok(await page.evaluate(() => window.askedToPersist));

  await openMemo(page, BANKBOOK.title);
  await type(page, "memo-body", "half a thought");
  await press(page, "header-back");
  await see(page, "memos-row", "Unsaved draft");
  await reload(page);
  await press(page, "tab-info");
  await openMemo(page, BANKBOOK.title);
  assert.equal(await valueOf(page, "memo-body"), "half a thought");
  await press(page, "memo-discard");
  await press(page, "dialog-confirm");
  await gone(page, "memo-screen");

  await press(page, "memos-all");
  await type(page, "memos-search", "ＦＩＳＨ cat");
  await page.getByTestId("memos-list").getByText(BANKBOOK.title).waitFor({ state: "hidden" });
  await see(page, "memos-list", CAT.title);
  await press(page, "header-back");

  await press(page, "memos-backup");
  const code = await page.getByTestId("backup-code").innerText();
  await press(page, "backup-save");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "dialog-confirm"),
  ]);
  const file = await buffer(await download.createReadStream());
  await see(page, "backup-made", "2 memos");
  await assertAccessible(page, "the backup screen");

  await old.server.setClock({ advanceSeconds: 120 });
  const fresh = await openPhone(t, { server: old.server, colorScheme: "dark" });
  ({ page } = fresh);
  await signIn(fresh, "mei@example.com");
  await press(page, "tab-info");
  await see(page, "memos-row", CAT.title);
  await press(page, "memos-restore");
  await pickBackup(page, "a shopping list");
  await see(page, "error-banner", "not a memo backup");
  await pickBackup(page, file.subarray(0, 200));
  await see(page, "error-banner", "cut off");
  await pickBackup(page, file);
  await submitCode(page, (code[0] === "A" ? "B" : "A") + code.slice(1));
  await see(page, "restore-code-error", "typing mistake");
  await submitCode(page, newRecoveryCode(randomBytes));
  await see(page, "restore-code-error", "another backup");
  await assertAccessible(page, "the restore screen");
  await submitCode(page, code.toLowerCase());
  await see(page, "restore-done", "1 memo restored");
  await press(page, "restore-close");
  await openMemo(page, BANKBOOK.title);
  assert.equal(await valueOf(page, "memo-body"), BANKBOOK.body);
  await press(page, "header-back");

  await openMemo(page, CAT.title);
  await page.getByRole("checkbox", { name: "Ann", checked: true }).waitFor();
  await assertAccessible(page, "the editor");
  await press(page, "memo-delete");
  await press(page, "dialog-confirm");
  await page.getByTestId("memos-row").filter({ hasText: CAT.title }).waitFor({ state: "detached" });
  assert.deepEqual(await call("GET", "/memos"), []);
});
