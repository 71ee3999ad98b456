import { isTimeZone } from "@living-alone/rules/time";
import { getCalendars } from "expo-localization";

/** Null when the rules don't know the zone. Read each time, as `Date` keeps the old one after travel. */
export function phoneTimeZone() {
  const { timeZone } = getCalendars()[0];
  return isTimeZone(timeZone) ? timeZone : null;
}
