import { localTime } from "./time.js";

export const NIGHT = { quietStart: "22:00", quietEnd: "07:00" };

export function isQuiet(at, { quietStart, quietEnd }, timeZone) {
  if (!quietStart || !quietEnd) return false;
  const time = localTime(at, timeZone);
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
