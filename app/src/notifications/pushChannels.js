/**
 * A PushChannel has:
 * - `register()`, which resolves with this device's push token, or null;
 * - `onReceive(handler)`, which calls `handler({ at })` for each reminder until its result is called;
 * - `onAction(id)`, which is "I'm safe" on the notification with that id.
 */
import { fromIso } from "@living-alone/rules/time";

import { isOnScreen, whenOnScreen } from "~/lib/foreground";
import { onReconnect } from "~/network/connectivity";
import { openPushSocket } from "~/network/pushSocket";
import { answerNotification } from "~/notifications/answer";
import { divertReminders } from "~/notifications/tray";
import { usePermissions } from "~/permissions";
import { currentAccount, useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { useUser } from "~/stores/user";

/** The phone's own scheduled notifications. */
export const localChannel = {
  register: async () => null,
  onReceive: divertReminders,
  onAction: answerNotification,
};

const mayNotify = () => usePermissions.getState().notifications === "granted";

async function register() {
  const { api } = currentAccount();
  if (mayNotify()) return (await api.post("/push/registration")).pushToken;
  if (useUser.getState().me?.pushToken) await api.delete("/push/registration");
  return null;
}

function onReceive(handler) {
  let socket = null;

  const open = () =>
    openPushSocket({
      greeting: async () => ({ pushToken: await register(), token: useSession.getState().token }),
      // If the token really is dead, the sync's 401 ends the session.
      onRefused: sync,
      onMessage({ type, id, at }, reply) {
        if (type === "changed") sync();
        if (type !== "reminder") return;
        handler({ at: fromIso(at) });
        reply({ type: "received", id });
      },
    });

  function close() {
    socket?.close();
    socket = null;
  }

  // A launch in the background is over too soon to be worth a socket. One that is open stays open.
  function follow() {
    const ready =
      useSession.getState().status === "open" && usePermissions.getState().notifications;
    if (!ready) close();
    else if (isOnScreen()) socket ??= open();
  }

  const stops = [
    close,
    useSession.subscribe(follow),
    usePermissions.subscribe((now, before) => {
      if (now.notifications !== before.notifications) socket?.reconnect();
      follow();
    }),
    whenOnScreen(() => (socket ? socket.wake() : follow())),
    onReconnect(() => socket?.reconnect()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Our server's socket. It also says when the account has changed, with or without a push token. */
export const serverChannel = { ...localChannel, register, onReceive };
