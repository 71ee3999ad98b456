import { MINUTE } from "@living-alone/rules/time";
import { AppState } from "react-native";

export const isOnScreen = () => AppState.currentState === "active";

/** A tap that was heard before a suspension, and saved after it, would be dated to the waking. */
export const wasSuspendedSince = (phoneTime) => Date.now() - phoneTime > 5 * MINUTE;

/** Calls `handler` whenever the app comes on screen, and now if it is. Gives a function that stops. */
export function whenOnScreen(handler) {
  const changes = AppState.addEventListener("change", (state) => state === "active" && handler());
  if (isOnScreen()) handler();
  return () => changes.remove();
}
