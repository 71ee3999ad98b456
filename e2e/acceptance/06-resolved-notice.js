import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, mailTo, passHours, press, see, startMonitoring } from "../steps/account.js";
import { openPhone } from "../support/phone.js";

test("6. Resolved notice", async (t) => {
  const phone = await openPhone(t);
  await startMonitoring(phone);
  await passHours(phone, 24);
  await see(phone.page, "home-state", "Warning");

  await press(phone.page, "home-check-in");

  await see(phone.page, "home-state", "Safe");
  const kinds = (await mailTo(phone.server, ANN.email)).map(({ kind }) => kind);
  assert.deepEqual(kinds, ["invite", "warning", "resolved"]);
});
