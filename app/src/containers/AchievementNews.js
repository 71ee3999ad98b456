import { progressOf } from "@living-alone/rules/energy";
import { useEffect } from "react";
import { AppState } from "react-native";

import { t } from "~/i18n";
import { formatList } from "~/i18n/format";
import { logUnexpected } from "~/lib/logger";
import { takeNewAchievements, useAchievements } from "~/stores/achievements";
import { showToast, useFeedback } from "~/stores/feedback";
import { useUser } from "~/stores/user";

// Only what the server has confirmed, as an unsent tap may yet be re-dated. It waits for a reader,
// and for the toast that says whether the check-in got through.
async function announceNews() {
  const { me } = useUser.getState();
  const mustWait = AppState.currentState !== "active" || useFeedback.getState().toast;
  // The first look says nothing, and one put off would take a fresh unlock for old news.
  const isFirstLook = !useAchievements.getState().seen;
  if (!me || (mustWait && !isFirstLook)) return;
  const codes = await takeNewAchievements(progressOf(me).unlocked);
  if (codes.length === 0) return;
  const names = formatList(codes.map((code) => t(`calendar.achievements.names.${code}`)));
  showToast(t("calendar.achievements.news", { count: codes.length, names }), { tone: "info" });
}

/** A toast and not a dialog, so that nothing ever stands before "I'm safe". */
export default function AchievementNews() {
  useEffect(() => {
    const look = () => announceNews().catch((error) => logUnexpected(error, "achievements"));
    const foreground = AppState.addEventListener("change", look);
    const stops = [useUser.subscribe(look), useFeedback.subscribe(look), () => foreground.remove()];
    look();
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
