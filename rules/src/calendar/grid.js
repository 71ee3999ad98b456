/** A month is "YYYY-MM" and a date "YYYY-MM-DD". Neither has a zone, so no clock change can shift them. */
import moment from "moment-timezone";

import { DAY, toIso } from "../time.js";

export const monthOf = (date) => date.slice(0, 7);

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const addMonths = (month, months) =>
  moment.utc(Date.parse(month)).add(months, "months").format("YYYY-MM");

export const datesOf = (month) =>
  Array.from(
    { length: moment.utc(Date.parse(month)).daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );

/** Rows of seven dates, with null outside the month. `weekStart` is 0 for Sunday, 1 for Monday. */
export function weeksOf(month, weekStart) {
  const dates = datesOf(month);
  const blanks = (moment.utc(Date.parse(month)).day() - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => dates[week * 7 + weekday - blanks] ?? null),
  );
}
