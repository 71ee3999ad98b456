import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, gone, press, reload, see, startMonitoring, type } from "./steps/account.js";
import { enterFields, fillMedicalForm, saveMedicalForm } from "./steps/medical.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

test("the medical screens are accessible, keep a draft through a reload, and work offline", async (t) => {
  const phone = await openPhone(t, { reducedMotion: "reduce" });
  const { page, context } = phone;
  const call = await startMonitoring(phone);
  await press(page, "tab-info");

  await press(page, "medical-part-about");
  await type(page, "medical-input-dateOfBirth", "5/3/48");
  await press(page, "medical-save");
  await see(page, "medical-input-dateOfBirth-error");
  await assertAccessible(page, "the form with an ambiguous date");
  await press(page, "medical-born-1948-03-05");
  await saveMedicalForm(page);

  await press(page, "medical-part-allergies");
  await press(page, "medical-none-known");
  await see(page, "medical-empty", "None known");
  await assertAccessible(page, "an empty list");
  await press(page, "medical-add");
  await fillMedicalForm(page, { name: "Latex", severity: "mild" });
  await press(page, "medical-save-and-add");
  await see(page, "toast", "Latex");
  await gone(page, "medical-discard");
  await type(page, "medical-input-name", "Penicillin");
  await press(page, "header-back");
  await press(page, "header-back");
  // Writes take turns, so once this one is done the draft is stored too.
  await enterFields(page, "bloodType", { bloodType: "B+" });

  await reload(page);
  await press(page, "tab-info");
  await see(page, "medical-draft", "Allergies");
  await assertAccessible(page, "Info");
  await press(page, "medical-draft-finish");
  await saveMedicalForm(page);
  await see(page, "medical-part-allergies", "Latex, Penicillin");

  const uploaded = () =>
    page.waitForResponse(
      (answer) => answer.url().endsWith("/medical") && answer.request().method() === "PUT",
    );
  await Promise.all([uploaded(), press(page, `medical-share-${ANN.email}`)]);
  await context.setOffline(true);
  await enterFields(page, "history", { history: "New hip, 2020" });
  await see(page, "medical-behind");
  await press(page, "medical-open-preview");
  await see(page, "medical-preview", "New hip, 2020");

  await Promise.all([uploaded(), context.setOffline(false)]);
  const { allergies, history, dateOfBirth } = await call("GET", "/medical");
  assert.deepEqual(
    { allergies, history, dateOfBirth },
    { allergies: ["Latex", "Penicillin"], history: "New hip, 2020", dateOfBirth: "1948-03-05" },
  );
});
