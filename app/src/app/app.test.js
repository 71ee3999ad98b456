import { DAY, fromIso, HOUR } from "@living-alone/rules/time";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { peopleOf } from "../../../server/testing/people";
import { codeIn } from "../../../server/testing/remote";
import { phone, setAppState, setConnected } from "../../testing/phone";
import { gone, press, see, showApp, type } from "../../testing/screens";
import { setUpWorld } from "../../testing/world";

import { useUser } from "~/stores/user";

const world = setUpWorld();

async function showHome(options, { after = HOUR } = {}) {
  const user = await world.signIn(options);
  await world.advance(after);
  showApp();
  await see("home-last-check-in", "ago");
  return user;
}

async function openSetting(name) {
  await press("tab-settings");
  await press(`settings-${name}`);
}

test("a new user signs in, finishes Setup and is safe", async () => {
  showApp();
  await type("welcome-email", " Ｎew＠Example。com ");
  await press("welcome-send");
  await see("code-screen", "new@example.com");
  const code = codeIn((await world.mailTo("new@example.com"))[0]);
  await type("code-input", code === "000000" ? "111111" : "000000");
  await press("code-submit");
  await see("code-input-error", "wrong or has expired");
  await type("code-input", code);
  await press("code-submit");

  await press("setup-next");
  await see("profile-name-error", "Please fill this in");
  await type("profile-name", "Mei");
  await press("setup-next");
  await type("contact-name", "Ann");
  await type("contact-email", "ann@example.com");
  await press("setup-next");
  await press("setup-allow");
  await see("setup-finish", "Check in and start");
  await press("setup-finish");

  await see("home-state", "Safe");
  await see("home-energy-total", "10");
  await see("home-coverage", "Ask Ann to confirm");
  expect(phone.lastHaptic).toBe("success");
  expect(useUser.getState().me).toMatchObject({ quietStart: "22:00", quietEnd: "07:00" });
});

test("Setup resumes at the step where it was left", async () => {
  await world.signIn({ contacts: [], checkedIn: false });
  showApp();
  await see("setup-contact");
});

test("offline, Home keeps the server's deadline until the tap gets through", async () => {
  await showHome({}, { after: 5 * HOUR });
  act(() => setConnected(false));
  await press("home-check-in");
  await see("home-not-synced", "your contacts are warned");
  await see("home-countdown", /^1(9 h|8 h 59 min)$/);

  act(() => setConnected(true));
  await gone("home-not-synced");
  await see("home-last-check-in", "just now");
});

test("an alert says who was told and who is handling it; a 401 returns to Welcome", async () => {
  const user = await showHome({}, { after: DAY });
  await see("home-alert", "We warned Ann");
  await peopleOf(world.server).press(await user.contacts[0].alertUrl("warning"), "handle");
  act(() => setAppState("active"));
  await see("home-alert", "Ann is handling it");

  await user.call("DELETE", "/auth/session");
  act(() => setAppState("active"));
  await see("welcome-notice", "You were signed out");
});

test("a window that has run out is saved after a check-in, and alerts nobody", async () => {
  const user = await showHome({}, { after: 7 * HOUR });
  await openSetting("window");
  fireEvent(await screen.findByTestId("window-slider"), "valueChange", 6);
  await press("window-save");
  await see("dialog", "would send a warning to Ann");
  await press("dialog-check-in");
  await see("settings-window", "6 hours");

  expect(await user.get("/me")).toMatchObject({ windowHours: 6, state: "safe" });
  expect(await user.contacts[0].heard()).toEqual([]);
});

test("a refused contact shows why beside the field, and typed text is not lost unasked", async () => {
  const user = await showHome();
  await press("home-contacts");
  await press("contacts-add");
  await type("contact-name", "Bo");
  await type("contact-email", user.contacts[0].email.toUpperCase());
  await press("contact-save");
  await see("contact-email-error", "already have a contact");

  await press("header-back");
  await press("dialog-cancel");
  await type("contact-email", "bo@example.com");
  await press("contact-save");
  await see("contacts-screen", "bo@example.com");
});

test("a pause ends at the picked date and time in the phone's zone", async () => {
  phone.timeZone = "Asia/Shanghai";
  const user = await showHome();
  const day = new Date(fromIso((await user.get("/me")).now) + 5 * DAY).toISOString().slice(0, 10);
  await openSetting("pause");
  await press("pause-length-date");
  for (const field of ["pause-date", "pause-time"]) {
    await press(field);
    fireEvent(screen.getByTestId(`${field}-picker`), "valueChange", {}, new Date(`${day}T18:30Z`));
  }
  await press("pause-save");
  await see("settings-pause", "6:30 PM");
  expect((await user.get("/me")).pausedUntil).toBe(`${day}T10:30:00.000Z`);
});

test("the language changes at once, for emails too", async () => {
  const user = await showHome();
  await openSetting("language");
  await press("language-zh-Hans");
  await press("header-back");
  await press("tab-home");
  await see("home-check-in", "我很平安");
  await waitFor(async () => expect((await user.get("/me")).locale).toBe("zh-Hans"));
});

test("the button still checks in when Home has crashed", async () => {
  const user = await showHome();
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  act(() => useUser.setState(({ me }) => ({ me: { ...me, energy: null } })));
  await see("crashed-screen");
  quiet.mockRestore();

  await press("home-check-in");
  await see("toast", "Checked in");
  expect(await user.get("/checkins?after=0")).toHaveLength(2);
});
