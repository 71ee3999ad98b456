/** A tour of every screen on a small phone. States that take long to reach are scanned where they arise. */
import assert from "node:assert/strict";
import { test } from "node:test";

import { codeIn } from "../server/testing/remote.js";
import {
  ANN,
  confirmContact,
  fillContact,
  gone,
  mailTo,
  passHours,
  press,
  see,
  type,
} from "./steps/account.js";
import { fillMedicalForm, saveMedicalForm } from "./steps/medical.js";
import { writeMemo } from "./steps/memos.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

const SMALL_PHONE = { width: 320, height: 568 };
const SETTINGS = "window quiet-hours pause history voice nfc profile language sign-out delete";
const LONG_NAME = "Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh";
const EMAIL = "wolfeschlegelsteinhausenbergerdorff@example.com";

const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("body *")]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent),
  );

async function inspect(page, testId, label = testId) {
  await see(page, testId);
  await assertAccessible(page, label);
  assert.deepEqual(await overflowing(page), [], label);
}

/** Opens a screen, inspects it once `shown` is there, and leaves it. */
async function visit(page, opener, shown = "header-back") {
  await press(page, opener);
  await inspect(page, shown, opener);
  await press(page, "header-back");
}

const isWhollyInView = (page, testId) =>
  page.getByTestId(testId).evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const shownAt = (y) => element.contains(document.elementFromPoint((left + right) / 2, y));
    return shownAt(top + 2) && shownAt(bottom - 2);
  });

async function tourSetup({ page, server }) {
  await press(page, "welcome-send");
  await inspect(page, "welcome-email-error");
  await type(page, "welcome-email", EMAIL);
  await press(page, "welcome-send");
  await inspect(page, "code-screen");
  await type(page, "code-input", codeIn((await mailTo(server, EMAIL, "code")).at(-1)));
  await press(page, "code-submit");
  await inspect(page, "setup-window");
  await type(page, "profile-name", LONG_NAME);
  await press(page, "setup-next");
  await inspect(page, "setup-contact");
  await fillContact(page, { ...ANN, name: LONG_NAME, shareMedical: true });
  await press(page, "setup-next");
  await inspect(page, "setup-reminders");
  await press(page, "setup-finish");
  await inspect(page, "home-coverage");
  await confirmContact(server, ANN.email);
}

async function tourInfo({ page }) {
  await press(page, "tab-info");
  await visit(page, "medical-part-about");
  await press(page, "medical-part-medications");
  await press(page, "medical-add");
  await fillMedicalForm(page, { name: LONG_NAME });
  await inspect(page, "medical-form");
  await saveMedicalForm(page);
  await inspect(page, "medical-entry-0");
  await press(page, "header-back");
  await visit(page, "medical-open-more", "medical-clear");
  await visit(page, "medical-open-preview");

  await writeMemo(page, { title: LONG_NAME, deliver: true });
  await inspect(page, "info-screen");
  await visit(page, "memos-row", "memo-recipients");
  await visit(page, "memos-all", "memos-list");
  await visit(page, "memos-backup", "backup-code");
  await visit(page, "memos-restore");
}

async function tourAlert(phone) {
  const { page } = phone;
  await press(page, "tab-home");
  await passHours(phone, 12);
  await inspect(page, "instant-reminder");
  await gone(page, "instant-check-in");
  await page.getByTestId("trial-notice").scrollIntoViewIfNeeded();
  await passHours(phone, 36);
  await inspect(page, "home-alert");
  assert.ok(await isWhollyInView(page, "home-state"), "a new state is out of sight");
  const { height } = await page.getByTestId("home-check-in").boundingBox();
  assert.ok(height > 100 && (await isWhollyInView(page, "home-check-in")));

  await press(page, "home-contacts");
  await inspect(page, "contacts-row");

  await press(page, "contacts-row");
  await inspect(page, "contact-screen");
  await press(page, "contact-delete");
  await inspect(page, "dialog");
  await page.setViewportSize({ width: 320, height: 280 });
  assert.ok(await isWhollyInView(page, "dialog-cancel"), "a long question hides its answers");
  await page.setViewportSize(SMALL_PHONE);
  await press(page, "dialog-cancel");
  await press(page, "header-back");
  await press(page, "header-back");
  await press(page, "tab-info");
  await visit(page, "medical-open-releases", "medical-release");
  await press(page, "tab-calendar");
  await inspect(page, "calendar-grid");
}

async function tourSettings({ page, context }) {
  await press(page, "tab-settings");
  await inspect(page, "settings-screen");
  for (const setting of SETTINGS.split(" ")) await visit(page, `settings-${setting}`);

  await context.setOffline(true);
  await page.getByTestId("settings-delete").scrollIntoViewIfNeeded();
  await press(page, "settings-sign-out-others");
  await press(page, "dialog-confirm");
  await inspect(page, "row-error");
  assert.ok(await isWhollyInView(page, "settings-sign-out-others"), "the failure is out of sight");
}

for (const [locale, colorScheme] of [
  ["en-US", "dark"],
  ["zh-CN", "light"],
]) {
  test(`the screens fit a small phone and pass axe: ${locale}, ${colorScheme}`, async (t) => {
    const options = { locale, colorScheme, viewport: SMALL_PHONE, reducedMotion: "reduce" };
    const phone = await openPhone(t, options);
    for (const tour of [tourSetup, tourInfo, tourAlert, tourSettings]) await tour(phone);
  });
}
