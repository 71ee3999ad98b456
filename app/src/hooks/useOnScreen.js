import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

const SETTLE_MS = 700;

/**
 * Reads a store for a screen that may be out of sight. There it catches up only once the store has
 * settled, or when it is shown, so that a hidden tab does not hold up a check-in at its every step.
 */
export default function useOnScreen(store, select = (state) => state) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      let timer;
      const stopWatching = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation.isFocused()) redraw();
        else timer = setTimeout(redraw, SETTLE_MS);
      });
      const stopListening = navigation.addListener("focus", redraw);
      return () => {
        clearTimeout(timer);
        stopWatching();
        stopListening();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
