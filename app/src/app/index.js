import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { keepFresh } from "~/app/keepFresh";
import { onFirstScreen } from "~/app/platform";
import Layout from "~/layout";
import { logUnexpected } from "~/lib/logger";
import { openAccount } from "~/stores/account";
import { FONT_FILES } from "~/theme/fonts";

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

  return ready ? <Layout /> : null;
}
