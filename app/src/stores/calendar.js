import { addMonths, monthOf } from "@living-alone/rules/calendar/grid";
import { datesNeeded } from "@living-alone/rules/calendar/month";
import { withUnsynced } from "@living-alone/rules/calendar/record";
import { localDate } from "@living-alone/rules/time";
import { create } from "zustand";

import { readAllCheckIns, readCheckIns, readDatesIn, readFirstDate } from "~/db/checkIns";
import { now } from "~/lib/clock";
import { Failure } from "~/lib/failure";
import { loadAchievements, unloadAchievements } from "~/stores/achievements";
import { pullCheckIns, pullHistory, readHistory } from "~/stores/calendarSync";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";
import { asCheckIns, useTaps } from "~/stores/taps";
import { currentTimeZone } from "~/stores/user";

/**
 * - `month` is the one chosen, or null to follow today. `year` is set while the overview is open.
 * - `read` is what was last read from the database: one month and its neighbours, so that a swipe
 *   needs no wait and ten years cost no more than one.
 * - `landing` holds taps that have left the queue but are not in `read` yet, lest their day blink.
 * - `syncFailed` is about the last attempt.
 */
export const useCalendar = create(() => ({
  month: null,
  year: null,
  read: null,
  landing: [],
  syncFailed: false,
}));

const today = () => localDate(now(), currentTimeZone());

export const rereadCalendar = syncTask("reading the calendar", async ({ db, signal }) => {
  const { month: chosen, year, landing } = useCalendar.getState();
  const month = chosen ?? monthOf(today());
  const months = [addMonths(month, -1), month, addMonths(month, 1)];
  const read = {
    months,
    checkIns: await readCheckIns(db, datesNeeded(months[0], months[2])),
    firstDate: await readFirstDate(db),
    history: await readHistory(db),
    year,
    datesOfYear: year === null ? [] : await readDatesIn(db, year),
  };
  if (signal.aborted) return;
  useCalendar.setState((state) => ({
    read,
    landing: state.landing.filter((tap) => !landing.includes(tap)),
  }));
});

useTaps.subscribe(({ unsent }, before) => {
  const left = before.unsent.filter(({ id }) => !unsent.some((tap) => tap.id === id));
  if (left.length === 0 || !useCalendar.getState().read) return;
  useCalendar.setState(({ landing }) => ({ landing: [...landing, ...left] }));
  rereadCalendar();
});

export async function loadCalendar(account) {
  await loadAchievements(account);
  // Not awaited: neither the start nor a check-in should wait for the calendar.
  rereadCalendar();
}

export function unloadCalendar() {
  useCalendar.setState(useCalendar.getInitialState());
  unloadAchievements();
}

export const syncCalendar = syncTask("calendar", async (account) => {
  let syncFailed = true;
  try {
    await pullCheckIns(account, rereadCalendar);
    await pullHistory(account, today());
    await rereadCalendar();
    syncFailed = false;
  } finally {
    if (!account.signal.aborted) useCalendar.setState({ syncFailed });
  }
});

/** Null follows today. */
export const showMonth = (month) => useCalendar.setState({ month, year: null });

export const showYear = (year) => useCalendar.setState({ year });

/** Everything since the first day. It works offline, once this device has had all of it. */
export async function readWholeRecord() {
  const { db } = currentAccount();
  const isWhole = (await readHistory(db)).syncedOn || (await syncCalendar());
  if (!isWhole) throw new Failure("unreachable");
  const unsent = asCheckIns(useTaps.getState().unsent, now());
  return {
    checkIns: withUnsynced(await readAllCheckIns(db), unsent),
    history: await readHistory(db),
  };
}
