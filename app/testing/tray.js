/** The system's side of notifications: what fakes/expo-notifications.js talks to, and a user sees. */
import { Platform } from "react-native";

import { phone } from "./phone";

const android = Platform.OS === "android";

export const system = () =>
  (phone.notifications ??= {
    pending: new Map(),
    shown: new Map(),
    channels: new Map(),
    categories: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
    scheduleCalls: 0,
  });

export const isAllowed = () => phone.permission === "granted";

/** As the native code gives it: Android has the data as JSON text, and iOS the date in seconds. */
export function serialized({ identifier, content: { data, ...content }, trigger }, date) {
  const dataString = JSON.stringify(data);
  const payload = android ? { dataString } : { data: JSON.parse(dataString) };
  const request = { identifier, trigger, content: { ...content, ...payload } };
  return { request, date: android ? date : date / 1000 };
}

/** What the library's JavaScript makes of that, for everything but a task. */
export function forListeners({ date, request }) {
  const { dataString, data = JSON.parse(dataString) } = request.content;
  return { date, request: { ...request, content: { ...request.content, data } } };
}

const channelOf = ({ trigger }) => system().channels.get(trigger?.channelId);

export async function deliver(request, date = Date.now()) {
  if (!isAllowed()) return;
  if (phone.appState === "active") {
    const notification = forListeners(serialized(request, date));
    if (!(await system().handler?.handleNotification(notification))?.shouldShowList) return;
  }
  system().shown.set(request.identifier, { ...request, date });
  system().timesShown = (system().timesShown ?? 0) + 1;
}

const described = (request) => ({
  id: request.identifier,
  title: request.content.title,
  body: request.content.body,
  at: request.trigger?.date,
  // On Android the channel decides, and an unknown one falls back to one that sounds.
  sounds: android ? channelOf(request)?.sound !== null : request.content.sound !== false,
  button: system().categories.get(request.content.categoryIdentifier)?.[0],
});

const armed = () =>
  [...system().pending.values()]
    .filter((request) => request.armed)
    .sort((a, b) => a.trigger.date - b.trigger.date);

/** Soonest first, with `at` on the phone's clock. */
export const scheduled = () => armed().map(described);

export const shown = () => [...system().shown.values()].map(described);

/** The next scheduled notification falls due. */
export async function ringNext({ shownAt } = {}) {
  const [request] = armed();
  system().pending.delete(request.identifier);
  await deliver(request, shownAt);
}

/** Android's "Force stop". */
export const dropAlarms = () => system().pending.forEach((request) => (request.armed = false));

/**
 * Presses the button of a shown notification, and delivers that in every way that the platform does.
 * `launch` starts an app that is not running. Resolves, once any task has ended, with the response.
 */
export async function pressButton(id, { launch } = {}) {
  const request = system().shown.get(id);
  const { button } = described(request);
  const raw = {
    actionIdentifier: button.identifier,
    notification: serialized(request, request.date),
  };
  const response = { ...raw, notification: forListeners(raw.notification) };
  if (!android) system().shown.delete(id);
  system().lastResponse = response;
  system().responseListeners.forEach((listener) => listener(response));
  launch?.();
  if (android && phone.appState !== "active")
    await phone.tasks[system().responseTask]({ data: raw });
  return response;
}

export const runBackgroundTask = () => phone.tasks[phone.backgroundTask]({ data: null });
