import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, fillContact, passHours, press, see, signIn, type } from "./steps/account.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

const SMALL_PHONE = { width: 320, height: 568 };
const SETTINGS = "window quiet-hours pause history profile language sign-out delete".split(" ");
const LONG_NAME = "Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh";

const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("#root *")]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent),
  );

for (const [locale, colorScheme] of [
  ["en-US", "dark"],
  ["zh-CN", "light"],
]) {
  test(`the screens fit a small phone and pass axe: ${locale}, ${colorScheme}`, async (t) => {
    const phone = await openPhone(t, { locale, colorScheme, viewport: SMALL_PHONE });
    const { page } = phone;
    async function inspect(testId) {
      await see(page, testId);
      await assertAccessible(page, testId);
      assert.deepEqual(await overflowing(page), [], testId);
    }

    await press(page, "welcome-send");
    await inspect("welcome-email-error");
    await signIn(phone, "mei@example.com");
    await inspect("setup-window");
    await type(page, "profile-name", LONG_NAME);
    await press(page, "setup-next");
    await inspect("setup-contact");
    await fillContact(page, { ...ANN, name: LONG_NAME, shareMedical: true });
    await press(page, "setup-next");
    await inspect("setup-reminders");
    await press(page, "setup-finish");
    await see(page, "home-last-check-in");

    await passHours(phone, 24);
    await inspect("home-alert");
    const button = await page.getByTestId("home-check-in").boundingBox();
    assert.ok(button.height > 100 && button.y + button.height < SMALL_PHONE.height);
    await press(page, "home-contacts");
    await inspect("contacts-row");
    await press(page, "header-back");

    await press(page, "tab-settings");
    await inspect("settings-screen");
    for (const setting of SETTINGS) {
      await press(page, `settings-${setting}`);
      await inspect("header-back");
      await press(page, "header-back");
    }
  });
}
