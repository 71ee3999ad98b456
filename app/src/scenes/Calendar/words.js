import moment from "moment-timezone";

import { currentLanguage, t } from "~/i18n";
import { momentLocale } from "~/i18n/format";

const phrases = new Map();

// A month asks for the same few phrases over a hundred times, which is slow enough to feel.
function phrase(key, count) {
  const id = `${currentLanguage()} ${key} ${count}`;
  if (!phrases.has(id)) phrases.set(id, t(key, { count }));
  return phrases.get(id);
}

/** Words for a date, a month or a year, by the name of a pattern in the locale file. */
export const formatPeriod = (period, pattern) =>
  moment
    .utc(Date.parse(period))
    .locale(momentLocale())
    .format(phrase(`calendar.formats.${pattern}`));

export const weekStart = () => moment.localeData(momentLocale()).firstDayOfWeek();

export function weekdayNames() {
  const names = moment.localeData(momentLocale()).weekdaysMin();
  return [...names.slice(weekStart()), ...names.slice(0, weekStart())];
}

const SPOKEN_STATES = ["missed", "skipped", "unknown", "open"];

/** "Tuesday 5 January, checked in twice" */
export function daySentence({ date, state, count, isToday, hasUnsynced, paused, alert }) {
  const times =
    count === 2 ? phrase("calendar.spoken.twice") : phrase("calendar.spoken.times", count);
  return [
    isToday && phrase("calendar.today"),
    formatPeriod(date, "day"),
    count > 0 && times,
    SPOKEN_STATES.includes(state) && phrase(`calendar.spoken.${state}`),
    hasUnsynced && phrase("calendar.spoken.unsynced"),
    paused && phrase("calendar.spoken.paused"),
    alert && phrase(`calendar.spoken.${alert}`),
  ]
    .filter(Boolean)
    .join(phrase("calendar.spoken.separator"));
}

/** "Los Angeles time (UTC-08:00)" */
export const zoneName = ({ at, timeZone }) =>
  t("calendar.day.zone", {
    place: timeZone.split("/").pop().replaceAll("_", " "),
    offset: moment.tz(at, timeZone).format("Z"),
  });

/** What an entry of a timeline is. Only the end of a running pause can lie ahead. */
export const eventName = ({ event = "checkIn", at }, now) =>
  t(`calendar.events.${event === "pauseEnded" && at > now ? "pauseEnds" : event}`);
