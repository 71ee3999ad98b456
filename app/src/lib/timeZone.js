import { isTimeZone } from "@living-alone/rules/time";
import { getCalendars } from "expo-localization";

let latest = null;

/**
 * The phone's `{ timeZone, uses24hourClock }`. They are asked for again and again, as `Date` keeps the
 * old zone after travel, but that is slow, and so a screen's many dates share one answer.
 */
export function phoneCalendar() {
  if (!latest) Promise.resolve().then(() => (latest = null));
  return (latest ??= getCalendars()[0]);
}

/** Null when the rules don't know the zone. */
export function phoneTimeZone() {
  const { timeZone } = phoneCalendar();
  return isTimeZone(timeZone) ? timeZone : null;
}
