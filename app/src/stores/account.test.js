import { DAY, HOUR, MINUTE } from "@living-alone/rules/time";
import { waitFor } from "@testing-library/react-native";
import fs from "node:fs";

import { phone, phoneFolder, phoneHoldsInClear, setConnected } from "../../testing/phone";
import { setUpWorld } from "../../testing/world";

import { chooseLanguage } from "~/i18n";
import { memoKeyOf } from "~/storage/accountKeys";
import { SECRET_KEYS } from "~/storage/keys";
import { deleteAccount, openAccount, signOut, signOutOtherDevices } from "~/stores/account";
import { checkIn } from "~/stores/checkIn";
import { addContact, useContacts } from "~/stores/contacts";
import { useNotices } from "~/stores/notices";
import { useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { useTaps } from "~/stores/taps";
import { changeUser, useUser } from "~/stores/user";

const world = setUpWorld();
const status = () => useSession.getState().status;
const files = () => fs.readdirSync(phoneFolder());

async function anotherToken(user) {
  await world.advance(2 * MINUTE);
  return world.server.signIn(user.email);
}

async function signInAgain(user) {
  phone.secrets.set(SECRET_KEYS.token, await anotherToken(user));
  await openAccount();
}

test("opens offline from its cache, which is unreadable on disk", async () => {
  const user = await world.signIn({ contacts: [{ name: "Wilhelmina" }] });
  setConnected(false);
  expect(await world.restart()).toBe("open");

  expect(useUser.getState().me.email).toBe(user.email);
  expect(useContacts.getState().contacts).toMatchObject([{ name: "Wilhelmina" }]);
  expect(["Wilhelmina", user.email, "SQLite format"].filter(phoneHoldsInClear)).toEqual([]);
});

test("stores nothing in a build that can't encrypt", async () => {
  phone.hasSqlCipher = false;
  await world.signIn();
  expect(useSession.getState()).toMatchObject({
    status: "unavailable",
    error: { code: "noEncryption" },
  });
});

test("a change that the server did not take is not shown", async () => {
  await world.signIn();
  setConnected(false);
  const unreachable = { code: "unreachable" };
  await expect(changeUser({ windowHours: 8 })).rejects.toMatchObject(unreachable);
  await expect(addContact({ name: "Bo", email: "bo@example.com" })).rejects.toMatchObject(
    unreachable,
  );
  expect(useUser.getState().me.windowHours).toBe(24);
  expect(useContacts.getState().contacts).toHaveLength(1);
});

test("after a 401 a tap waits for its own account and no other", async () => {
  const user = await world.signIn();
  await world.advance(HOUR);
  await sync();
  await user.call("DELETE", "/auth/session");
  await checkIn("nfc");
  await waitFor(() => expect(status()).toBe("signedOut"));
  expect(useSession.getState().notice).toBe("expired");
  expect(await checkIn("button")).toBe("signedOut");

  const other = await world.signIn();
  expect(await other.get("/checkins?after=0")).toHaveLength(1);
  await signOut({ erase: false });

  await signInAgain(user);
  expect(useTaps.getState().unsent).toMatchObject([{ source: "nfc" }]);
  await sync();
  expect(useTaps.getState().unsent).toEqual([]);
});

test("an answer still on its way at sign-out never reaches the next account", async () => {
  await world.signIn();
  let release;
  const asked = new Promise((resolve) => {
    world.line.intercept = async (_request, forward) => {
      world.line.intercept = null;
      const answer = await forward();
      resolve();
      await new Promise((done) => (release = done));
      return answer;
    };
  });
  const adding = addContact({ name: "Secret", email: "secret@example.com" }).catch(
    (error) => error,
  );
  await asked;
  await signOut({ erase: false });
  await world.signIn({ contacts: [] });
  release();

  expect(await adding).toMatchObject({ code: "accountClosed" });
  expect(useContacts.getState().contacts).toEqual([]);
});

test("a locked keystore means later, and changes nothing", async () => {
  await world.signIn();
  const secrets = new Map(phone.secrets);
  phone.keystoreLocked = true;
  expect(await world.restart()).toBe("unavailable");
  expect(await checkIn("button")).toBe("unavailable");

  phone.keystoreLocked = false;
  expect(await openAccount()).toBe("open");
  expect(phone.secrets).toEqual(secrets);
  expect(useUser.getState().me).not.toBeNull();
});

test("a lost key is explained, and the app works", async () => {
  const user = await world.signIn();
  phone.secrets.delete(SECRET_KEYS.databaseKey(user.id));
  await world.restart();
  await world.restart();
  expect(useNotices.getState().keyWasLost).toBe(true);
  expect(await checkIn("button")).toBe("sent");
});

test("signing out revokes the token, and erases only when asked to", async () => {
  const user = await world.signIn();
  const memoKey = await memoKeyOf(user.id);
  await signOut({ erase: false });
  expect((await user.call("GET", "/me")).status).toBe(401);
  expect(useUser.getState().me).toBeNull();

  await signInAgain(user);
  expect(await memoKeyOf(user.id)).toEqual(memoKey);
  await signOut({ erase: true });
  expect(files()).toEqual([]);
  expect([...phone.secrets.keys()]).toEqual([]);
});

test("signing out other devices leaves this one", async () => {
  const token = await anotherToken(await world.signIn());
  await signOutOtherDevices();
  expect((await world.server.call("GET", "/me", { token })).status).toBe(401);
  expect(await sync()).toBe(true);
});

test("deleting wipes the phone only once the server has erased the account", async () => {
  const user = await world.signIn();
  setConnected(false);
  await expect(deleteAccount()).rejects.toMatchObject({ code: "unreachable" });
  expect([status(), files().length]).toEqual(["open", 1]);

  setConnected(true);
  for (const body of ["", { login: "required" }]) {
    world.line.intercept = () => ({ status: 200, body });
    await expect(deleteAccount()).rejects.toMatchObject({ code: "unreachable" });
  }

  // A sync that meets the 401 first must not leave the data behind.
  world.line.intercept = async ({ method }, forward) => {
    const answer = await forward();
    if (method === "DELETE") await sync();
    return answer;
  };
  await deleteAccount();
  expect(useSession.getState()).toMatchObject({ status: "signedOut", notice: "deleted" });
  expect([...files(), ...phone.secrets.keys()]).toEqual([]);
  expect((await user.call("GET", "/me")).status).toBe(401);
});

test("a deletion whose answer was lost is finished once the server is heard again", async () => {
  await world.signIn();
  world.line.intercept = async (_request, forward) => {
    await forward();
    setConnected(false);
    throw new Error("cut off");
  };
  await expect(deleteAccount()).rejects.toMatchObject({ code: "unreachable" });
  expect(await world.restart()).toBe("open");

  world.line.intercept = null;
  setConnected(true);
  await sync();
  await waitFor(() => expect(useSession.getState().notice).toBe("deleted"));
  expect([...files(), ...phone.secrets.keys()]).toEqual([]);
});

test("an account that went without this device's asking leaves its data here", async () => {
  const user = await world.signIn();
  // An attempt that never arrived, and that the account has outlived, is no consent.
  setConnected(false);
  await expect(deleteAccount()).rejects.toMatchObject({ code: "unreachable" });
  await world.advance(HOUR);
  setConnected(true);
  await sync();

  await user.call("DELETE", "/me");
  await sync();
  await waitFor(() => expect(useSession.getState().notice).toBe("gone"));
  expect(files()).toHaveLength(1);
  expect(phone.secrets.has(SECRET_KEYS.databaseKey(user.id))).toBe(true);
});

test("the token is renewed by use", async () => {
  await world.signIn({ checkedIn: false });
  for (let stay = 0; stay < 2; stay += 1) {
    await world.advance(100 * DAY);
    await world.restart();
    expect(await sync()).toBe(true);
  }
});

test("the zone and language follow this device when they change here, and only then", async () => {
  const user = await world.signIn();
  phone.timeZone = "Asia/Shanghai";
  await chooseLanguage("zh-Hans");
  await sync();
  expect(await user.get("/me")).toMatchObject({ timeZone: "Asia/Shanghai", locale: "zh-Hans" });

  await user.call("PUT", "/me", { timeZone: "Europe/Paris", locale: "en" });
  phone.timeZone = "Mars/Olympus";
  await sync();
  expect(await checkIn("button")).toBe("sent");
  expect(await user.get("/me")).toMatchObject({ timeZone: "Europe/Paris", locale: "en" });
});
