import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, mailTo, passHours, press, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("11. Pause", async (t) => {
  const phone = await openPhone(t);
  const { page, server } = phone;
  const call = await startMonitoring(phone, { windowHours: 6 });
  await press(page, "tab-settings");
  await press(page, "settings-pause");
  await press(page, "pause-length-2");
  await press(page, "pause-save");
  await press(page, "tab-home");
  await see(page, "home-state", "Paused");
  const mailBefore = await server.mail();

  for (const hours of [3, 3, 6, 35.9]) await passHours(phone, hours);

  await see(page, "home-state", "Paused");
  assert.deepEqual(await server.mail(), mailBefore);
  assert.deepEqual(await call("GET", "/alerts"), []);

  await passHours(phone, 0.2);
  await see(page, "home-state", "Safe");
  await passHours(phone, 6);
  assert.equal((await mailTo(server, ANN.email, "warning")).length, 1);
});
