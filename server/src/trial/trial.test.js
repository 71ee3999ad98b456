import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, toIso } from "@living-alone/rules/time";

import { outcomeOf } from "../../testing/people.js";
import { linkIn } from "../../testing/remote.js";
import { lastingStorage } from "../../testing/stored.js";
import { START, startTestServer } from "../../testing/testServer.js";
import { realClock } from "../clock.js";

const WITH_SMTP = { trialMode: false };

test("trial mode refuses another host's name, and whatever came through a proxy", async (t) => {
  const server = await startTestServer(t);
  assert.equal((await server.open("/service")).body.trialMode, true);
  for (const headers of [
    { host: "safety.example.com" },
    { host: "127.0.0.1.example.com:8080" },
    { "x-forwarded-for": "127.0.0.1" },
    { forwarded: "for=192.0.2.1" },
    { via: "1.1 tunnel" },
  ]) {
    for (const route of ["/inbox", "/sandbox/mail", "/me", "/push", "/"]) {
      assert.equal((await server.call("GET", route, { headers })).status, 403, route);
    }
  }
  assert.equal(
    (await server.call("GET", "/inbox", { headers: { host: "localhost:1" } })).status,
    200,
  );
});

test("the inbox shows each email, and its buttons walk through an alert", async (t) => {
  const server = await startTestServer(t);
  const { user } = await server.watchedUser();
  const states = [];
  for (let press = 0; press < 3; press++) {
    assert.equal((await server.press("/inbox", "next")).status, 303);
    states.push((await user.get("/me")).state);
  }
  assert.deepEqual(states, ["reminded", "warning", "emergency"]);
  await server.call("POST", "/inbox", { form: { advanceSeconds: 1800 } });
  assert.equal(server.clock.now(), START + 12.5 * HOUR);

  const [, link] = /href="(\/inbox\/[^"]+)"\s*><b>Emergency/.exec(
    (await server.open("/inbox")).body,
  );
  assert.match((await server.open(link)).body, /\/alert\/[\w-]{43}/);
});

test("the sandbox's clock jumps either way, and its mail is listed oldest first", async (t) => {
  const server = await startTestServer(t);
  await server.watchedUser();
  assert.equal(await server.setClock({ advanceSeconds: 6 * 3600 }), toIso(START + 6 * HOUR));
  const { body } = await server.open("/sandbox/mail");
  assert.deepEqual(Object.keys(body[0]), ["to", "kind", "subject", "text", "html"]);
  assert.deepEqual(
    body.map(({ kind }) => kind).filter((kind) => /code|invite|warning/.test(kind)),
    ["code", "invite", "warning"],
  );
  assert.equal(
    await server.setClock({ now: "2001-01-01T08:00+08:00" }),
    "2001-01-01T00:00:00.000Z",
  );
  assert.ok(await server.signIn("mei@example.com"));
});

test("only the sandbox has a settable clock, and only trial mode an inbox", async (t) => {
  const trial = await startTestServer(t, { clock: realClock });
  assert.doesNotMatch((await trial.open("/inbox")).body, /<form/);
  const real = await startTestServer(t, { clock: realClock, settings: WITH_SMTP });
  for (const answer of [
    await trial.press("/inbox", "next"),
    await trial.call("POST", "/sandbox/clock", { body: { advanceSeconds: 1 } }),
    await real.open("/sandbox/mail"),
    await real.open("/inbox"),
  ]) {
    assert.equal(outcomeOf(answer), "404 notFound");
  }
});

test("at the first start with SMTP, trial contacts are invited again, once", async (t) => {
  const env = await lastingStorage(t);
  const trial = await startTestServer(t, { env });
  const { user, contact } = await trial.watchedUser();
  await user.addContact({ email: "ana@example.com", confirmed: false });
  await trial.mail();
  await trial.stop();

  const real = await startTestServer(t, { env, settings: WITH_SMTP });
  const statuses = async (server) =>
    (await server.holderOf(user.token).get("/contacts")).map(({ status }) => status);
  assert.deepEqual((await real.mail()).map(({ kind, to }) => `${kind} ${to}`).sort(), [
    "invite ana@example.com",
    "invite tom@example.com",
  ]);
  assert.equal((await real.press(new URL(contact.inviteUrl).pathname, "confirm")).status, 404);
  assert.deepEqual(await statuses(real), ["unverified", "unverified"]);
  await real.press(linkIn((await real.mailTo(contact.email))[0], "invite"), "confirm");
  await real.mail();
  await real.stop();

  const again = await startTestServer(t, { env, settings: WITH_SMTP });
  assert.deepEqual([await statuses(again), await again.mail()], [["verified", "unverified"], []]);
});
