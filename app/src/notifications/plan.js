/** What the phone should show and when, going by what the server holds. */
import { isQuiet } from "@living-alone/rules/quietHours";
import { DAY, HOUR } from "@living-alone/rules/time";
import { cycleStart, deadlines, reminderTimes, watchOf } from "@living-alone/rules/timers";

import { t } from "~/i18n";
import { formatTime, momentAt } from "~/i18n/format";
import { currentTimeZone } from "~/stores/user";

// iOS keeps 64.
const MAX_SCHEDULED = 60;
const FOLLOW_UP_FOR = 7 * DAY;

/** A notification is written days ahead and may be read hours late, so it can't say "today". */
export const formatWeekday = (at) =>
  t("reminders.weekday", { day: momentAt(at).format("dddd"), time: formatTime(at) });

/** An id names its account, so that a button left over from one can't check in another. */
export const idFor = (userId, name) => `${userId}.${name}`;

export const belongsTo = (id, userId) => id.startsWith(idFor(userId, ""));

/** Differs after every check-in, pause and change of window. */
export const cycleOf = (me) => deadlines(watchOf(me))?.warning ?? null;

/**
 * The cycle's reminders, past ones too, and then a follow-up every half window. A phone that is not
 * opened after a check-in by voice or email would otherwise fall silent for good.
 */
export function planNotifications(me) {
  const watch = watchOf(me);
  const due = deadlines(watch);
  if (due === null) return [];
  const timeZone = currentTimeZone();
  const title = t("reminders.title");
  const entry = (kind, body) => (at) => ({
    id: idFor(me.id, at),
    kind,
    at,
    title,
    body,
    silent: isQuiet(at, me, timeZone),
    button: at === due.reminder ? "first" : "later",
    cycle: due.warning,
  });

  const step = (me.windowHours * HOUR) / 2;
  const followUps = Array.from(
    { length: Math.floor(FOLLOW_UP_FOR / step) },
    (_, index) => due.warning + index * step,
  );
  const reminder = t("reminders.body", { when: formatWeekday(due.warning) });
  const followUp = t("reminders.followUp", { when: formatWeekday(cycleStart(watch)) });
  return [
    ...reminderTimes(due).map(entry("reminder", reminder)),
    ...followUps.map(entry("followUp", followUp)),
  ].slice(0, MAX_SCHEDULED);
}
