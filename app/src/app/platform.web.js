import { enableScreens } from "react-native-screens";

// Screen readers ignore a live region that appears together with its first message.
import "~/lib/announce";

import i18n, { currentLanguage } from "~/i18n";

// Screen readers choose their voice by this, and browsers the shapes of Chinese characters.
function markLanguage() {
  document.documentElement.lang = currentLanguage();
}

export function onLaunch() {
  // Without it, the tabs that are not showing can still be reached by keyboard.
  enableScreens();
  markLanguage();
  i18n.on("languageChanged", markLanguage);
}

export async function onFirstScreen() {
  // In development the files change with every edit, and must not be kept.
  if (!__DEV__) await navigator.serviceWorker?.register("/service-worker.js");
}
