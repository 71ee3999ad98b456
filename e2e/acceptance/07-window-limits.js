import assert from "node:assert/strict";
import { test } from "node:test";

import { press, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("7. Window limits", async (t) => {
  const phone = await openPhone(t);
  const { page } = phone;
  const call = await startMonitoring(phone);
  await press(page, "tab-settings");

  for (const { limit, edge, key, button } of [
    { limit: 6, edge: 0, key: "ArrowLeft", button: "window-less" },
    { limit: 48, edge: page.viewportSize().width - 1, key: "ArrowRight", button: "window-more" },
  ]) {
    await press(page, "settings-window");
    const slider = page.getByRole("slider");
    await slider.hover();
    const { y, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(edge, y + height / 2, { steps: 5 });
    await page.mouse.up();
    await see(page, "window-value", new RegExp(`^${limit} hours$`));

    await slider.press(key);
    await press(page, button);
    assert.equal(await slider.getAttribute("aria-valuenow"), String(limit));
    await press(page, "window-save");
    await see(page, "settings-window", `${limit} hours`);
    assert.equal((await call("GET", "/me")).windowHours, limit);
  }
});
