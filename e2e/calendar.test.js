import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { peopleOf } from "../server/testing/people.js";
import { gone, press, see, signIn } from "./steps/account.js";
import { seeDay, swipeMonth } from "./steps/calendar.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone, openSandbox } from "./support/phone.js";

/** A March with a run, an emergency, a journey, a late tap and a pause. */
async function liveThroughMarch(server) {
  const on = (day, time) => `2030-03-${String(day).padStart(2, "0")}T${time}:00Z`;
  await server.setClock({ now: on(2, "08:00") });
  const user = await peopleOf(server).signUp("mei@example.com", { windowHours: 30 });
  await user.addContact({ email: "ann@example.com" });
  async function checkIn(now, fields) {
    await server.setClock({ now });
    await user.checkIn({ timeZone: "UTC", ...fields });
  }
  for (const day of [2, 3, 4, 5]) await checkIn(on(day, "08:00"));
  await checkIn(on(5, "11:30"), { source: "nfc", timeZone: "Asia/Tokyo" });
  for (const now of [on(6, "17:30"), on(7, "23:30")]) await server.setClock({ now });
  await checkIn(on(9, "08:00"), { at: on(8, "20:00") });
  await user.call("PUT", "/me", { pausedUntil: on(12, "00:00") });
  await checkIn(on(12, "08:00"));
}

test("a new, narrow phone shows, pages through and exports the whole history", async (t) => {
  const server = await openSandbox(t);
  await liveThroughMarch(server);
  const phone = await openPhone(t, { server, viewport: { width: 320, height: 568 } });
  const { page } = phone;
  await signIn(phone, "mei@example.com");
  await press(page, "tab-calendar");

  await seeDay(page, "2030-03-05", /^Tuesday 5 March, checked in twice$/);
  await seeDay(page, "2030-03-01", /^Friday 1 March$/);
  await seeDay(page, "2030-03-08", "missed, an emergency was raised");
  await seeDay(page, "2030-03-10", /March, monitoring paused$/);
  await see(page, "calendar-summary", /6 of 11 days.*8:00 AM/);
  const { x, width } = await page.getByTestId("calendar-day-2030-03-09").boundingBox();
  assert.ok(width >= 44 && x + width <= 320, `Saturday is ${width} wide at ${x}`);
  await assertAccessible(page, "the month");

  await press(page, "calendar-day-2030-03-05");
  await see(page, "calendar-entry", /8:30 PM.*NFC tag.*Tokyo time \(UTC\+09:00\)/);
  await press(page, "calendar-details-close");
  await press(page, "calendar-day-2030-03-09");
  await see(page, "calendar-entry", "You tapped on 8 Mar 2030 at 8:00 PM");
  await assertAccessible(page, "a day");
  await press(page, "calendar-details-close");
  await gone(page, "calendar-details");

  await swipeMonth(page, 160);
  await see(page, "calendar-title", "February 2030");
  await press(page, "calendar-title");
  await see(page, "calendar-year-total", "6 days");
  await assertAccessible(page, "the year");
  await press(page, "calendar-previous");
  await press(page, "calendar-month-2029-07");
  await see(page, "calendar-title", "July 2029");
  await press(page, "calendar-today");
  await seeDay(page, "2030-03-12", "Today, Tuesday 12 March, checked in once");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "calendar-export"),
  ]);
  const lines = (await readFile(await download.path(), "utf8")).split("\r\n");
  assert.equal(download.suggestedFilename(), "check-ins-2030-03-12.csv");
  assert.match(lines[0], /^\uFEFFDate,Time,Time zone,Event,Source,/);
  assert.equal(lines.filter((line) => line.includes(",Check-in,")).length, 7);
  assert.ok(lines.includes("2030-03-09,08:00,UTC,Check-in,Button,2030-03-08 20:00,"));
});
