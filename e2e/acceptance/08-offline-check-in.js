import assert from "node:assert/strict";
import { test } from "node:test";

import { gone, passHours, press, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("8. Offline check-in", async (t) => {
  const phone = await openPhone(t);
  const { page, context, server } = phone;
  const call = await startMonitoring(phone);
  await passHours(phone, 2);
  await see(page, "home-last-check-in", "ago");
  const wentOffline = Date.parse((await call("GET", "/me")).now);

  await context.setOffline(true);
  const attempt = page.waitForRequest((request) => request.url().endsWith("/checkins"));
  await press(page, "home-check-in");
  const tappedAt = (await attempt).postDataJSON().at;
  await see(page, "home-not-synced", "Not synced");

  await server.setClock({ advanceSeconds: 55 * 60 });
  await context.setOffline(false);
  await gone(page, "home-not-synced");

  assert.equal((await call("GET", "/me")).lastCheckInAt, tappedAt);
  assert.ok(Math.abs(Date.parse(tappedAt) - wentOffline) < 60_000);
});
