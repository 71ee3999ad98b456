/** How the server's pages and emails lay out in a browser, in every state that they have. */
import assert from "node:assert/strict";
import { after, test } from "node:test";

import { composeEmail } from "../server/src/emails/index.js";
import { samples } from "../server/testing/samples.js";
import * as views from "../server/src/pages/views/index.js";
import { assertAccessible } from "./support/axe.js";
import { launchBrowser, PHONE } from "./support/browser.js";

const PAGES = { ...views };
const { emails, pages } = samples();
const draw = (model, locale = "en") => PAGES[model.template]({ ...model, locale });

const browser = await launchBrowser();
after(() => browser.close());

const open = async (options) => (await browser.newContext({ ...PHONE, ...options })).newPage();

for (const [locale, colorScheme] of [
  ["en", "light"],
  ["zh-Hans", "dark"],
]) {
  test(`the pages meet WCAG 2.2 AA in ${locale}, ${colorScheme}`, async () => {
    const page = await open({ colorScheme });
    for (const [name, model] of Object.entries(pages)) {
      await page.setContent(draw(model, locale));
      await assertAccessible(page, name);
    }
  });
}

test("long names at twice the text size never scroll sideways on a small phone", async () => {
  const page = await open({ viewport: { width: 320, height: 568 } });
  for (const [name, model] of Object.entries(samples(() => "W".repeat(60)).pages)) {
    await page.setContent(draw(model));
    await page.addStyleTag({ content: "html { font-size: 200% }" });
    assert.equal(await page.locator("html").evaluate((root) => root.scrollWidth), 320, name);
  }
});

test("a usual profile prints on one sheet, without the family's memos", async () => {
  const page = await open();
  await page.emulateMedia({ media: "print" });
  for (const locale of ["en", "zh-Hans"]) {
    await page.setContent(draw(pages.alertPage, locale));
    const printed = await page.locator("body").innerText();
    assert.match(printed, /\+86 138 0013 8000.*4471.*Penicillin.*Warfarin/s);
    assert.doesNotMatch(printed, /Half a tin/);
    const pdf = await page.pdf({ format: "Letter" });
    assert.equal(pdf.toString("latin1").match(/\/Type \/Page\b/g).length, 1);
  }
});

test("a link in the trial inbox's email opens in the whole window", async () => {
  const page = await open();
  const { inviteUrl } = emails.invite;
  await page.route(inviteUrl, (route) => route.fulfill({ body: "The invitation" }));
  const message = {
    ...pages.inboxMessagePage.message,
    ...composeEmail({ ...emails.invite, locale: "en" }),
  };
  await page.setContent(draw({ ...pages.inboxMessagePage, message }));
  await page.frameLocator("iframe").getByRole("link").click();
  await page.waitForURL(inviteUrl);
  assert.equal(await page.locator("body").innerText(), "The invitation");
});
