import { DAY, fromIso, HOUR, localTime, MINUTE } from "@living-alone/rules/time";
import { Platform } from "react-native";

import { phone, setAppState, setConnected } from "../../testing/phone";
import { checkInsOf, eventually, withReminders } from "../../testing/reminders";
import * as tray from "../../testing/tray";
import { setUpWorld } from "../../testing/world";

import { chooseLanguage } from "~/i18n";
import { now, useClock } from "~/lib/clock";
import { formatWeekday } from "~/notifications/plan";
import { localChannel, serverChannel } from "~/notifications/pushChannels";
import { refreshNotifications } from "~/notifications/schedule";
import { refreshPermissions, usePermissions } from "~/permissions";
import { deleteAccount, openAccount, signOut } from "~/stores/account";
import { checkIn } from "~/stores/checkIn";
import { useSession } from "~/stores/session";
import { changeUser, pauseUntil, refreshUser, useUser } from "~/stores/user";

const { pressButton, ringNext, runBackgroundTask, scheduled, shown, system } = tray;
const world = setUpWorld();
const app = withReminders(world);
const android = Platform.OS === "android";

const halfHours = (span) => Math.round(span / (HOUR / 2)) / 2;
const hoursAhead = () => scheduled().map(({ at }) => halfHours(at - Date.now()));
const titles = () => shown().map(({ title }) => title);
const state = () => useUser.getState().me.state;
const noticeShows = (title) => eventually(() => titles().includes(title));
const pushWasTaken = (user) =>
  eventually(async () => (await user.get("/alerts"))[0]?.status === "sent");

/** Signed in, with the app closed and the first reminder showing. */
async function remindedWhileClosed(options) {
  const user = await app.signIn();
  await app.kill();
  await world.advance(3 * HOUR);
  phone.preferences.set("clock-offset", String(useClock.getState().offset + 3 * HOUR));
  await ringNext(options);
  return user;
}

afterEach(() => chooseLanguage("en"));

describe("the schedule", () => {
  test("is hourly from half the window, by the phone's clock, and goes on past the warning", async () => {
    await world.advance(5 * DAY);
    await app.signIn();
    expect(hoursAhead().slice(0, 6)).toEqual([3, 4, 5, 6, 9, 12]);
    expect(scheduled()[0].body).toContain(formatWeekday(now() + 6 * HOUR).slice(0, -6));
    expect(scheduled().length).toBeLessThan(64);
    const opening = scheduled().map(({ button }) => button.options.opensAppToForeground);
    expect(opening.slice(0, 3)).toEqual([false, !android, !android]);
  });

  test("follows the window, a pause and the language, and is left alone otherwise", async () => {
    await app.signIn();
    const { scheduleCalls } = system();
    await refreshUser();
    await refreshNotifications();
    expect(system().scheduleCalls).toBe(scheduleCalls);

    await changeUser({ windowHours: 47 });
    await eventually(() => hoursAhead()[0] === 23.5 && hoursAhead()[24] === 47);
    await pauseUntil(now() + 2 * DAY);
    await eventually(() => hoursAhead()[0] === 48 + 23.5);
    await chooseLanguage("zh-Hans");
    await eventually(() => scheduled().every(({ title }) => title === "您还好吗？"));
    expect(scheduled()[0].button.buttonTitle).toBe("我很平安");
  });

  test("is silent in quiet hours, across midnight, by the phone's zone", async () => {
    phone.timeZone = "Asia/Shanghai";
    await app.signIn({ windowHours: 48, quietStart: "22:00", quietEnd: "07:00" });
    const start = fromIso(useUser.getState().me.lastCheckInAt) + DAY;
    const hourOf = (index) => Number(localTime(start + index * HOUR, phone.timeZone).slice(0, 2));
    const silentHours = scheduled()
      .slice(0, 24)
      .flatMap(({ sounds }, index) => (sounds ? [] : hourOf(index)));
    expect(silentHours.sort((a, b) => a - b)).toEqual([0, 1, 2, 3, 4, 5, 6, 22, 23]);
  });

  test.each([
    ["signing out", () => signOut({ erase: false })],
    ["deleting the account", deleteAccount],
  ])("is cleared by %s", async (_, leave) => {
    await app.signIn();
    setAppState("background");
    await ringNext();
    await Promise.all([checkIn("button"), leave()]);
    expect([scheduled(), shown()]).toEqual([[], []]);
  });

  test("learns in the background of a check-in made elsewhere", async () => {
    const user = await remindedWhileClosed();
    await user.checkIn();
    app.launch();
    await runBackgroundTask();
    expect([hoursAhead()[0], shown()]).toEqual([3, []]);
    expect(await checkInsOf(user)).toEqual(["button", "button"]);
  });

  test("waits for the permission, as does the push token", async () => {
    phone.permission = "denied";
    const user = await app.signIn();
    expect(await serverChannel.register()).toBeNull();
    await world.advance(3 * HOUR);
    await eventually(() => state() === "reminded");
    expect((await user.get("/me")).pushToken).toBeNull();

    phone.permission = "granted";
    await refreshPermissions();
    await pushWasTaken(user);
    await eventually(() => hoursAhead()[0] === 1);
  });

  test("can still be asked for before the user has answered", async () => {
    delete phone.permission;
    await refreshPermissions();
    expect(usePermissions.getState().notifications).toBe("undetermined");
  });

  if (android) {
    test("counts a blocked channel as a refusal", async () => {
      await app.signIn();
      system().channels.get("reminders").importance = 2;
      await refreshPermissions();
      expect(usePermissions.getState().notifications).toBe("denied");
    });

    test("is set again after a forced stop", async () => {
      await app.signIn();
      await app.kill();
      tray.dropAlarms();
      setAppState("active");
      app.launch();
      await openAccount();
      await eventually(() => hoursAhead()[0] === 3);
    });
  }
});

