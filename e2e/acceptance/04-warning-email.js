import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, mailTo, passHours, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("4. Warning email", async (t) => {
  const phone = await openPhone(t);
  await startMonitoring(phone, { windowHours: 6 });

  await passHours(phone, 5.9);
  assert.deepEqual(await mailTo(phone.server, ANN.email, "warning"), []);
  await passHours(phone, 0.1);

  const warnings = await mailTo(phone.server, ANN.email, "warning");
  assert.equal(warnings.length, 1);
  assert.match(warnings[0].subject, /Mei/);
  await see(phone.page, "home-state", "Warning");
  await see(phone.page, "home-alert", "We warned Ann");
});
