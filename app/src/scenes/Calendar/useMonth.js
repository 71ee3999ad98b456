import { monthOf } from "@living-alone/rules/calendar/grid";
import { describeMonth } from "@living-alone/rules/calendar/month";
import { withUnsynced } from "@living-alone/rules/calendar/record";
import { localDate } from "@living-alone/rules/time";
import { useEffect } from "react";

import useNow from "~/hooks/useNow";
import { rereadCalendar, syncCalendar, useCalendar } from "~/stores/calendar";
import { asCheckIns, useTaps } from "~/stores/taps";
import { currentTimeZone } from "~/stores/user";

const UNREAD = { checkIns: [], firstDate: null, history: { pauses: [], alerts: [] } };

/** `describeMonth` for the month on show, unsent taps included, and what the overview needs. */
export default function useMonth() {
  const { month: chosen, year, read, landing } = useCalendar();
  const unsent = useTaps((taps) => taps.unsent);
  const now = useNow();
  const timeZone = currentTimeZone();
  const today = localDate(now, timeZone);
  const month = chosen ?? monthOf(today);

  const isCurrent = read?.months[1] === month && read.year === year;
  useEffect(() => {
    if (!isCurrent) rereadCalendar();
  }, [isCurrent, month, year]);

  // At midnight only the server can say whether the day that ended was missed.
  const isBehind = Boolean(read?.history.syncedOn) && read.history.syncedOn !== today;
  useEffect(() => {
    if (isBehind) syncCalendar();
  }, [isBehind]);

  const isRead = Boolean(read?.months.includes(month));
  const { checkIns, firstDate, history } = isRead ? read : UNREAD;
  const taps = asCheckIns([...landing, ...unsent], now);
  return {
    ...describeMonth(month, {
      checkIns: withUnsynced(checkIns, taps),
      history,
      firstDate,
      syncedOn: history.syncedOn,
      now,
      timeZone,
    }),
    month,
    today,
    isRead,
    year,
    datesOfYear: [...(read?.datesOfYear ?? []), ...taps.map((tap) => tap.localDate)],
  };
}
