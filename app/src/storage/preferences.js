/** Small values that are not private. The app works without them, so these never reject. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { logUnexpected } from "~/lib/logger";
import { PREFERENCE_KEYS } from "~/storage/keys";

function giveUp(error) {
  logUnexpected(error, "preferences");
  return null;
}

export const readPreference = (name) =>
  AsyncStorage.getItem(PREFERENCE_KEYS[name]).then(JSON.parse).catch(giveUp);

export const writePreference = (name, value) =>
  AsyncStorage.setItem(PREFERENCE_KEYS[name], JSON.stringify(value)).catch(giveUp);
