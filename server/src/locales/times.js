import { localDate, localTime, MINUTE } from "@living-alone/rules/time";

import { wordsFor } from "./index.js";

const MINUTES_A_DAY = 24 * 60;
const zoneNames = new Map();

function lookUpZoneName(locale, timeZone, now) {
  try {
    return new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: "longGeneric" })
      .formatToParts(now)
      .find((part) => part.type === "timeZoneName").value;
  } catch {
    // Our zones are newer than Node's own list, and an alert must go out for those too.
    return timeZone;
  }
}

function zoneName(locale, timeZone, now) {
  const key = `${locale} ${timeZone.toLowerCase()}`;
  if (!zoneNames.has(key)) zoneNames.set(key, lookUpZoneName(locale, timeZone, now));
  return zoneNames.get(key);
}

// The longer the span, the coarser: nobody needs the minutes of a day's silence.
function unitsOf(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours < 3) return { hours, minutes: minutes % 60 };
  if (hours < 48) return { hours };
  return { days: Math.floor(minutes / MINUTES_A_DAY), hours: hours % 24 };
}

/** Puts times into words, on the clock of `timeZone` and as seen from `now`. */
export function timesFor({ locale, timeZone, now }) {
  const words = wordsFor(locale).time;

  /** "25 hours" */
  const span = (milliseconds) =>
    Object.entries(unitsOf(Math.max(1, Math.round(milliseconds / MINUTE))))
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => words[unit](count))
      .join(words.betweenUnits);

  /** "25 hours ago" */
  function relative(at) {
    if (Math.abs(at - now) < MINUTE) return at > now ? words.inAMoment : words.justNow;
    return at > now ? words.ahead(span(at - now)) : words.ago(span(now - at));
  }

  /** "Tuesday 5 January at 9:14 pm, China Standard Time" */
  function clock(at) {
    const date = localDate(at, timeZone);
    const [year, month, day] = date.split("-").map(Number);
    const [hour, minute] = localTime(at, timeZone).split(":");
    return words.clock({
      year: localDate(now, timeZone).startsWith(year) ? null : year,
      month,
      day,
      weekday: new Date(date).getUTCDay(),
      hour: Number(hour),
      dial: `${hour % 12 || 12}:${minute}`,
      zone: zoneName(locale, timeZone, now),
    });
  }

  return { span, relative, clock, full: (at) => words.full(clock(at), relative(at)) };
}
