import { SECOND } from "@living-alone/rules/time";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useClock } from "~/lib/clock";

/** The server's time, fresh every `interval`, on returning to the app, and when it is corrected. */
export default function useNow(interval = 10 * SECOND) {
  const offset = useClock((clock) => clock.offset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const tick = () => setPhoneTime(Date.now());
    const timer = setInterval(tick, interval);
    const foreground = AppState.addEventListener("change", tick);
    const unsubscribe = useClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
      unsubscribe();
    };
  }, [interval]);
  return phoneTime + offset;
}
