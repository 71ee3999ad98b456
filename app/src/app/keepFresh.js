/** While the app has a screen, syncs whenever what it shows may have gone stale. */
import { DAY, SECOND } from "@living-alone/rules/time";
import { deadlines, watchOf } from "@living-alone/rules/timers";
import { AppState } from "react-native";

import { now } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { onNewsFromOtherTabs } from "~/lib/otherTabs";
import { onReconnect } from "~/network/connectivity";
import { refreshPermissions } from "~/permissions";
import { closeAccount, openAccount, reloadAccount } from "~/stores/account";
import { refreshService } from "~/stores/service";
import { sync } from "~/stores/sync";
import { useUser } from "~/stores/user";

// Time for the server to take the step and send its emails.
const AFTER_DEADLINE = 2 * SECOND;

async function refresh() {
  refreshService();
  refreshPermissions().catch((error) => logUnexpected(error, "permissions"));
  await openAccount();
  await sync();
}

function syncAtDeadlines() {
  let timer;
  const unsubscribe = useUser.subscribe(({ me }) => {
    clearTimeout(timer);
    if (!me) return;
    const watch = watchOf(me);
    const waits = [watch.pausedUntil, ...Object.values(deadlines(watch) ?? {})]
      .map((at) => at - now())
      .filter((wait) => wait > 0);
    timer = setTimeout(sync, Math.min(DAY, ...waits) + AFTER_DEADLINE);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Gives a function that stops it. */
export function keepFresh() {
  const foreground = AppState.addEventListener(
    "change",
    (state) => state === "active" && refresh(),
  );
  const stops = [
    () => foreground.remove(),
    onReconnect(refresh),
    syncAtDeadlines(),
    onNewsFromOtherTabs((topic) =>
      topic === "session" ? closeAccount().then(refresh) : reloadAccount(),
    ),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
