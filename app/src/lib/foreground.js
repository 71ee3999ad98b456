import { AppState } from "react-native";

export const isOnScreen = () => AppState.currentState === "active";

/** Calls `handler` whenever the app comes on screen, and now if it is. Gives a function that stops. */
export function whenOnScreen(handler) {
  const changes = AppState.addEventListener("change", (state) => state === "active" && handler());
  if (isOnScreen()) handler();
  return () => changes.remove();
}
