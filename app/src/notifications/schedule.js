/** Makes the system's notifications match the plan, changing only those that differ. */
import { SECOND } from "@living-alone/rules/time";

import { currentLanguage } from "~/i18n";
import { now, useClock } from "~/lib/clock";
import { isOnScreen } from "~/lib/foreground";
import { withLock } from "~/lib/lock";
import { showNotice } from "~/notifications/notices";
import { belongsTo, cycleOf, planNotifications } from "~/notifications/plan";
import * as tray from "~/notifications/tray";
import { refreshPermissions, usePermissions } from "~/permissions";
import { useSession } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";
import { useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

// iOS rounds a date down to the second, and rejects it if it has passed by the time it gets there.
const TOO_SOON = 3 * SECOND;
const CLOCK_TOLERANCE = 30 * SECOND;

const memories = new WeakMap();

/** `posted` has the ids that the system is known to have had, so that none is shown twice. */
function memoryOf(account) {
  if (!memories.has(account)) {
    memories.set(account, { posted: new Set(), language: null, armed: false, pushed: false });
  }
  return memories.get(account);
}

const isSame = (held, wanted) =>
  ["body", "silent", "button", "cycle"].every((field) => held[field] === wanted[field]) &&
  Math.abs(held.showAt - wanted.showAt) < CLOCK_TOLERANCE;

async function updateScheduled(plan, { scheduled, shown }, memory) {
  const isShown = ({ id, cycle }) => shown.some((one) => one.id === id && one.cycle === cycle);
  const { offset } = useClock.getState();
  const soon = now() + TOO_SOON;
  const ahead = plan
    .filter((one) => one.at > soon && !isShown(one))
    .map((one) => ({ ...one, showAt: one.at - offset }));
  const current = plan.findLast(({ at }) => at <= soon);

  // The current one is owed if the system is late with it, or if only the push has brought it.
  shown.forEach(({ id }) => memory.posted.add(id));
  const late = scheduled.some((one) => one.id === current?.id && !isShown(one));
  const unseen = memory.pushed && current?.kind === "reminder" && !memory.posted.has(current.id);
  const owed = late || unseen;
  memory.pushed = false;

  const rearm = tray.MAY_LOSE_ALARMS && !memory.armed && isOnScreen();
  const isHeld = (wanted) =>
    scheduled.some((held) => held.id === wanted.id && isSame(held, wanted));
  const unwanted = scheduled.filter((held) => !ahead.some(({ id }) => id === held.id));
  // All in one go, as an app in the background may be stopped between two steps.
  await Promise.all([
    ...unwanted.map(({ id }) => tray.cancel(id)),
    ...ahead.filter((wanted) => rearm || !isHeld(wanted)).map(tray.schedule),
  ]);
  memory.armed ||= rearm;
  if (owed) await tray.showNow(current);
  [...ahead, ...(owed ? [current] : [])].forEach(({ id }) => memory.posted.add(id));
}

function updateShown(shown, me) {
  const { unsent, refused } = useTaps.getState();
  const cycle = cycleOf(me);
  return Promise.all(
    shown.map((one) => {
      const settled = one.kind === "queued" && unsent.length === 0;
      if (settled && !isOnScreen()) return showNotice(refused.length > 0 ? "refused" : "sent");
      const outdated = one.cycle ? one.cycle !== cycle : one.kind !== "queued" && isOnScreen();
      return (settled || outdated || !belongsTo(one.id, me.id)) && tray.dismiss(one.id);
    }),
  );
}

/** Safe to call at any time. Never rejects. */
export const refreshNotifications = syncTask("notifications", (account) =>
  withLock("notifications", async () => {
    const memory = memoryOf(account);
    if (usePermissions.getState().notifications === null) await refreshPermissions();
    if (memory.language !== currentLanguage()) {
      const language = currentLanguage();
      await tray.prepareTray();
      memory.language = language;
    }
    // In this order, so that one that falls due in between is in both lists and not in neither.
    const scheduled = await tray.listScheduled();
    const shown = await tray.listShown();
    const { me } = useUser.getState();
    if (!me || account.signal.aborted || useSession.getState().status !== "open") return;
    const allowed = tray.canSchedule(usePermissions.getState().notifications);
    await updateScheduled(allowed ? planNotifications(me) : [], { scheduled, shown }, memory);
    await updateShown(shown, me);
  }),
);

/** Shows the reminder that the server has pushed, unless the phone has shown its own. */
export function showPushedReminder() {
  const { account } = useSession.getState();
  if (account) memoryOf(account).pushed = true;
  return refreshNotifications();
}
