/**
 * The system's notifications. One of ours is `{ id, kind, title, body, silent, button?, cycle?, at?,
 * showAt? }`, with `at` on the server's clock and `showAt` on the phone's, and travels whole as the
 * notification's data.
 */
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "~/i18n";
import { channelFor, nameChannels } from "~/notifications/channels";

export const SAFE_ACTION = "safe";

// iOS may suspend the app before a check-in made in the background is sent. So a cycle's first
// reminder tries that, and whatever shows after it opens the app, which is certain.
const CATEGORIES = { first: "safeInBackground", later: "safeForCertain" };

export const opensApp = (categoryIdentifier) =>
  Platform.OS === "ios" && categoryIdentifier === CATEGORIES.later;

/** Android keeps a schedule without the permission, ready for when it is given. iOS refuses it. */
export const canSchedule = (permission) => Platform.OS === "android" || permission === "granted";

/** "Force stop" drops Android's alarms and leaves them listed as scheduled. */
export const MAY_LOSE_ALARMS = Platform.OS === "android";

/** Sets up the channels and the button in the current language. */
export async function prepareTray() {
  await nameChannels();
  for (const category of Object.values(CATEGORIES)) {
    await Notifications.setNotificationCategoryAsync(category, [
      {
        identifier: SAFE_ACTION,
        buttonTitle: t("home.button"),
        options: { opensAppToForeground: opensApp(category), isAuthenticationRequired: false },
      },
    ]);
  }
}

const post = (notification, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      sound: !notification.silent,
      priority: "high",
      interruptionLevel: "timeSensitive",
      data: notification,
      ...(notification.button && { categoryIdentifier: CATEGORIES[notification.button] }),
    },
    trigger: { channelId: channelFor(notification), ...trigger },
  });

/** Replaces a scheduled one with the same id. */
export const schedule = (notification) =>
  post(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: notification.showAt,
  });

export const showNow = (notification) => post(notification);

const ours = ({ identifier, content }) => ({ ...content.data, id: identifier });

export const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(ours);

export const listShown = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ours(request));

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export const dismiss = (id) => Notifications.dismissNotificationAsync(id);

export async function clearTray() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** A reminder that falls due while the app is on screen goes to `handler`, and only sounds. */
export function divertReminders(handler) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const notification = ours(request);
      const diverted = notification.kind === "reminder";
      if (diverted) handler(notification);
      return {
        shouldShowBanner: !diverted,
        shouldShowList: !diverted,
        shouldPlaySound: !notification.silent,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}
