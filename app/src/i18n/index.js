import { LOCALES } from "@living-alone/rules/limits";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import locales from "~/i18n/locales";
import { readPreference, writePreference } from "~/storage/preferences";

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_CHOICES = LOCALES.map((value) => ({
  value,
  label: locales[value].common.languageName,
}));

function phoneLanguage() {
  const spoken = getLocales().find(({ languageCode }) => ["en", "zh"].includes(languageCode));
  return spoken?.languageCode === "zh" ? "zh-Hans" : "en";
}

const i18n = createInstance();
i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: "en",
  resources: Object.fromEntries(LOCALES.map((code) => [code, { translation: locales[code] }])),
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export default i18n;

/** For code outside components, which use `useTranslation`. */
export const t = (key, values) => i18n.t(key, values);

export const currentLanguage = () => i18n.language;

export async function loadLanguage() {
  const language = (await readPreference("language")) ?? phoneLanguage();
  if (language !== currentLanguage()) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language) {
  await Promise.all([i18n.changeLanguage(language), writePreference("language", language)]);
}
