import { SECOND } from "@living-alone/rules/time";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { now, serverTimeAt, useClock } from "~/lib/clock";

const LOOK_EVERY = 10 * SECOND;

/**
 * The server's time, fresh soon after each whole `unit` of it, on returning to the app, and when it
 * is corrected. Every zone's midnight is on a whole minute.
 */
export default function useNow(unit = LOOK_EVERY) {
  const offset = useClock((clock) => clock.offset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const tick = () => setPhoneTime(Date.now());
    const isOld = () => Math.floor(now() / unit) !== Math.floor(serverTimeAt(phoneTime) / unit);
    const timer = setInterval(() => isOld() && tick(), LOOK_EVERY);
    const foreground = AppState.addEventListener("change", tick);
    const unsubscribe = useClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
      unsubscribe();
    };
  }, [unit, phoneTime]);
  return phoneTime + offset;
}
