import assert from "node:assert/strict";
import { test } from "node:test";

import { finishSetup, gone, press, reload, see, signIn, type } from "./steps/account.js";
import { openPhone } from "./support/phone.js";

test("the browser's Back goes back inside the app, and leaves it only from Home", async (t) => {
  const phone = await openPhone(t, { path: null });
  const { page, server } = phone;
  const settledAt = (depth) =>
    page.waitForFunction((wanted) => (history.state?.depth ?? 0) === wanted, depth);
  async function backFrom(depth, testId) {
    await settledAt(depth);
    await page.goBack();
    if (testId) await see(page, testId);
  }
  await page.goto("/healthz");
  await page.goto("/");
  await signIn(phone, "mei@example.com");
  await type(page, "profile-name", "Mei");
  await press(page, "setup-next");
  await see(page, "contact-name");
  await backFrom(1, "profile-name");
  await finishSetup(phone);
  await settledAt(0);

  await press(page, "tab-settings");
  await press(page, "settings-profile");
  await type(page, "profile-name", "Mei Lin");
  await backFrom(2, "dialog");
  await backFrom(2);
  await gone(page, "dialog");
  assert.equal(await page.getByTestId("profile-name").inputValue(), "Mei Lin");
  await backFrom(2, "dialog");
  await press(page, "dialog-confirm");
  await see(page, "settings-screen");
  await backFrom(1, "home-state");

  await press(page, "tab-settings");
  await press(page, "settings-contacts");
  await settledAt(2);
  assert.equal(page.url(), `${server.url}/`);
  await reload(page);
  await see(page, "home-state");
  await backFrom(0);
  assert.equal(page.url(), `${server.url}/healthz`);
});
