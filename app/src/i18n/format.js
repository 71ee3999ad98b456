/** Times and lists in the user's language. `at` is in epoch milliseconds. */
import { DAY, daysBetween, HOUR, localDate, MINUTE } from "@living-alone/rules/time";
import moment from "moment-timezone";
import "moment/locale/zh-cn";

import { currentLanguage, t } from "~/i18n";
import { now } from "~/lib/clock";
import { phoneCalendar } from "~/lib/timeZone";
import { currentTimeZone } from "~/stores/user";

// Importing a locale makes it the global one.
moment.locale("en");

export const momentLocale = () => (currentLanguage() === "zh-Hans" ? "zh-cn" : "en");

export const momentAt = (at, timeZone = currentTimeZone()) =>
  moment.tz(at, timeZone).locale(momentLocale());

const timePattern = () =>
  t(phoneCalendar().uses24hourClock ? "common.formats.time24" : "common.formats.time");

export const formatTime = (at, timeZone) => momentAt(at, timeZone).format(timePattern());

/** For a time of day given as "HH:mm". */
export const formatClockTime = (time) =>
  moment.utc(time, "HH:mm").locale(momentLocale()).format(timePattern());

export const formatDate = (at, timeZone) => momentAt(at, timeZone).format(t("common.formats.date"));

const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

/** "today at 3:00 PM", or with the date when it is further off. */
export function formatWhen(at) {
  const timeZone = currentTimeZone();
  const time = formatTime(at, timeZone);
  const nearDay = NEAR_DAYS[daysBetween(localDate(now(), timeZone), localDate(at, timeZone))];
  if (nearDay) return t(`common.when.${nearDay}`, { time });
  const then = momentAt(at, timeZone);
  const pattern = then.year() === momentAt(now(), timeZone).year() ? "day" : "date";
  return t("common.when.other", { day: then.format(t(`common.formats.${pattern}`)), time });
}

/** The two largest units, rounded down: "3 h 20 min". */
export function formatDuration(span) {
  const parts =
    span >= 3 * DAY
      ? { days: span / DAY, hours: (span % DAY) / HOUR }
      : { hours: span / HOUR, minutes: (span % HOUR) / MINUTE };
  const words = Object.entries(parts)
    .filter(([, count]) => count >= 1)
    .map(([unit, count]) => t(`common.duration.${unit}`, { count: Math.floor(count) }));
  return words.join(" ") || t("common.duration.underAMinute");
}

/** "Ann, Bo and Cy" */
export function formatList(items) {
  if (items.length < 2) return items.join("");
  return t("common.list.last", {
    others: items.slice(0, -1).join(t("common.list.separator")),
    last: items[items.length - 1],
  });
}

/** For a phrase such as "today at 3:00 PM" that has to stand alone. */
export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
