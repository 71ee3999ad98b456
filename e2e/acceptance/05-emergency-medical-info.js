import assert from "node:assert/strict";
import { test } from "node:test";

import { linkIn } from "../../server/testing/remote.js";
import { until } from "../../server/testing/until.js";
import { ANN, mailTo, passHours, press, see, startMonitoring } from "../steps/account.js";
import { enterFields, enterList } from "../steps/medical.js";
import { writeMemo } from "../steps/memos.js";
import { assertAccessible } from "../support/axe.js";
import { openPhone } from "../support/phone.js";

const WAY_IN = "Key safe 4471";

test("5. Emergency with medical info", async (t) => {
  const phone = await openPhone(t, { reducedMotion: "reduce" });
  const { page, server } = phone;
  const contact = { ...ANN, shareMedical: true };
  const call = await startMonitoring(phone, { windowHours: 6, contact });

  await press(page, "tab-info");
  await enterFields(page, "about", {
    dateOfBirth: "25 March 1948",
    address: "武康路18号 🏠",
    howToGetIn: WAY_IN,
  });
  await enterList(page, "medications", [
    { name: "Warfarin", dose: "3 mg", schedule: "evening" },
    { name: "<b>二甲双胍</b>" },
  ]);
  await enterFields(page, "bloodType", { bloodType: "AB-" });
  await until(async () => (await call("GET", "/medical")).bloodType === "AB-");
  await writeMemo(page, { title: "The cat", body: "Feed Miso twice a day", deliver: true });
  await writeMemo(page, { title: "My diary", body: "For my eyes only" });

  await passHours(phone, 12);

  const [email] = await mailTo(server, ANN.email, "emergency");
  assert.ok(email.text.includes("Warfarin") && !email.text.includes(WAY_IN));
  const { page: alert } = await openPhone(t, { server, path: linkIn(email, "alert") });
  const shown = await alert.locator("body").innerText();
  const released = ["AB-", "Warfarin (3 mg, evening)", "<b>二甲双胍</b>", "Feed Miso twice a day"];
  for (const text of [...released, WAY_IN]) assert.ok(shown.includes(text), text);
  assert.doesNotMatch(await alert.content(), /My diary|For my eyes only/);

  await press(page, "medical-open-preview");
  await see(page, "medical-brief-line");
  const texts = async (locator) => (await locator.allTextContents()).map((text) => text.trim());
  const previewed = (testId) => texts(page.getByTestId(testId));
  assert.deepEqual(
    await previewed("medical-brief-label"),
    await texts(alert.locator("#medical dt")),
  );
  assert.deepEqual(
    await previewed("medical-brief-line"),
    await texts(alert.locator("#medical dd :is(li, p)")),
  );
  for (const line of await previewed("medical-script-line")) assert.ok(shown.includes(line), line);

  await press(page, "header-back");
  await press(page, "medical-open-releases");
  await see(page, "medical-release", /Ann.*Emailed.*first opened/);
  await assertAccessible(page, "the sharing history");
});
