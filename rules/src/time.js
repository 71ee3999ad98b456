import moment from "moment-timezone";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Zones come from moment-timezone and not from Intl: Hermes rejects some valid ones, and the app
// and the server must put a check-in on the same date.
export const isTimeZone = (name) =>
  typeof name === "string" &&
  /^[A-Za-z][\w/+-]*$/.test(name) &&
  Boolean(moment.tz.zone(name)?.name);

const wallClock = (at, timeZone) =>
  new Date(at - Math.round(moment.tz.zone(timeZone).utcOffset(at) * MINUTE)).toISOString();

/** "YYYY-MM-DD" */
export const localDate = (at, timeZone) => wallClock(at, timeZone).slice(0, 10);

/** "HH:mm" */
export const localTime = (at, timeZone) => wallClock(at, timeZone).slice(11, 16);

export const daysBetween = (earlierDate, laterDate) =>
  (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY;

/** Parsing rolls 30 February over into March, so only a real date comes back the same. */
export const isDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text));

export const toIso = (at) => (at === null ? null : new Date(at).toISOString());

export const fromIso = (text) => (text ? Date.parse(text) : null);
