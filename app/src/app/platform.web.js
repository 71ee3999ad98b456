import i18n, { currentLanguage } from "~/i18n";

// Screen readers choose their voice by this, and browsers the shapes of Chinese characters.
function markLanguage() {
  document.documentElement.lang = currentLanguage();
}
markLanguage();
i18n.on("languageChanged", markLanguage);

export function onFirstScreen() {}
