import assert from "node:assert/strict";
import { test } from "node:test";
import { until } from "../../server/testing/until.js";
import { gone, press, see, startMonitoring } from "../steps/account.js";
import { assertAccessible } from "../support/axe.js";
import { openPhone } from "../support/phone.js";

test("2. Reminder", async (t) => {
  const phone = await openPhone(t, { permissions: ["notifications"] });
  const { page, server } = phone;
  const pushed = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => pushed.push(JSON.parse(payload).type)),
  );
  const call = await startMonitoring(phone, { windowHours: 6 });
  await see(page, "home-state", "Safe");

  await server.setClock({ advanceSeconds: 3 * 3600 });

  await see(page, "home-state", "Reminded");
  await see(page, "instant-reminder", "your contacts will be told");
  const reminder = await until(async () =>
    (await call("GET", "/alerts")).find(({ status }) => status === "sent"),
  );
  assert.deepEqual([reminder.kind, reminder.channel], ["reminder", "push"]);
  assert.equal(pushed.filter((type) => type === "reminder").length, 1);
  await assertAccessible(page, "The instant reminder");

  await press(page, "tab-settings");
  await press(page, "instant-check-in");
  await press(page, "tab-home");
  await see(page, "home-state", "Safe");
  await gone(page, "instant-reminder");
});
