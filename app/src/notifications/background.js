/** The ways in which the system wakes the app. All must be set up before any screen is. */
import { isStaleTap } from "@living-alone/rules/checkIns";
import { SECOND } from "@living-alone/rules/time";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { logUnexpected } from "~/lib/logger";
import { askIfTapIsHeld } from "~/notifications/notices";
import { refreshNotifications } from "~/notifications/schedule";
import { opensApp, SAFE_ACTION } from "~/notifications/tray";
import { openAccount } from "~/stores/account";
import { sync } from "~/stores/sync";

const ANSWER_TASK = "answer-notification";
const CATCH_UP_TASK = "catch-up";
const CATCH_UP_MINUTES = 15;

const report = (error) => logUnexpected(error, "background");

/** Sends queued taps and learns of check-ins made elsewhere. It never makes one. */
async function catchUp() {
  if ((await openAccount()) === "open") {
    await sync();
    await refreshNotifications();
    await askIfTapIsHeld().catch(report);
  }
  return BackgroundTask.BackgroundTaskResult.Success;
}

/** Gives a function that stops it. */
export function listenInBackground(channel) {
  function answer(response, { fromLaunch = false } = {}) {
    if (response?.actionIdentifier !== SAFE_ACTION) return undefined;
    Notifications.clearLastNotificationResponse();
    const { date, request } = response.notification;
    const opens = opensApp(request.content.categoryIdentifier);
    // iOS can suspend a launch and resume it hours later, and doesn't say when the tap was. All we
    // know is that it came after the notification, whose date iOS gives in seconds.
    const doubtful = fromLaunch && !opens && isStaleTap(date * SECOND, Date.now());
    return channel.onAction(request.identifier, { shownAt: date, opensApp: opens, doubtful });
  }

  const responses = Notifications.addNotificationResponseReceivedListener(answer);
  if (Platform.OS === "android") {
    // The task gets every tap that the listener misses, so the last response could only be a replay.
    defineTask(ANSWER_TASK, ({ data }) => answer(data));
    Notifications.registerTaskAsync(ANSWER_TASK).catch(report);
  } else {
    answer(Notifications.getLastNotificationResponse(), { fromLaunch: true });
  }

  defineTask(CATCH_UP_TASK, catchUp);
  BackgroundTask.registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MINUTES }).catch(
    report,
  );
  return () => responses.remove();
}
