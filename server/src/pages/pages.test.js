import assert from "node:assert/strict";
import { test } from "node:test";

import { atOnce } from "../../testing/people.js";
import { linkIn } from "../../testing/remote.js";
import { allRows } from "../../testing/stored.js";
import { startTestServer } from "../../testing/testServer.js";

async function inEmergency(t) {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const ana = await user.addContact({ email: "ana@example.com", confirmed: false });
  const tag = (await user.call("POST", "/tokens", { source: "nfc" })).body;
  await server.passHours(12);
  const urls = {
    invite: ana.inviteUrl,
    alert: await contact.alertUrl("emergency"),
    safe: linkIn((await user.mail("reminder")).at(-1), "safe"),
    tag: tag.url,
  };
  return { server, user, contact, urls };
}

test("a mail scanner changes nothing, whatever it puts in the address", async (t) => {
  const { server, urls } = await inEmergency(t);
  const before = await allRows(server);
  for (const url of Object.values(urls)) {
    for (const action of ["confirm", "decline", "handle", "renew", "checkin"]) {
      for (const method of ["GET", "HEAD"]) {
        assert.equal((await server.call(method, `${url}?action=${action}`)).status, 200);
      }
    }
    await server.call("POST", url);
  }
  assert.deepEqual(await allRows(server), before);
});

test("every page is small, self-contained, and never cached, indexed or referred from", async (t) => {
  const { server, urls } = await inEmergency(t);
  for (const url of [...Object.values(urls), "/alert/unknown"]) {
    const { headers, body } = await server.open(url);
    assert.deepEqual(
      [
        headers["content-type"],
        headers["cache-control"],
        headers["referrer-policy"],
        headers["set-cookie"],
      ],
      ["text/html; charset=utf-8", "no-store", "no-referrer", undefined],
    );
    assert.match(headers["x-robots-tag"], /noindex/);
    assert.match(headers["content-security-policy"], /default-src 'none'.*frame-ancestors 'none'/);
    assert.doesNotMatch(body, /<script|(src|href|action)="(https?:)?\/\//);
    assert.ok(Buffer.byteLength(body) < 30_000);
  }
});

test("a link is 32 bytes, is not stored, and opens only its own page", async (t) => {
  const { server, urls } = await inEmergency(t);
  const stored = JSON.stringify(await allRows(server));
  for (const [own, url] of Object.entries(urls)) {
    const token = url.split("/").at(-1);
    assert.equal(Buffer.from(token, "base64url").length, 32);
    assert.ok(!stored.includes(token));
    for (const page of Object.keys(urls)) {
      assert.equal((await server.open(`/${page}/${token}`)).status, page === own ? 200 : 404);
    }
  }
});

test("a link that ran into other text still works, and one cut short says so", async (t) => {
  const { server, urls } = await inEmergency(t);
  for (const rest of [").", "。请尽快联系".repeat(20)]) {
    assert.equal((await server.open(urls.alert + rest)).status, 200);
  }
  for (const url of [urls.alert.slice(0, -5), "/alert/"]) {
    const { status, body } = await server.open(url);
    assert.equal(status, 404);
    assert.match(body, /part of it may be missing/);
  }
});

test("a page is in the contact's language unless they choose the other", async (t) => {
  const { server, user, contact, urls } = await inEmergency(t);
  const language = async (url, headers) =>
    /<html lang="(.*?)"/.exec((await server.call("GET", url, { headers })).body)[1];
  await user.call("PUT", `/contacts/${contact.id}`, { locale: "zh-Hans" });
  assert.equal(await language(urls.alert), "zh-Hans");
  assert.equal(await language(`${urls.alert}?lang=en`), "en");
  assert.equal(await language(urls.tag, { "accept-language": "zh-CN,zh;q=0.9" }), "zh-Hans");
});

test("an ended alert's page says when it ended, and whether another is open", async (t) => {
  const { server, user, contact, urls } = await inEmergency(t);
  await user.checkIn();
  assert.match((await server.open(urls.alert)).body, /This alert has ended[^]*5 March at 8:00 pm/);
  await server.passHours(12);
  assert.match(
    (await server.press(urls.alert, "handle")).body,
    /A newer alert about Mei Lin is open/,
  );
  await server.passHours(1);
  assert.deepEqual(await contact.heard(), ["emergency", "resolved", "emergency", "emergency"]);
});

test("an open emergency's expired link is renewed by email, once an hour", async (t) => {
  const { server, user, contact, urls } = await inEmergency(t);
  const sent = async () => (await contact.mail("emergency")).length;
  await server.passHours(7 * 24 - 0.01);
  assert.equal((await server.open(urls.alert)).status, 200);
  await server.passHours(0.01);
  const expired = await server.open(urls.alert);
  assert.equal(expired.status, 410);
  assert.match(expired.body, /value="renew"/);
  assert.doesNotMatch(expired.body, /Mei Lin/);

  const before = await sent();
  assert.deepEqual(await atOnce(3, () => server.press(urls.alert, "renew")), { 200: 1, 429: 2 });
  assert.equal((await server.open(await contact.alertUrl("emergency"))).status, 200);
  await server.passHours(1);
  await server.press(urls.alert, "renew");
  assert.equal(await sent(), before + 2);

  await server.passHours(1);
  await user.checkIn();
  assert.doesNotMatch((await server.press(urls.alert, "renew")).body, /value="renew"/);
  assert.equal(await sent(), before + 2);
});

test("the user's own link checks in once, and then tells nothing of their days", async (t) => {
  const { server, user, contact, urls } = await inEmergency(t);
  assert.deepEqual(await atOnce(3, () => server.press(urls.safe, "checkin")), { 200: 1, 410: 2 });
  assert.equal((await user.get("/checkins")).at(-1).source, "notification");
  assert.deepEqual(await contact.heard(), ["emergency", "resolved"]);

  await server.passHours(5);
  const { body } = await server.press(urls.safe, "checkin");
  assert.match(body, /no longer in use/);
  assert.doesNotMatch(body, /March|null|1970/);
  assert.equal((await user.get("/me")).state, "reminded");

  const nudgeUrl = linkIn((await user.mail("reminder")).at(-1), "safe");
  await user.checkIn();
  assert.equal((await server.open(nudgeUrl)).status, 410);
});
