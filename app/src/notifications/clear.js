import { withLock } from "~/lib/lock";
import { logUnexpected } from "~/lib/logger";
import { clearTray } from "~/notifications/tray";

/** Waits for a change of the schedule that is under way, which would otherwise outlive it. */
export const clearNotifications = () =>
  withLock("notifications", clearTray).catch((error) => logUnexpected(error, "notifications"));
