import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE, SECOND } from "@living-alone/rules/time";

import { atOnce, outcomeOf } from "../../testing/people.js";
import { codeIn } from "../../testing/remote.js";
import { START, startTestServer } from "../../testing/testServer.js";

const EMAIL = "mei@example.com";

async function start(t) {
  const server = await startTestServer(t);
  const ask = (email = EMAIL, locale) =>
    server.call("POST", "/auth/code", { body: { email, locale } });
  return {
    ...server,
    ask,
    verify: (code, email = EMAIL) => server.call("POST", "/auth/verify", { body: { email, code } }),
    passMinutes: (minutes) => server.passHours(minutes / 60),
    async newCode() {
      await ask();
      return codeIn((await server.mailTo(EMAIL, "code")).at(-1));
    },
  };
}

const wrong = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
const claimsOf = (token) => JSON.parse(Buffer.from(token.split(".")[1], "base64url"));

test("a code typed on a Chinese keyboard opens a new account with the defaults", async (t) => {
  const server = await start(t);
  await server.ask(" Mei＠Example。com", "zh-Hans");
  const [email] = await server.mailTo(EMAIL, "code");
  const typed = codeIn(email).replace(/\d/g, (digit) => `${"０１２３４５６７８９"[digit]} `);
  const { token } = (await server.verify(typed, "MEI@example.com ")).body;

  const me = await server.holderOf(token).get("/me");
  assert.deepEqual(
    [me.email, me.locale, me.windowHours, me.state, me.lastCheckInAt, me.pushToken],
    [EMAIL, "zh-Hans", 24, "safe", null, null],
  );
  const { sub, iat, exp } = claimsOf(token);
  assert.deepEqual([sub, iat * SECOND, exp * SECOND], [me.id, START, START + 180 * DAY]);
});

test("new and known addresses get the same answer, and a known one its own account", async (t) => {
  const server = await start(t);
  const user = await server.signUp();
  await server.passMinutes(1);
  assert.deepEqual((await server.ask()).body, (await server.ask("new@example.com")).body);
  await server.passMinutes(1);
  assert.equal(claimsOf(await server.signIn(EMAIL)).sub, user.id);
});

test("a code lasts 10 minutes, outlives a newer one, and works once for its own address", async (t) => {
  const server = await start(t);
  const first = await server.newCode();
  await server.passMinutes(1);
  const second = await server.newCode();
  await server.passMinutes(9);
  await server.newCode();
  assert.equal(outcomeOf(await server.verify(first)), "400 wrongCode");
  assert.equal(outcomeOf(await server.verify(second, "tom@example.com")), "400 wrongCode");
  assert.deepEqual(await atOnce(4, () => server.verify(second)), { 200: 1, "400 wrongCode": 3 });
});

test("a code allows 5 tries, also when they come at once", async (t) => {
  const server = await start(t);
  for (const [misses, outcome] of [
    [4, 200],
    [5, "400 wrongCode"],
  ]) {
    const code = await server.newCode();
    await atOnce(misses, () => server.verify(wrong(code)));
    assert.equal(outcomeOf(await server.verify(code)), outcome);
    await server.passMinutes(1);
  }
});

test("an address gets a code a minute, and after 10 in a day one an hour", async (t) => {
  const server = await start(t);
  const waitFor = async () => Number((await server.ask()).headers["retry-after"] ?? 0) * SECOND;
  assert.deepEqual(await atOnce(5, () => server.ask()), { 200: 1, "429 tooManyCodes": 4 });
  assert.equal(await waitFor(), MINUTE);
  for (let sent = 1; sent < 10; sent++) {
    await server.passMinutes(1);
    assert.equal(await waitFor(), 0);
  }
  await server.passMinutes(1);
  assert.equal(await waitFor(), 59 * MINUTE);
  await server.passMinutes(59);
  assert.deepEqual([await waitFor(), await waitFor()], [0, 60 * MINUTE]);
  await server.passHours(24);
  assert.deepEqual([await waitFor(), await waitFor()], [0, MINUTE]);
  assert.equal((await server.mail()).length, 12);
});

test("a network gets 100 codes an hour, and can still check in", async (t) => {
  const server = await start(t);
  const user = await server.signUp();
  assert.deepEqual(await atOnce(102, (index) => server.ask(`user${index}@example.com`)), {
    200: 99,
    "429 tooManyCodes": 3,
  });
  assert.equal((await user.checkIn()).status, 200);
  await server.passHours(1);
  assert.equal((await server.ask()).status, 200);
});

test("a token lasts 180 days, and a renewed one 180 more", async (t) => {
  const server = await start(t);
  const user = await server.signUp();
  await server.passHours(179 * 24);
  const renewed = server.holderOf((await user.call("POST", "/auth/refresh")).body.token);
  await server.passHours(24);
  assert.equal(outcomeOf(await user.call("POST", "/auth/refresh")), "401 unauthorized");
  await server.passHours(179 * 24 - 1);
  assert.equal((await renewed.get("/me")).id, user.id);
  await server.passHours(1);
  assert.equal((await renewed.checkIn()).status, 401);
});

test("a token that was changed or is unsigned is refused", async (t) => {
  const server = await start(t);
  const { token } = await server.signUp();
  const [header, claims, signature] = token.split(".");
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
  for (const forged of [
    `${header}.${encode({ ...claimsOf(token), exp: 9e9 })}.${signature}`,
    `${encode({ alg: "none", typ: "JWT" })}.${claims}.`,
    ...["a.b.c", ".", claimsOf(token).sid],
  ]) {
    assert.equal((await server.holderOf(forged).call("GET", "/me")).status, 401, forged);
  }
});

test("signing out ends those devices' tokens, and not the monitoring", async (t) => {
  const server = await start(t);
  const { user, contact } = await server.watchedUser();
  const voice = server.holderOf(
    (await user.call("POST", "/tokens", { source: "shortcut" })).body.token,
  );
  await server.passMinutes(1);
  const tablet = server.holderOf(await server.signIn(EMAIL));
  const statuses = () =>
    Promise.all([user, tablet, voice].map(async (each) => (await each.checkIn()).status));

  await user.call("DELETE", "/auth/other-sessions");
  assert.deepEqual(await statuses(), [200, 401, 200]);
  await user.call("DELETE", "/auth/session");
  assert.deepEqual(await statuses(), [401, 401, 200]);
  await server.passHours(6);
  assert.deepEqual(await contact.heard(), ["warning"]);
});
