import { HOUR, localDate, SECOND } from "./time.js";

const MAX_TAP_AGE = 6 * HOUR;
export const MERGE_WITHIN = 60 * SECOND;

export const isStaleTap = (tappedAt, now) => now - tappedAt > MAX_TAP_AGE;

/** Dates a tap that arrives at `now`. `tappedAt` differs from `at` only when it came too late. */
export function acceptTap({ at, timeZone }, now) {
  const tappedAt = Math.min(at ?? now, now);
  const accepted = isStaleTap(tappedAt, now) ? now : tappedAt;
  return { at: accepted, tappedAt, timeZone, localDate: localDate(accepted, timeZone) };
}

/** The stored check-in that stands for this one too, if there is one. */
export const mergeTarget = (checkIn, stored) =>
  stored.find(
    (other) =>
      other.localDate === checkIn.localDate && Math.abs(other.at - checkIn.at) <= MERGE_WITHIN,
  );
