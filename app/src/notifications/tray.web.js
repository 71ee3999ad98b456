/** The browser's notifications. A page can't schedule any, so these last only while it is open. */
import { isOnScreen } from "~/lib/foreground";
import { logUnexpected } from "~/lib/logger";
import { onNewsFromOtherTabs } from "~/lib/otherTabs";

// A scope holds one service worker, and "/" has the one that keeps the app's files.
const SCOPE = "/notifications/";

const timers = new Map();
let divert = () => {};

export const canSchedule = () => true;

export const MAY_LOSE_ALARMS = false;

export async function prepareTray() {}

async function startWorker() {
  const registration = await navigator.serviceWorker.register("/notifications-worker.js", {
    scope: SCOPE,
  });
  while (!registration.active) {
    const starting = registration.installing ?? registration.waiting;
    await new Promise((resolve) =>
      starting.addEventListener("statechange", resolve, { once: true }),
    );
  }
  return registration;
}

export async function showNow(notification) {
  const { id, kind, title, body, silent } = notification;
  if (kind === "reminder" && isOnScreen()) return divert(notification);
  if (window.Notification?.permission !== "granted") return;
  const worker = await startWorker();
  await worker.showNotification(title, {
    body,
    silent,
    tag: id,
    icon: "/icon-192.png",
    requireInteraction: true,
    data: notification,
  });
}

export async function cancel(id) {
  clearTimeout(timers.get(id)?.timer);
  timers.delete(id);
}

export async function schedule(notification) {
  cancel(notification.id);
  const timer = setTimeout(() => {
    cancel(notification.id);
    showNow(notification).catch((error) => logUnexpected(error, "notifications"));
  }, notification.showAt - Date.now());
  timers.set(notification.id, { timer, notification });
}

export const listScheduled = async () =>
  [...timers.values()].map(({ notification }) => notification);

// Private windows may have no service workers.
async function findShown(filter) {
  const worker = await navigator.serviceWorker?.getRegistration(SCOPE);
  return (await worker?.getNotifications(filter)) ?? [];
}

export const listShown = async () => (await findShown()).map(({ data }) => data);

const closeShown = async (filter) => (await findShown(filter)).forEach((shown) => shown.close());

export const dismiss = (id) => closeShown({ tag: id });

const cancelAll = () => [...timers.keys()].forEach(cancel);

export async function clearTray() {
  cancelAll();
  await closeShown();
}

onNewsFromOtherTabs((topic) => topic === "session" && cancelAll());

export function divertReminders(handler) {
  divert = handler;
  return () => (divert = () => {});
}
