/** These take their routes from the OpenAPI document, so a new route is tested without being named. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { test } from "node:test";

import { DAY, toIso } from "@living-alone/rules/time";

import { envelopeFor, putMemo } from "../../testing/memos.js";
import { outcomeOf } from "../../testing/people.js";
import { allRows } from "../../testing/stored.js";
import { START, startTestServer } from "../../testing/testServer.js";

async function routesOf(server) {
  const { paths } = (await server.open("/openapi.json")).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody, parameters = [] }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      at: (id = randomUUID()) => path.replace("{id}", id),
      needsToken: !security,
      fields: requestBody && Object.keys(requestBody.content["application/json"].schema.properties),
      query: parameters.filter((parameter) => parameter.in === "query").map(({ name }) => name),
    })),
  );
}

test("the manual names every route of the OpenAPI document", async (t) => {
  const manual = fs.readFileSync(new URL("../../../docs/api.md", import.meta.url), "utf8");
  const routes = await routesOf(await startTestServer(t));
  assert.ok(routes.length > 30);
  assert.deepEqual(
    routes.map(({ at }) => at(":id")).filter((path) => !manual.includes(path)),
    [],
  );
});

test("every account route needs a token, and a voice or NFC token can only check in", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const routes = await routesOf(server);
  assert.deepEqual(
    routes
      .filter(({ needsToken }) => !needsToken)
      .map(({ at }) => at())
      .sort(),
    ["/auth/code", "/auth/verify", "/healthz", "/sandbox/clock", "/sandbox/mail", "/service"],
  );
  for (const source of ["shortcut", "nfc"]) {
    const { token } = (await user.call("POST", "/tokens", { source })).body;
    for (const { name, method, at } of routes.filter(({ needsToken }) => needsToken)) {
      assert.equal(outcomeOf(await server.call(method, at())), "401 unauthorized", name);
      const answer = await server.call(method, at(), { token, body: { source } });
      assert.equal(outcomeOf(answer), name === "POST /checkins" ? 200 : "403 checkInOnly", name);
    }
  }
});

test("one account can neither read nor change another's records", async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signUp("planted@example.com", { displayName: "planted" });
  const contact = await owner.addContact({ email: "planted.son@example.com", shareMedical: true });
  const waiting = await owner.addContact({ email: "planted.friend@example.com", confirmed: false });
  const { checkIn } = (await owner.checkIn()).body;
  await owner.call("PUT", "/medical", { history: "planted" });
  await owner.call("PUT", "/me", { pausedUntil: toIso(START + 1) });
  const tag = (await owner.call("POST", "/tokens", { source: "nfc" })).body;
  await owner.call("POST", "/push/registration");
  const memo = await putMemo(owner, { title: "planted" });
  await server.passHours(13);

  const ownersRows = async () =>
    Object.values(await allRows(server))
      .flat()
      .filter(({ id, userId }) => [id, userId].includes(owner.id));
  const before = await ownersRows();
  const tokenIds = before.filter(({ pushToken }) => pushToken !== undefined).map(({ id }) => id);
  const targets = [owner.id, contact.id, waiting.id, memo.id, ...tokenIds];

  const stranger = await server.signUp("stranger@example.com");
  await stranger.addContact({ email: "kin@example.com", shareMedical: true });
  const bodyFor = async (id) => ({
    ...{ id: checkIn.id, userId: owner.id, source: "nfc", name: "Kin", email: "other@example.com" },
    ...{ displayName: "Changed", pausedUntil: toIso(START + 2 * DAY), contactIds: [contact.id] },
    ...(await envelopeFor(stranger, id)),
    token: tag.token,
  });
  const endsTheSession = ({ name }) => ["DELETE /me", "DELETE /auth/session"].includes(name);
  const routes = (await routesOf(server)).filter(({ needsToken }) => needsToken);
  const secrets = ["planted", ...before.map(({ id }) => id).filter(Boolean)];

  for (const { name, method, at } of routes.filter((route) => !endsTheSession(route))) {
    for (const id of name.includes("{id}") ? targets : [randomUUID()]) {
      const { status, body } = await stranger.call(
        method,
        `${at(id)}?userId=${owner.id}`,
        await bodyFor(id),
      );
      // Memos and check-ins take their ids from the client, so the stranger merely makes their own.
      const chosenIds = /memos|checkins/.test(name) ? [...targets, checkIn.id] : [];
      const findsNothing = /GET \/medical$|\/tokens\/touch|(contacts|tokens)\/\{id\}/.test(name);
      assert.ok(findsNothing ? status === 404 : status < 300, `${name}: ${status}`);
      const leaked = secrets.filter(
        (secret) => !chosenIds.includes(secret) && JSON.stringify(body).includes(secret),
      );
      assert.deepEqual(leaked, [], name);
      assert.ok(!JSON.stringify(body).includes(checkIn.at), name);
    }
  }
  for (const { method, at } of routes.filter(endsTheSession)) {
    await server.passHours(1 / 60);
    assert.equal(
      (await server.holderOf(await server.signIn(stranger.email)).call(method, at())).status,
      204,
    );
  }
  assert.deepEqual(await ownersRows(), before);
});

const nested = (open, close) => `${open.repeat(30_000)}0${close.repeat(30_000)}`;
const BAD_BODIES = [
  "{",
  "null",
  "[]",
  '"text"',
  "\0",
  nested("[", "]"),
  `"${"x".repeat(1_100_000)}"`,
];
const ODD_VALUES = [
  ...["null", "-1e999", '"\\u0000"', '"\\ud800"', '{"toString":0}', '"0000-01-01T00:00:00Z"'],
  nested("[", "]"),
  JSON.stringify(`a@${"a-a.".repeat(20_000)}!`),
  JSON.stringify(Array(20_000).fill({})),
];

test("malformed, huge and deeply nested requests get a 4xx, and never a 500", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser({ shareMedical: true });
  const send = (method, url, payload, type = "application/json") =>
    server.app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${user.token}`, "content-type": type },
    });
  const sound = JSON.stringify({
    source: "nfc",
    name: "Kin",
    email: "kin@example.com",
    code: "000000",
  }).slice(1, -1);
  const routes = await routesOf(server);

  for (const { name, method, at, fields, query } of routes.filter(
    ({ name }) => !name.includes("sandbox/clock"),
  )) {
    const refused = [];
    if (name.includes("{id}"))
      for (const id of ["%00", "%zz", "x".repeat(5000)]) refused.push(await send(method, at(id)));
    for (const key of query) {
      for (const value of ["%00", "-1", "9".repeat(30), `1&${key}=2`])
        refused.push(await send(method, `${at()}?${key}=${value}`));
    }
    if (method !== "GET") {
      for (const payload of fields ? BAD_BODIES : ["{", BAD_BODIES.at(-1)])
        refused.push(await send(method, at(contact.id), payload));
      refused.push(await send(method, at(contact.id), "<a/>", "application/xml"));
    }
    for (const answer of refused) {
      assert.ok(
        answer.statusCode >= 400 && answer.statusCode < 500,
        `${name}: ${answer.statusCode}`,
      );
      assert.ok(
        answer.json().error.code && answer.json().error.fields && answer.body.length < 6000,
        name,
      );
    }
    for (const field of fields ?? []) {
      for (const value of ODD_VALUES) {
        const { statusCode } = await send(method, at(contact.id), `{${sound},"${field}":${value}}`);
        assert.ok(statusCode < 500, `${name} with ${field}: ${value.slice(0, 30)}`);
      }
    }
  }
  await server.mail();
  assert.deepEqual(server.logged, []);
});

test("pages and the sandbox's clock withstand such requests too", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const tag = (await user.call("POST", "/tokens", { source: "nfc" })).body;
  const odd = ODD_VALUES.map((value) => `{"action":${value},"advanceSeconds":${value}}`);
  for (const url of [
    contact.inviteUrl,
    tag.url,
    "/alert/%00",
    "/safe/%zz",
    "/inbox",
    "/sandbox/clock",
  ]) {
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      for (const payload of [...BAD_BODIES, ...odd]) {
        const request = {
          method: "POST",
          url: `${url}?lang=a&lang=b`,
          payload,
          headers: { "content-type": type },
        };
        assert.ok((await server.app.inject(request)).statusCode < 500, url);
      }
    }
  }
  assert.deepEqual(server.logged, []);
});
