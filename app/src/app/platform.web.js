import { enableScreens } from "react-native-screens";

import i18n, { currentLanguage } from "~/i18n";

// Without it, the tabs that are not showing can still be reached by keyboard.
enableScreens();

// Screen readers choose their voice by this, and browsers the shapes of Chinese characters.
function markLanguage() {
  document.documentElement.lang = currentLanguage();
}
markLanguage();
i18n.on("languageChanged", markLanguage);

export async function onFirstScreen() {
  // In development the files change with every edit, and must not be kept.
  if (!__DEV__) await navigator.serviceWorker?.register("/service-worker.js");
}
