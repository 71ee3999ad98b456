// Acceptance check 3. It lies outside src/ because e2e/acceptance runs it, with the other eleven.
import { HOUR } from "@living-alone/rules/time";
import { AppState } from "react-native";

import { until } from "../../../server/testing/until";
import { phone } from "../phone";
import { pressButton, ringNext, runBackgroundTask, scheduled, shown, system } from "../tray";
import { setUpWorld } from "../world";

import { SECRET_KEYS } from "~/storage/keys";

// Before the world's own clean-up, which knows nothing of the modules that were loaded afresh.
afterEach(kill);
const world = setUpWorld();
let running = null;

/** A new process: every module is loaded afresh, and nothing renders the root component. */
function launch() {
  jest.resetModules();
  const native = require("react-native");
  Object.defineProperties(native.AppState, Object.getOwnPropertyDescriptors(AppState));
  require("../../index");
  running = require("~/stores/account");
}

async function kill() {
  await running.closeAccount();
  system().responseListeners.clear();
  Object.assign(system(), { lastResponse: null, handler: null });
  phone.tasks = {};
}

test("“I'm safe” on a reminder checks in with the app closed, and only once", async () => {
  const user = await world.signUp({ me: { windowHours: 6 } });
  Object.assign(phone, { permission: "granted", appState: "background" });
  phone.secrets.set(SECRET_KEYS.token, user.token);
  launch();
  await runBackgroundTask();
  await kill();

  await world.advance(3 * HOUR);
  // The phone's clock has moved as far as the server's.
  const offset = JSON.parse(phone.preferences.get("clock-offset") ?? "0");
  phone.preferences.set("clock-offset", JSON.stringify(offset + 3 * HOUR));
  await ringNext();
  const [reminder] = shown();
  expect((await user.get("/me")).state).toBe("reminded");
  expect(reminder.button).toMatchObject({
    buttonTitle: "I'm safe",
    options: { opensAppToForeground: false },
  });

  const response = await pressButton(reminder.id, { launch });

  await until(() => shown()[0]?.title === "Checked in. Take care.");
  expect((await user.get("/me")).state).toBe("safe");
  const checkIns = await user.get("/checkins");
  expect(checkIns.map(({ source }) => source)).toEqual(["button", "notification"]);
  expect(shown()).toHaveLength(1);
  expect(phone.appState).toBe("background");
  await runBackgroundTask();
  expect((scheduled()[0].at - Date.now()) / HOUR).toBeCloseTo(3, 1);

  await kill();
  await world.advance(3 * HOUR);
  system().lastResponse = response;
  launch();
  await runBackgroundTask();
  expect(await user.get("/checkins")).toEqual(checkIns);
  expect((await user.get("/me")).state).toBe("reminded");
}, 300_000);
