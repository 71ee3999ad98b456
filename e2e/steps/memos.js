import { gone, press, see, type } from "./account.js";

/**
 * From any tab, writes and saves a memo, and ends on the Info tab. A deliverable one goes to every
 * verified contact, or to the names in `to`, and is on the server by the end.
 */
export async function writeMemo(page, { title, body = "", deliver = false, to }) {
  await press(page, "tab-info");
  await press(page, "memos-write");
  await type(page, "memo-title", title);
  await type(page, "memo-body", body);
  if (deliver) await press(page, "memo-deliver");
  if (to) await press(page, "memo-audience-chosen");
  for (const name of to ?? []) {
    await page.getByTestId("memo-recipient").filter({ hasText: name }).click();
  }
  const uploaded =
    deliver &&
    page.waitForResponse(
      (answer) => answer.request().method() === "PUT" && answer.url().includes("/memos/"),
    );
  await press(page, "memo-save");
  await uploaded;
  await gone(page, "memo-screen");
  await see(page, "memos-row", title);
}

/** Opens the editor from a list that shows the memo. */
export async function openMemo(page, title) {
  await page.getByTestId("memos-row").filter({ hasText: title, visible: true }).first().click();
  await see(page, "memo-screen");
}

/** On the restore screen. */
export async function pickBackup(page, content) {
  const button = page.getByTestId("restore-pick").or(page.getByTestId("restore-file")).first();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: "memo-backup.txt", mimeType: "text/plain", buffer });
}

export async function submitCode(page, code) {
  await type(page, "restore-code", code);
  await press(page, "restore-submit");
}
