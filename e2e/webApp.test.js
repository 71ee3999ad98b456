import assert from "node:assert/strict";
import { test } from "node:test";

import {
  gone,
  passHours,
  press,
  reload,
  returnToApp,
  see,
  startMonitoring,
} from "./steps/account.js";
import { storedNames } from "./steps/browserStorage.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

test("with the server gone the app still opens, and keeps a tap across a reload", async (t) => {
  const phone = await openPhone(t, { serviceWorkers: "allow" });
  const { page, context, server } = phone;
  await startMonitoring(phone);
  await passHours(phone, 3);
  await see(page, "home-last-check-in", "ago");
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

  await reload(page);
  await see(page, "home-offline");
  await press(page, "home-check-in");
  await see(page, "home-not-synced");
  await reload(page);
  await see(page, "home-not-synced");
});

test("two tabs keep each other's taps, and sign out together", async (t) => {
  const phone = await openPhone(t);
  const { page, context, server } = phone;
  const call = await startMonitoring(phone);
  const second = await context.newPage();
  await second.goto("/");
  await see(second, "home-state");

  await context.route("**/checkins", (route) => route.abort());
  for (const tab of [page, second]) {
    await passHours({ page: tab, server }, 1);
    await see(tab, "home-last-check-in", tab === page ? /1 h|59 min/ : /2 h|1 h 59/);
    await press(tab, "home-check-in");
    await see(tab, "toast", "not sent yet");
  }
  await see(page, "home-not-synced");
  await second.close();
  await context.unroute("**/checkins");
  await reload(page);
  await see(page, "home-last-check-in", "just now");
  await returnToApp(page);
  assert.equal((await call("GET", "/checkins?after=0")).length, 3);

  const third = await context.newPage();
  await third.goto("/");
  for (const id of ["tab-settings", "settings-sign-out", "sign-out-erase", "sign-out-confirm"]) {
    await press(third, id);
  }
  await press(third, "dialog-confirm");
  await see(page, "welcome-screen");
  assert.deepEqual(await storedNames(page), []);
});

test("the keyboard alone reaches the button, a switch and a dialog", async (t) => {
  const phone = await openPhone(t);
  const { page } = phone;
  await startMonitoring(phone);
  async function tabTo(testId, key) {
    for (let presses = 0; presses < 40; presses += 1) {
      await page.keyboard.press("Tab");
      const focused = await page.evaluate(() => ({
        testId: document.activeElement.dataset.testid,
        hidden: Boolean(document.activeElement.closest('[aria-hidden="true"]')),
      }));
      assert.ok(!focused.hidden, `${focused.testId} is on a screen that is not showing`);
      if (focused.testId === testId) return page.keyboard.press(key);
    }
    assert.fail(`Tab never reaches ${testId}`);
  }

  await passHours(phone, 3);
  await tabTo("home-check-in", "Space");
  await see(page, "home-last-check-in", "just now");
  await tabTo("tab-settings", "Enter");
  await tabTo("settings-sign-out", "Enter");
  await tabTo("sign-out-erase", "Space");
  await tabTo("sign-out-confirm", "Enter");
  await see(page, "dialog");
  await assertAccessible(page, "a dialog");
  await page.keyboard.press("Escape");
  await gone(page, "dialog");
});
