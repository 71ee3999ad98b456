/** "I'm safe" on a notification. */
import { checkInWithFeedback } from "~/containers/CheckInButton";
import { readCached, writeCached } from "~/db/cache";
import { isOnScreen, wasSuspendedSince } from "~/lib/foreground";
import { withLock } from "~/lib/lock";
import { logUnexpected } from "~/lib/logger";
import { showNotice } from "~/notifications/notices";
import { belongsTo } from "~/notifications/plan";
import { refreshNotifications } from "~/notifications/schedule";
import { dismiss } from "~/notifications/tray";
import { openAccount } from "~/stores/account";
import { checkIn } from "~/stores/checkIn";
import { currentAccount, useSession } from "~/stores/session";

const REMEMBERED = 20;

const report = (error) => logUnexpected(error, "answering");

// A full disk must not stand between a tap and the server.
async function isFirstDelivery(db, delivery) {
  try {
    const answered = (await readCached(db, "answered")) ?? [];
    if (answered.includes(delivery)) return false;
    await writeCached(db, "answered", [...answered, delivery].slice(-REMEMBERED));
  } catch (error) {
    report(error);
  }
  return true;
}

async function isRepeated(id, shownAt) {
  if ((await openAccount()) !== "open") return false;
  return !(await isFirstDelivery(currentAccount().db, `${id}@${shownAt}`));
}

/** Resolves with the notice to show, if any. */
async function checkInFrom(id, { opensApp, doubtful }) {
  const { status, account } = useSession.getState();
  if (status !== "open") return status;
  if (!belongsTo(id, account.id)) return "otherAccount";
  if (doubtful) return "tapAgain";
  if (!opensApp && !isOnScreen()) return checkIn("notification");
  await checkInWithFeedback("notification");
  return null;
}

/**
 * Checks in once, however often the tap is delivered, and resolves when nothing is left to do.
 * `shownAt` tells apart notifications that share an id. A `doubtful` tap, which may have been made
 * long ago, is only asked for again.
 */
export function answerNotification(id, tap = {}) {
  const heardAt = Date.now();
  return withLock("answering", async () => {
    if (await isRepeated(id, tap.shownAt)) return;
    const doubtful = tap.doubtful || wasSuspendedSince(heardAt);
    // Android leaves a notification up when its button is pressed.
    const [notice] = await Promise.all([
      checkInFrom(id, { ...tap, doubtful }),
      dismiss(id).catch(report),
    ]);
    if (notice) await showNotice(notice);
    await refreshNotifications();
  }).catch(report);
}
