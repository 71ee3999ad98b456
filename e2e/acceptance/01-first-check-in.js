import assert from "node:assert/strict";
import { test } from "node:test";

import { finishSetup, see, signIn } from "../steps/account.js";
import { seeTodayMarked } from "../steps/calendar.js";
import { openPhone } from "../support/phone.js";

test("1. First check-in at setup", async (t) => {
  const phone = await openPhone(t);
  const { page } = phone;

  await signIn(phone, "mei@example.com");
  await see(page, "window-value", "24 hours");
  await finishSetup(phone, { windowHours: 24 });

  assert.equal(await page.getByTestId("home-state").textContent(), "Safe");
  assert.equal(await page.getByTestId("home-energy-total").textContent(), "10");
  await seeTodayMarked(page);
});
