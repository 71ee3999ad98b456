import assert from "node:assert/strict";
import { test } from "node:test";

import { toIso } from "@living-alone/rules/time";

import { atOnce } from "../../testing/people.js";
import { START, startTestServer } from "../../testing/testServer.js";

const issue = async (user, source) => (await user.call("POST", "/tokens", { source })).body;

test("a voice token checks in, learns only a sentence to speak, and can be revoked", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp(undefined, { locale: "zh-Hans" });
  const { id, token, url } = await issue(user, "shortcut");
  const speak = (source) => server.call("POST", url, { token, body: { source } });

  const { body } = await speak("shortcut");
  assert.deepEqual(Object.keys(body), ["message"]);
  assert.match(body.message, /平安/);
  await server.passHours(1);
  await speak("nfc");
  assert.deepEqual(
    (await user.get("/checkins")).map(({ source }) => source),
    ["shortcut", "shortcut"],
  );
  assert.deepEqual(await user.get("/tokens"), [
    { id, source: "shortcut", createdAt: toIso(START), lastUsedAt: toIso(server.clock.now()) },
  ]);
  assert.equal((await server.open(`/tag/${token}`)).status, 404);

  await user.call("DELETE", `/tokens/${id}`);
  assert.equal((await speak("shortcut")).status, 401);
});

test("a tag's page checks in by its button alone, and tells nothing of the account", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const { id, token, url } = await issue(user, "nfc");
  assert.match((await server.open(url)).body, /value="checkin"/);
  await server.press(url, "confirm");
  assert.deepEqual((await user.call("POST", "/tokens/touch", { token })).body, { id });
  assert.deepEqual(await user.get("/checkins"), []);

  assert.doesNotMatch((await server.press(url, "checkin")).body, /Mei|mei@|March/);
  const { achievements } = await user.get("/me");
  assert.deepEqual(achievements.at(-1), { code: "firstNfc", unlockedAt: toIso(START) });
  await user.call("DELETE", `/tokens/${id}`);
  assert.equal((await server.press(url, "checkin")).status, 404);
});

test("an account has at most 20 shortcuts and tags", async (t) => {
  const user = await (await startTestServer(t)).signUp();
  assert.deepEqual(await atOnce(22, () => user.call("POST", "/tokens", { source: "nfc" })), {
    201: 20,
    "409 tooManyTokens": 2,
  });
});

test("the association files let a tag's address open the app", async (t) => {
  const print = Array(32).fill("AB").join(":");
  const env = {
    IOS_APP_ID: "ABCDE12345.org.example.safe",
    ANDROID_PACKAGE: "org.example.safe",
    ANDROID_CERT_SHA256: print,
  };
  const server = await startTestServer(t, { env });
  const apple = await server.open("/.well-known/apple-app-site-association");
  assert.deepEqual(apple.body.applinks.details, [
    { appIDs: [env.IOS_APP_ID], components: [{ "/": "/tag/*" }] },
  ]);
  const [{ target }] = (await server.open("/.well-known/assetlinks.json")).body;
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    [env.ANDROID_PACKAGE, [print]],
  );
});
