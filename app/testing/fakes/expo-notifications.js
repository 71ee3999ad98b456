/** The native halves differ, so this follows the Kotlin or the Swift one by `Platform.OS`. */
import { Platform } from "react-native";

import { phone } from "../phone";
import { deliver, forListeners, isAllowed, serialized, system } from "../tray";

const android = Platform.OS === "android";
const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

/** `phone.permission` is the user's answer so far, and `phone.permissionAnswer` what they will say. */
export async function getPermissionsAsync() {
  const status = phone.permission ?? (android ? "denied" : "undetermined");
  return { status, granted: isAllowed(), canAskAgain: phone.permission !== "denied" };
}

export async function requestPermissionsAsync() {
  phone.permission ??= phone.permissionAnswer ?? "granted";
  return getPermissionsAsync();
}

/** Only the name of a channel that exists can be changed. */
export async function setNotificationChannelAsync(id, channel) {
  const { channels } = system();
  channels.set(id, { id, ...(channels.get(id) ?? channel), name: channel.name });
}

export const getNotificationChannelsAsync = async () => [...system().channels.values()];

export async function setNotificationCategoryAsync(identifier, actions) {
  system().categories.set(identifier, actions);
}

export async function scheduleNotificationAsync(request) {
  const { pending } = system();
  const { identifier, trigger } = request;
  system().scheduleCalls += 1;
  if (!android && !isAllowed()) throw new Error("Source is not authorized");
  if (trigger?.type !== "date") {
    await deliver(request);
  } else if (android) {
    if (trigger.date > Date.now()) pending.set(identifier, { ...request, armed: true });
  } else {
    if (Math.floor(trigger.date / 1000) * 1000 <= Date.now()) {
      throw new Error("time interval must be greater than 0");
    }
    if (pending.has(identifier) || pending.size < IOS_PENDING_LIMIT) {
      pending.set(identifier, { ...request, armed: true });
    }
  }
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...system().pending.values()].map((request) => forListeners(serialized(request)).request);

export const getPresentedNotificationsAsync = async () =>
  [...system().shown.values()].map((shown) => forListeners(serialized(shown, shown.date)));

export const cancelScheduledNotificationAsync = async (id) => void system().pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system().pending.clear();
export const dismissNotificationAsync = async (id) => void system().shown.delete(id);
export const dismissAllNotificationsAsync = async () => system().shown.clear();

export function setNotificationHandler(handler) {
  system().handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  const listeners = system().responseListeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => system().lastResponse;

export function clearLastNotificationResponse() {
  system().lastResponse = null;
}

export async function registerTaskAsync(name) {
  if (!android) throw new Error("Background remote notifications have not been configured.");
  system().responseTask = name;
}
