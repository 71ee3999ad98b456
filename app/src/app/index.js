import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

// `useTranslation` finds the languages only once this has run.
import "~/i18n";

import { keepFresh } from "~/app/keepFresh";
import { onFirstScreen, onLaunch } from "~/app/platform";
import Layout from "~/layout";
import { logUnexpected } from "~/lib/logger";
import { openAccount } from "~/stores/account";
import { ThemeProvider } from "~/theme";
import { FONT_FILES } from "~/theme/fonts";

onLaunch();

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opened, setOpened] = useState(false);
  const ready = opened && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    openAccount().then(() => setOpened(true));
    return keepFresh();
  }, []);
  useEffect(() => {
    if (ready) onFirstScreen().catch((error) => logUnexpected(error, "first screen"));
  }, [ready]);

  return <ThemeProvider>{ready && <Layout />}</ThemeProvider>;
}
