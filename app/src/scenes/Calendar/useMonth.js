import { monthOf } from "@living-alone/rules/calendar/grid";
import { describeMonth } from "@living-alone/rules/calendar/month";
import { withUnsynced } from "@living-alone/rules/calendar/record";
import { localDate, MINUTE } from "@living-alone/rules/time";
import { useEffect, useMemo } from "react";

import useNow from "~/hooks/useNow";
import useOnScreen from "~/hooks/useOnScreen";
import { rereadCalendar, syncCalendar, useCalendar } from "~/stores/calendar";
import { asCheckIns, useTaps } from "~/stores/taps";
import { currentTimeZone } from "~/stores/user";

const UNREAD = { checkIns: [], firstDate: null, history: { pauses: [], alerts: [] } };

function recordOf(read, taps, now, timeZone) {
  const months = read?.months ?? [];
  const described = new Map();
  function describeAfresh(month) {
    const isRead = months.includes(month);
    const { checkIns, firstDate, history } = isRead ? read : UNREAD;
    const facts = { history, firstDate, syncedOn: history.syncedOn, now, timeZone };
    return {
      ...describeMonth(month, { ...facts, checkIns: withUnsynced(checkIns, taps) }),
      isRead,
    };
  }
  return {
    months,
    datesOfYear: [...(read?.datesOfYear ?? []), ...taps.map((tap) => tap.localDate)],
    describe(month) {
      if (!described.has(month)) described.set(month, describeAfresh(month));
      return described.get(month);
    },
  };
}

/**
 * The `month` or `year` on show, and the `record`, unsent taps included: the `months` that have been
 * read, and `describe(month)`. Turning to one of those months leaves the record as it is.
 */
export default function useMonth() {
  const { month: chosen, year, read, landing } = useOnScreen(useCalendar);
  const unsent = useOnScreen(useTaps, (taps) => taps.unsent);
  const now = useNow(MINUTE);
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

  const record = useMemo(
    () => recordOf(read, asCheckIns([...landing, ...unsent], now), now, timeZone),
    [read, landing, unsent, now, timeZone],
  );
  return { month, year, today, record };
}
