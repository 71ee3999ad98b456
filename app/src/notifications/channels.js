/** Android's channels. A channel's sound is fixed once it is made, so quiet hours have their own. */
import {
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { t } from "~/i18n";

const AUDIBLE = "reminders";
const SILENT = "reminders-silent";

export const channelFor = ({ silent }) => (silent ? SILENT : AUDIBLE);

export async function nameChannels() {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(AUDIBLE, {
    name: t("reminders.channels.audible"),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(SILENT, {
    name: t("reminders.channels.silent"),
    importance: AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
  });
}

/** The permission still reads as granted when the user has turned off a channel. */
export async function hasBlockedChannel() {
  if (Platform.OS !== "android") return false;
  return (await getNotificationChannelsAsync()).some(
    ({ id, importance }) => [AUDIBLE, SILENT].includes(id) && importance === AndroidImportance.NONE,
  );
}
