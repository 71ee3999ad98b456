import assert from "node:assert/strict";
import { test } from "node:test";

import { codeIn, linkIn } from "../../testing/remote.js";
import { startServerWithSmtp } from "../../testing/serverWithSmtp.js";
import { smtpOptions } from "./smtpMailer.js";

test("a Chinese alert arrives over SMTP with its headers and both parts", async (t) => {
  const server = await startServerWithSmtp(t);
  await server.watchedUser({ name: "王小明", locale: "zh-Hans" }, { displayName: "林美" });
  await server.passHours(6);
  const email = await server.sink.messages.find(({ kind }) => kind === "warning").parse();

  assert.deepEqual(email.from.value, [{ name: "独居守护, Safety", address: "alerts@example.org" }]);
  assert.equal(email.to.text, "tom@example.com");
  assert.match(email.messageId, /^<[\da-f-]{36}@example\.org>$/);
  assert.equal(email.headers.get("auto-submitted"), "auto-generated");
  assert.equal(email.headers.get("content-type").value, "multipart/alternative");
  for (const part of [email.subject, email.text, email.html]) assert.match(part, /林美/);
  const page = await server.call("GET", linkIn(email, "alert"));
  assert.match(page.body, /林美/);
});

test("TLS and a valid certificate are required of any mail server but one on loopback", () => {
  const isStrict = (url) => {
    const { requireTLS, tls } = smtpOptions(new URL(url));
    return requireTLS && tls.rejectUnauthorized;
  };
  const remote = ["mail.example.com", "192.0.2.1", "127.0.0.1.example.com", "127.0.0.999", "[::2]"];
  for (const host of remote) assert.ok(isStrict(`smtp://${host}`), host);
  for (const host of ["localhost", "127.0.0.1", "[::1]"]) assert.ok(!isStrict(`smtp://${host}`));

  const { secure, port, auth } = smtpOptions(new URL("smtps://a%40b.cn:p%2Fw@mail.example.com"));
  assert.deepEqual([secure, port, auth], [true, 465, { user: "a@b.cn", pass: "p/w" }]);
});

test("neither the log nor the outbox holds an address, a token, a code or medical text", async (t) => {
  const server = await startServerWithSmtp(t);
  const { user, contact } = await server.watchedUser({ shareMedical: true });
  await user.call("PUT", "/medical", { history: "planted-condition" });
  const refused = [];
  server.sink.behaviour = async (message) => refused.push(await message.parse()) && "refuse";
  await server.passHours(12);
  await server.call("POST", "/auth/code", { body: { email: user.email } });
  await server.mail();
  const unsent = await server.db.selectFrom("outbox").selectAll().execute();
  // A database error quotes the values that it choked on.
  const row = await server.db.selectFrom("users").selectAll().executeTakeFirst();
  await server.db
    .insertInto("users")
    .values({ ...row, id: "twin" })
    .execute()
    .catch((err) => server.services.log.error({ err }, "a duplicate"));

  const kindOf = (kind) => refused.find(({ headers }) => headers.get("x-message-kind") === kind);
  const planted = [user.email, contact.email, user.token, "planted-condition", "Mei Lin"];
  planted.push(linkIn(kindOf("emergency"), "alert").split("/").at(-1));
  const kept = JSON.stringify([server.logged, unsent]);
  assert.match(kept, /an email was not sent.*a duplicate.*emergency/);
  for (const secret of planted) assert.ok(!kept.includes(secret), secret);
  assert.doesNotMatch(kept, new RegExp(`\\b${codeIn(kindOf("code"))}\\b`));
});
