import { openSettings } from "expo-linking";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";

import { hasBlockedChannel } from "~/notifications/channels";

export async function readPermission() {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === "granted") return (await hasBlockedChannel()) ? "denied" : "granted";
  // Android says "denied" even before it has asked.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

export async function askPermission() {
  await requestPermissionsAsync();
  return (await readPermission()) === "granted" ? "granted" : "denied";
}

/** Resolves with whether there are settings to open. */
export async function openSystemSettings() {
  await openSettings();
  return true;
}
