/**
 * Energy, streaks and achievements. They follow from the set of dates with a check-in, but are kept
 * as a small running summary, so that a check-in costs the same after ten years as on the first day.
 */
import { DAY, daysBetween, fromIso } from "./time.js";

const ENERGY_PER_DAY = 10;
export const STREAK_GOALS = { streak3: 3, streak7: 7, streak30: 30, streak100: 100 };
export const ACHIEVEMENT_CODES = [...Object.keys(STREAK_GOALS), "firstNfc"];

// An accepted check-in is at most 6 h old and zones span 26 h, so it lands among the last four
// credited dates, and one more is needed to know the streak that led up to them.
const RECENT_DAYS = 5;

/**
 * `recentDays` is oldest first: `{ date, streak, first, last }`, where `first` and `last` are the
 * `{ at, timeZone }` of the date's outermost check-ins. `unlocked` maps achievement codes to times.
 */
export const NO_PROGRESS = { total: 0, bestStreak: 0, recentDays: [], unlocked: {} };

/** The progress held in an answer of `GET /me`. */
export const progressOf = ({ energy: { total, bestStreak, recentDays }, achievements }) => ({
  total,
  bestStreak,
  recentDays,
  unlocked: Object.fromEntries(
    achievements
      .filter(({ unlockedAt }) => unlockedAt)
      .map(({ code, unlockedAt }) => [code, fromIso(unlockedAt)]),
  ),
});

/** Whether `later` carries on the streak of `earlier`, the credited day before it. */
export function continuesStreak(earlier, later) {
  const gap = daysBetween(earlier.date, later.date);
  const lostToDateLine =
    gap === 2 &&
    later.first.at - earlier.last.at < DAY &&
    later.first.timeZone !== earlier.last.timeZone;
  return gap === 1 || lostToDateLine;
}

function withCheckIn(days, { at, timeZone, localDate }) {
  const edge = { at, timeZone };
  const day = days.find(({ date }) => date === localDate) ?? {
    date: localDate,
    streak: 1,
    first: edge,
    last: edge,
  };
  return [
    ...days.filter(({ date }) => date < localDate),
    {
      ...day,
      first: at < day.first.at ? edge : day.first,
      last: at > day.last.at ? edge : day.last,
    },
    ...days.filter(({ date }) => date > localDate),
  ];
}

function withStreaks(days) {
  const counted = days.slice(0, 1);
  for (const day of days.slice(1)) {
    const previous = counted[counted.length - 1];
    counted.push({ ...day, streak: continuesStreak(previous, day) ? previous.streak + 1 : 1 });
  }
  return counted;
}

/** Unlocks what `progress` and this check-in have earned. A merged check-in gets only this. */
export function unlock(progress, { at, source }) {
  const isEarned = (code) =>
    code === "firstNfc" ? source === "nfc" : progress.bestStreak >= STREAK_GOALS[code];
  const fresh = ACHIEVEMENT_CODES.filter((code) => !(code in progress.unlocked) && isEarned(code));
  if (fresh.length === 0) return progress;
  return {
    ...progress,
    unlocked: { ...progress.unlocked, ...Object.fromEntries(fresh.map((code) => [code, at])) },
  };
}

/** False only after a clock has jumped back by days; `recount` is then the way. */
export const canCredit = ({ recentDays }, checkIn) =>
  recentDays.length < RECENT_DAYS || checkIn.localDate > recentDays[0].date;

/** Adds a check-in, `{ at, timeZone, localDate, source }`. Adding it again changes nothing. */
export function credit(progress, checkIn) {
  if (!canCredit(progress, checkIn)) return unlock(progress, checkIn);
  const days = withStreaks(withCheckIn(progress.recentDays, checkIn));
  const credited = {
    total: progress.total + (days.length - progress.recentDays.length) * ENERGY_PER_DAY,
    bestStreak: Math.max(progress.bestStreak, ...days.map(({ streak }) => streak)),
    recentDays: days.slice(-RECENT_DAYS),
    unlocked: progress.unlocked,
  };
  return unlock(credited, checkIn);
}

export const recount = (checkIns, unlocked = {}) =>
  [...checkIns]
    .sort((a, b) => daysBetween(b.localDate, a.localDate) || a.at - b.at)
    .reduce(credit, { ...NO_PROGRESS, unlocked });

/** The figures to show on the local date `today`. */
export function energyOn({ total, bestStreak, recentDays }, today) {
  const latest = recentDays[recentDays.length - 1];
  return {
    total,
    today: recentDays.some(({ date }) => date === today) ? ENERGY_PER_DAY : 0,
    streakDays: latest && daysBetween(latest.date, today) <= 1 ? latest.streak : 0,
    bestStreak,
    lastCreditedDate: latest?.date ?? null,
  };
}
