import { localTime, MINUTE, toIso } from "../time.js";

const MINUTES_A_DAY = 24 * 60;
const NEAR = 60;
const STEP = 5;

function minuteOf({ tappedAt, timeZone }) {
  const [hours, minutes] = localTime(tappedAt, timeZone).split(":").map(Number);
  return hours * 60 + minutes;
}

/** The short way round the clock, so that 23:50 is 20 minutes before 00:10. */
const minutesFrom = (start, end) =>
  ((end - start + 1.5 * MINUTES_A_DAY) % MINUTES_A_DAY) - MINUTES_A_DAY / 2;

/**
 * "HH:mm" on the user's own clock, or null without check-ins. It is the middle of their busiest two
 * hours, since an average of mornings and evenings would name a time at which they never tap.
 */
export function usualTime(checkIns) {
  if (checkIns.length === 0) return null;
  const minutes = checkIns.map(minuteOf);
  const { centre, near } = [...new Set(minutes)]
    .map((centre) => ({
      centre,
      near: minutes.filter((minute) => Math.abs(minutesFrom(centre, minute)) <= NEAR),
    }))
    .reduce((busiest, next) => (next.near.length > busiest.near.length ? next : busiest));
  const offsets = near.map((minute) => minutesFrom(centre, minute)).sort((a, b) => a - b);
  const middle = (offsets.length - 1) / 2;
  const usual = centre + (offsets[Math.floor(middle)] + offsets[Math.ceil(middle)]) / 2;
  return toIso(Math.round(usual / STEP) * STEP * MINUTE).slice(11, 16);
}
