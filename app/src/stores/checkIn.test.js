import { fromIso, HOUR, MINUTE } from "@living-alone/rules/time";
import { waitFor } from "@testing-library/react-native";

import { phone, setAppState, setConnected } from "../../testing/phone";
import { tagWith, touchTag } from "../../testing/tags";
import { setUpWorld } from "../../testing/world";

import { useClock } from "~/lib/clock";
import { listenForTags } from "~/nfc/links";
import { closeAccount } from "~/stores/account";
import { checkIn } from "~/stores/checkIn";
import { refreshContacts } from "~/stores/contacts";
import { useFeedback } from "~/stores/feedback";
import { issueToken } from "~/stores/handsFree";
import { useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { hasHeldTap, useTaps } from "~/stores/taps";
import { refreshUser, useUser } from "~/stores/user";

const world = setUpWorld();
const unsent = () => useTaps.getState().unsent;
const lastCheckInOf = async (user) => fromIso((await user.get("/me")).lastCheckInAt);
const sourcesOf = async (user) => (await user.get("/checkins?after=0")).map(({ source }) => source);
const apiError = (status, error) => ({ status, body: { error } });

function onCheckIn(answer) {
  world.line.intercept = ({ url }, forward) => (url === "/checkins" ? answer(forward) : forward());
}

/** A user whose last check-in was an hour ago. */
async function signIn(options) {
  const user = await world.signIn(options);
  await world.advance(HOUR);
  await sync();
  return user;
}

const realNow = Date.now;
function movePhoneClock(span) {
  Date.now = () => realNow() + span;
}
afterEach(() => {
  Date.now = realNow;
});

test("checks in with the app closed and the phone in a pocket", async () => {
  const user = await signIn();
  await closeAccount();
  setAppState("background");

  expect(await checkIn("notification")).toBe("sent");
  expect(await sourcesOf(user)).toEqual(["button", "notification"]);
});

test("an offline tap survives a restart and keeps its time", async () => {
  const user = await signIn();
  setConnected(false);
  expect(await checkIn("button")).toBe("queued");
  await world.restart();
  const [tap] = unsent();

  await world.advance(50 * MINUTE);
  setConnected(true);
  await sync();
  expect(await lastCheckInOf(user)).toBe(tap.at);
  await world.restart();
  expect(unsent()).toEqual([]);
});

test("a slow server leaves the tap queued, and it is recorded once", async () => {
  const user = await signIn();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  onCheckIn((forward) => held.then(forward));

  expect(await checkIn("button", { timeout: 50 })).toBe("queued");
  release();
  await sync();
  expect(unsent()).toEqual([]);
  expect(await sourcesOf(user)).toHaveLength(2);
});

test("a tap whose answer was lost is sent again, and recorded once", async () => {
  const user = await signIn();
  onCheckIn((forward) => forward().then(() => Promise.reject(new Error("cut off"))));
  expect(await checkIn("button")).toBe("queued");

  world.line.intercept = null;
  await world.advance(7 * HOUR);
  await sync();
  expect(unsent()).toEqual([]);
  expect(await sourcesOf(user)).toHaveLength(2);
});

test("after a 5xx the tap goes again by itself", async () => {
  const user = await signIn();
  onCheckIn(() => apiError(503, { code: "unavailable" }));
  expect(await checkIn("button")).toBe("queued");

  world.line.intercept = null;
  await waitFor(() => expect(unsent()).toEqual([]));
  expect(await sourcesOf(user)).toHaveLength(2);
});

test("a Wi-Fi page or a proxy that answers for the server is taken for no connection", async () => {
  const user = await signIn();
  const page = "<html>Please log in</html>";
  for (const answer of [
    ...[200, 401, 403].map((status) => ({ status, body: page })),
    { status: 200, body: "" },
    { status: 204, body: "" },
    { status: 200, body: { login: "required" } },
  ]) {
    world.line.intercept = () => answer;
    expect([answer, await checkIn("button"), await refreshUser()]).toEqual([
      answer,
      "queued",
      false,
    ]);
    expect(useSession.getState().status).toBe("open");
    expect(useUser.getState().me.email).toBe(user.email);
    expect(await refreshContacts()).toBe(false);
  }
});

test("a refused tap is kept with its reason until another gets through", async () => {
  await signIn();
  const refusal = { code: "invalid", problems: { timeZone: { reason: "time-zone" } } };
  onCheckIn(() => apiError(400, refusal));
  expect(await checkIn("button")).toBe("refused");
  await world.restart();
  expect(useTaps.getState()).toMatchObject({ unsent: [], refused: [{ refusal }] });

  world.line.intercept = null;
  expect(await checkIn("button")).toBe("sent");
  expect(useTaps.getState().refused).toEqual([]);
});

test("a forgotten tap leaves an emergency alone until the app is on screen", async () => {
  const user = await signIn({ me: { windowHours: 6 } });
  setConnected(false);
  await checkIn("button");
  setAppState("background");
  await world.advance(12 * HOUR);
  movePhoneClock(12 * HOUR);

  setConnected(true);
  await sync();
  expect(hasHeldTap()).toBe(true);
  expect((await user.get("/me")).state).toBe("emergency");

  setAppState("active");
  await sync();
  expect((await user.get("/me")).state).toBe("safe");
});

test("an offline tap is dated by the server's clock when the phone's is wrong", async () => {
  movePhoneClock(-5 * HOUR);
  const user = await signIn();
  const { now } = await user.get("/me");
  setConnected(false);
  await world.restart();
  await checkIn("button");
  expect(Math.abs(unsent()[0].at - fromIso(now))).toBeLessThan(MINUTE);
});

test("a phone clock set back since the last sync still restarts the timers", async () => {
  const user = await signIn();
  movePhoneClock(-3 * HOUR);
  expect(await checkIn("button")).toBe("sent");
  const { now } = await user.get("/me");
  expect(fromIso(now) - (await lastCheckInOf(user))).toBeLessThan(MINUTE);
});

test("an answer read hours later, by a woken app, does not set the clock", async () => {
  await signIn();
  const { offset } = useClock.getState();
  onCheckIn((forward) => forward().finally(() => movePhoneClock(5 * HOUR)));
  expect(await checkIn("notification")).toBe("sent");
  expect(useClock.getState().offset).toBe(offset);
});

test("an app suspended just after a tap got through does not check in again on waking", async () => {
  await signIn();
  const stop = useTaps.subscribe(({ unsent }) => unsent.length === 0 && movePhoneClock(5 * HOUR));
  expect(await checkIn("notification")).toBe("sent");
  stop();
  expect(world.line.requests.filter(({ url }) => url === "/checkins")).toHaveLength(1);
});

test("a tag touched just before the app was suspended does not check in on waking", async () => {
  const user = await signIn();
  const { url } = await issueToken("nfc");
  world.line.intercept = (_request, forward) => forward().finally(() => movePhoneClock(5 * HOUR));
  const stop = listenForTags();
  touchTag(tagWith(url));
  await waitFor(() => expect(useFeedback.getState().toast.tone).toBe("danger"));
  stop();
  expect(await sourcesOf(user)).toEqual(["button"]);
});

test("a full disk does not stop a tap, and never passes for saved", async () => {
  const user = await signIn();
  phone.diskFull = true;
  setConnected(false);
  expect(await checkIn("nfc")).toBe("unavailable");
  setConnected(true);
  await sync();
  expect(await sourcesOf(user)).toEqual(["button", "nfc"]);
});

test("an older answer that arrives late does not bring back a closed alert", async () => {
  await signIn();
  await world.advance(24 * HOUR);
  await sync();
  let release;
  const answered = new Promise((resolve) => {
    world.line.intercept = async (_request, forward) => {
      world.line.intercept = null;
      const stale = await forward();
      resolve();
      await new Promise((done) => (release = done));
      return stale;
    };
  });
  const refreshing = refreshUser();
  await answered;
  await checkIn("button");
  release();
  await refreshing;
  expect(useUser.getState().me.state).toBe("safe");
});
