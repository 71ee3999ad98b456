/** For tests of what runs without a screen. Call `withReminders()` after `setUpWorld()`. */
import WebSocket from "ws";

import { until } from "../../server/testing/until";
import { phone } from "./phone";
import { system } from "./tray";

import { startNotifications } from "~/notifications";
import { refreshNotifications } from "~/notifications/schedule";
import { usePermissions } from "~/permissions";
import { closeAccount } from "~/stores/account";

export const eventually = (read) => until(read, { within: 20_000 });

export const checkInsOf = async (user) => (await user.get("/checkins")).map(({ source }) => source);

export function withReminders(world) {
  let stop;
  const app = {
    /** Starts what the entry file starts. */
    launch() {
      usePermissions.setState({ notifications: null });
      stop = startNotifications();
    },

    /** The system ends the process. */
    async kill() {
      stop();
      await closeAccount();
      Object.assign(phone, { tasks: {}, appState: "background" });
      system().lastResponse = null;
    },

    /** As `world.signIn`, with a 6 h window, and resolves once the schedule is made. */
    async signIn(me) {
      const user = await world.signIn({ me: { windowHours: 6, ...me } });
      await refreshNotifications();
      return user;
    },
  };

  beforeEach(() => {
    global.WebSocket = WebSocket;
    phone.permission = "granted";
    app.launch();
  });
  afterEach(() => stop());
  return app;
}
