import { HOUR, MINUTE } from "@living-alone/rules/time";

import { phone, setAppState, setConnected } from "../../../testing/phone";
import { checkInsOf, eventually, withReminders } from "../../../testing/reminders";
import { gone, press, see, showApp } from "../../../testing/screens";
import { addressOn, tagWith, touchTag } from "../../../testing/tags";
import { shown } from "../../../testing/tray";
import { setUpWorld } from "../../../testing/world";

import { useFeedback } from "~/stores/feedback";
import { issueToken } from "~/stores/handsFree";
import { sendTaps } from "~/stores/taps";
import { refreshUser } from "~/stores/user";

const world = setUpWorld();
const app = withReminders(world);

const toastSays = (text) => eventually(() => useFeedback.getState().toast?.message.includes(text));

/** Long enough for the next check-in not to be merged with the last. */
async function later() {
  await world.advance(5 * MINUTE);
  await refreshUser();
  useFeedback.setState({ toast: null });
}

async function scan(button, tag) {
  press(button);
  await eventually(() => phone.nfcSession);
  touchTag(tag);
  await eventually(() => !phone.nfcSession);
}

test("a reminder is pushed at half the window, and shows once, in the app", async () => {
  const user = await app.signIn();
  showApp();
  await see("home-state", "Safe");
  await world.advance(3 * HOUR);

  await see("home-state", "Reminded");
  await see("instant-reminder", "your contacts will be told");
  await eventually(async () => (await user.get("/alerts"))[0].status === "sent");
  expect(await user.get("/alerts")).toMatchObject([{ kind: "reminder", channel: "push" }]);
  expect(shown()).toEqual([]);

  await gone("instant-check-in");
  await press("tab-settings");
  await press("instant-later");
  await gone("instant-reminder");
  await world.advance(HOUR);
  await press("instant-check-in");
  await press("tab-home");
  await see("home-state", "Safe");
  await gone("instant-reminder");

  phone.permission = "denied";
  setAppState("active");
  await see("home-permission", "Open Settings");
  phone.permission = "granted";
  setAppState("active");
  await gone("home-permission");
});

test("the guide writes, tests and turns off a tag, and none of that checks in", async () => {
  phone.nfc = "missing";
  const user = await app.signIn();
  await later();
  showApp();
  await press("tab-settings");
  await press("settings-nfc");
  await see("nfc-status", "has no NFC");
  phone.nfc = "off";
  setAppState("active");
  await see("nfc-status", "turned off");
  delete phone.nfc;
  setAppState("active");

  await scan("nfc-write", { locked: true });
  await see("nfc-result", "didn't work");
  expect(await user.get("/tokens")).toEqual([]);

  const tag = {};
  await scan("nfc-write", tag);
  await see("nfc-result", "ready");
  expect((await world.server.call("GET", addressOn(tag))).status).toBe(200);
  await scan("nfc-test", tag);
  await see("nfc-result", "is yours");

  await press("token-revoke");
  await press("dialog-confirm");
  await gone("token-row");
  await scan("nfc-test", tag);
  await see("nfc-result", "not set up for your account");
  expect(await checkInsOf(user)).toEqual(["button"]);
});

test("a tag starts the app and checks in, and not again when the app comes back", async () => {
  const user = await app.signIn();
  const { url } = (await user.call("POST", "/tokens", { source: "nfc" })).body;
  await later();
  await app.kill();

  touchTag(tagWith(url));
  app.launch();
  await toastSays("Checked in");
  const { achievements } = await user.get("/me");
  expect(achievements.find(({ code }) => code === "firstNfc").unlockedAt).not.toBeNull();

  await later();
  await app.kill();
  app.launch();
  setAppState("active");
  await world.restart();
  await later();
  expect(await checkInsOf(user)).toEqual(["button", "nfc"]);
});

test("offline, a tag counts only if it is known to be ours", async () => {
  const user = await app.signIn();
  const known = await issueToken("nfc");
  await later();
  setConnected(false);

  touchTag(tagWith(`${known.url}x`));
  await toastSays("can't be recognised offline");
  touchTag(tagWith(known.url));
  await toastSays("Saved, but not sent yet");
  setConnected(true);
  await sendTaps();
  expect(await checkInsOf(user)).toEqual(["button", "nfc"]);
});

test("another's tag, a revoked one and a link with no secret check nobody in", async () => {
  const friend = await world.signUp();
  const theirs = (await friend.call("POST", "/tokens", { source: "nfc" })).body;
  const user = await app.signIn();
  const revoked = await issueToken("nfc");
  await user.call("DELETE", `/tokens/${revoked.id}`);

  for (const { url } of [theirs, revoked]) {
    await later();
    touchTag(tagWith(url.replace(/[^/]+$/, "")));
    touchTag(tagWith(url));
    await toastSays("isn't yours");
  }
  expect([await checkInsOf(user), await checkInsOf(friend)]).toEqual([["button"], ["button"]]);
});
