/** Tells a user whose app is closed what became of their tap. Each notice replaces the last. */
import { isQuiet } from "@living-alone/rules/quietHours";
import { fromIso } from "@living-alone/rules/time";

import { readCached, writeCached } from "~/db/cache";
import { t } from "~/i18n";
import { now } from "~/lib/clock";
import { cycleOf, formatWeekday, idFor } from "~/notifications/plan";
import { showNow } from "~/notifications/tray";
import { currentAccount } from "~/stores/session";
import { hasHeldTap, useTaps } from "~/stores/taps";
import { currentTimeZone, useUser } from "~/stores/user";

const ASK_FOR_ANOTHER_TAP = ["refused", "unavailable", "tapAgain"];

function bodyOf(kind, me) {
  const warning = me && cycleOf(me);
  const name = kind === "queued" && !(warning > now()) ? "queuedInAlert" : kind;
  const at = kind === "sent" ? fromIso(me.lastCheckInAt) : warning;
  return t(`reminders.notices.${name}.body`, { when: at && formatWeekday(at) });
}

/** `kind` is an outcome of `checkIn`, "tapAgain" or "otherAccount". */
export function showNotice(kind) {
  const { me } = useUser.getState();
  const asks = me && ASK_FOR_ANOTHER_TAP.includes(kind);
  return showNow({
    id: idFor(me?.id ?? "nobody", "notice"),
    kind,
    title: t(`reminders.notices.${kind}.title`),
    body: bodyOf(kind, me),
    silent: kind === "sent" || Boolean(me && isQuiet(now(), me, currentTimeZone())),
    ...(asks && { button: "later", cycle: cycleOf(me) }),
  });
}

/** Asks once for a fresh tap in place of one that has grown too old to be sent unseen. */
export async function askIfTapIsHeld() {
  if (!hasHeldTap()) return;
  const { db } = currentAccount();
  const newest = useTaps.getState().unsent.at(-1);
  const overtaken = newest.at <= fromIso(useUser.getState().me?.lastCheckInAt);
  if (overtaken || (await readCached(db, "askedAboutTap")) === newest.id) return;
  await showNotice("tapAgain");
  await writeCached(db, "askedAboutTap", newest.id);
}
