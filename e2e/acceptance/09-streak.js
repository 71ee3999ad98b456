import assert from "node:assert/strict";
import { test } from "node:test";

import { passHours, press, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("9. Streak", async (t) => {
  const phone = await openPhone(t);
  const { page, server } = phone;
  await server.setClock({ now: "2030-03-04T08:00:00Z" });
  await startMonitoring(phone, { windowHours: 26 });
  for (let day = 2; day <= 7; day += 1) {
    await passHours(phone, 24);
    await see(page, "home-energy-today", /^0$/);
    await Promise.all([page.waitForResponse("**/checkins"), press(page, "home-check-in")]);
    await see(page, "home-streak", String(day));
  }
  await see(page, "toast", /New achievement.*7 days in a row/);

  await press(page, "tab-calendar");
  await see(page, "achievement-streak7", "Unlocked on 10 Mar 2030");
  await see(page, "achievement-streak30", "7 of 30 days");
  await see(page, "calendar-summary", "Checked in on 7 of 7 days");
  assert.equal(await page.getByTestId("calendar-streak").innerText(), "7");
  assert.equal(await page.getByTestId("calendar-energy").innerText(), "70");
});
