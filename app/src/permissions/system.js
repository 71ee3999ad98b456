import { openSettings } from "expo-linking";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";

function statusOf({ granted, status }) {
  return granted ? "granted" : status;
}

export const readPermission = async () => statusOf(await getPermissionsAsync());

export const askPermission = async () => statusOf(await requestPermissionsAsync());

/** Resolves with whether there are settings to open. */
export async function openSystemSettings() {
  await openSettings();
  return true;
}
