/** Steps through the medical screens. Each starts and ends on the Info tab. */
import { gone, press, type } from "./account.js";

const CHOSEN = ["bloodType", "severity"];

export async function fillMedicalForm(page, fields) {
  for (const [name, value] of Object.entries(fields)) {
    if (CHOSEN.includes(name)) await press(page, `medical-input-${name}-${value}`);
    else await type(page, `medical-input-${name}`, value);
  }
}

export async function saveMedicalForm(page) {
  await press(page, "medical-save");
  await gone(page, "medical-form");
}

export async function enterFields(page, part, fields) {
  await press(page, `medical-part-${part}`);
  await fillMedicalForm(page, fields);
  await saveMedicalForm(page);
}

export async function enterList(page, part, entries) {
  await press(page, `medical-part-${part}`);
  for (const entry of entries) {
    await press(page, "medical-add");
    await fillMedicalForm(page, entry);
    await saveMedicalForm(page);
  }
  await press(page, "header-back");
  await gone(page, "medical-list");
}
