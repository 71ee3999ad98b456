/** A touch of a tag opens the app with the tag's address. */
import { SECOND } from "@living-alone/rules/time";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import { checkInWithFeedback } from "~/containers/CheckInButton";
import { t } from "~/i18n";
import { wasSuspendedSince, whenOnScreen } from "~/lib/foreground";
import { logUnexpected } from "~/lib/logger";
import { isScanning } from "~/nfc/reader";
import { openAccount } from "~/stores/account";
import { showToast } from "~/stores/feedback";
import { secretOfTag, whoseTag } from "~/stores/handsFree";

// One touch can arrive both as an event and as the address that brought the app on screen.
const SAME_TOUCH = 2 * SECOND;

async function checkInByTag(secret) {
  const touchedAt = Date.now();
  const status = await openAccount();
  if (status !== "open") return showToast(t(`home.outcome.${status}`), { tone: "danger" });
  showToast(t("handsFree.nfc.checking"), { tone: "info" });
  const owner = await whoseTag(secret);
  if (wasSuspendedSince(touchedAt))
    return showToast(t("home.outcome.unavailable"), { tone: "danger" });
  if (owner === "ours") return checkInWithFeedback("nfc");
  return showToast(t(`handsFree.nfc.touched.${owner}`), { tone: "caution" });
}

/** Gives a function that stops it. plugins/withoutReplayedTags keeps Android's replays from here. */
export function listenForTags() {
  let last = { url: null, at: 0 };

  function take(url) {
    // Left in place, it would be read again each time that the app comes on screen.
    clearInitialURL();
    const secret = secretOfTag(url);
    const repeated = url === last.url && Math.abs(Date.now() - last.at) < SAME_TOUCH;
    if (!secret || repeated || isScanning()) return;
    last = { url, at: Date.now() };
    checkInByTag(secret).catch((error) => {
      logUnexpected(error, "tags");
      showToast(t("home.outcome.unavailable"), { tone: "danger" });
    });
  }

  const links = addEventListener("url", ({ url }) => take(url));
  // There is no event when the address starts the app, or a new activity in a running one.
  const stop = whenOnScreen(() => take(getLinkingURL()));
  return () => {
    links.remove();
    stop();
  };
}