describe("a push", () => {
  async function connectedInBackground(me) {
    const user = await app.signIn(me);
    await eventually(() => useUser.getState().me.pushToken);
    setAppState("background");
    return user;
  }

  test.each([
    ["after", ringNext],
    ["before", () => {}],
  ])("that comes %s the phone's own reminder makes one of the two", async (_, ring) => {
    const user = await connectedInBackground();
    await ring();
    await refreshNotifications();
    await world.advance(3 * HOUR);
    await pushWasTaken(user);
    await eventually(() => hoursAhead()[0] === 1);
    await refreshUser();
    await refreshNotifications();
    expect([titles(), system().timesShown]).toEqual([["Are you all right?"], 1]);
  });

  test("shows a reminder that the phone could not have known of", async () => {
    const user = await connectedInBackground({ windowHours: 24 });
    await world.advance(4 * HOUR);
    await user.call("PUT", "/me", { windowHours: 6 });
    await noticeShows("Are you all right?");
  });

  test("that was missed arrives on reconnecting", async () => {
    setConnected(false);
    const user = await world.signUp({ me: { windowHours: 6 } });
    phone.secrets.set("session-token", user.token);
    await openAccount();
    await world.advance(3 * HOUR);
    setConnected(true);
    await pushWasTaken(user);
  });

  test("signs the app out when its token is revoked", async () => {
    const user = await connectedInBackground();
    await user.call("DELETE", "/auth/session");
    await eventually(() => useSession.getState().status === "signedOut");
  });
});

describe("“I'm safe” on a notification", () => {
  const press = () => pressButton(shown()[0].id, { launch: app.launch });

  test("is queued offline, keeps the later reminders, and says when it gets through", async () => {
    const user = await remindedWhileClosed();
    setConnected(false);
    await press();
    await noticeShows("Saved, but not sent yet");
    await refreshNotifications();
    expect([shown().length, hoursAhead()[0]]).toEqual([1, 1]);

    setConnected(true);
    await runBackgroundTask();
    expect([titles(), hoursAhead()[0]]).toEqual([["Checked in. Take care."], 3]);
    expect(await checkInsOf(user)).toEqual(["button", "notification"]);
  });

  test("is asked for again, once, when the queued one has grown too old", async () => {
    const user = await remindedWhileClosed();
    setConnected(false);
    await press();
    await noticeShows("Saved, but not sent yet");
    await app.kill();
    await world.advance(7 * HOUR);
    phone.preferences.set("clock-offset", String(useClock.getState().offset + 7 * HOUR));
    setConnected(true);
    app.launch();
    await runBackgroundTask();
    const { timesShown } = system();
    await runBackgroundTask();
    expect([system().timesShown, state()]).toEqual([timesShown, "warning"]);

    await pressButton(shown().find(({ title }) => title === "Please tap “I'm safe” again").id);
    await eventually(async () => (await user.get("/me")).state === "safe");
  });

  test("says so when the keystore is locked", async () => {
    const user = await remindedWhileClosed();
    phone.keystoreLocked = true;
    await press();
    await noticeShows("Couldn't check in");
    expect(await checkInsOf(user)).toEqual(["button"]);
  });

  test("does not check in another account", async () => {
    await app.signIn();
    const [{ id }] = scheduled();
    await signOut({ erase: false });
    const other = await app.signIn();
    await world.advance(5 * MINUTE);
    await refreshUser();
    await localChannel.onAction(id);
    expect(await checkInsOf(other)).toEqual(["button"]);

    await localChannel.onAction(scheduled()[0].id);
    expect(await checkInsOf(other)).toEqual(["button", "notification"]);
  });

  test("is not dated to when a suspended app is woken", async () => {
    const user = await remindedWhileClosed();
    const wokenAt = Date.now() + HOUR;
    app.launch();
    const answered = localChannel.onAction(shown()[0].id);
    const clock = jest.spyOn(Date, "now").mockReturnValue(wokenAt);
    await answered.finally(() => clock.mockRestore());
    expect(titles()).toContain("Please tap “I'm safe” again");
    expect(await checkInsOf(user)).toEqual(["button"]);
  });

  if (!android) {
    test("is not trusted from a launch that may be hours old", async () => {
      const user = await remindedWhileClosed({ shownAt: Date.now() - 7 * HOUR });
      await press();
      await noticeShows("Please tap “I'm safe” again");
      expect(await checkInsOf(user)).toEqual(["button"]);
    });
  }
});
