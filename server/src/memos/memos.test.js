import assert from "node:assert/strict";
import crypto, { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";

import { sealEnvelope } from "@living-alone/rules/memos/envelope";

import { envelopeFor, putMemo } from "../../testing/memos.js";
import { atOnce, outcomeOf } from "../../testing/people.js";
import { startTestServer } from "../../testing/testServer.js";

const CONTENT = { title: "钥匙 🔑", body: "First line\n\n  <b>第二行</b> & more\n" };

const rawKey = (key) => Buffer.from(key.export({ format: "jwk" }).x, "base64url");

/** The envelope's cipher key, worked out from the documented format with node:crypto alone. */
function cipherKey(privateKey, otherKey, salt) {
  const jwk = { kty: "OKP", crv: "X25519", x: otherKey.toString("base64url") };
  const publicKey = crypto.createPublicKey({ key: jwk, format: "jwk" });
  const shared = crypto.diffieHellman({ privateKey, publicKey });
  return Buffer.from(crypto.hkdfSync("sha256", shared, Buffer.concat(salt), "memo-release-v1", 32));
}

test("the app's envelope opens with node:crypto", () => {
  const { publicKey, privateKey } = crypto.generateKeyPairSync("x25519");
  const serverKey = { keyId: "key", publicKey: rawKey(publicKey).toString("base64") };
  const envelope = sealEnvelope(CONTENT, {
    serverKey,
    userId: "user",
    memoId: "memo",
    randomBytes,
  });
  const [fresh, iv, data] = ["ephemeralKey", "iv", "ciphertext"].map((name) =>
    Buffer.from(envelope[name], "base64"),
  );
  const decipher = crypto.createDecipheriv(
    "aes-256-gcm",
    cipherKey(privateKey, fresh, [fresh, rawKey(publicKey)]),
    iv,
  );
  decipher.setAAD(Buffer.from("user/memo")).setAuthTag(data.subarray(-16));
  assert.deepEqual(
    JSON.parse(Buffer.concat([decipher.update(data.subarray(0, -16)), decipher.final()])),
    CONTENT,
  );
  assert.equal(iv.length, 12);
});

test("an envelope made with node:crypto is stored, replaced and erased", async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const { keyId, publicKey, ...rest } = await user.get("/memos/key");
  assert.deepEqual(rest, {});
  const [id, iv, serverKey] = [randomUUID(), randomBytes(12), Buffer.from(publicKey, "base64")];
  const fresh = crypto.generateKeyPairSync("x25519");
  const key = cipherKey(fresh.privateKey, serverKey, [rawKey(fresh.publicKey), serverKey]);
  const cipher = crypto
    .createCipheriv("aes-256-gcm", key, iv)
    .setAAD(Buffer.from(`${user.id}/${id}`));
  const data = Buffer.concat([
    cipher.update(JSON.stringify(CONTENT)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  const { body: version } = await user.call("PUT", `/memos/${id}`, {
    keyId,
    ephemeralKey: rawKey(fresh.publicKey).toString("base64"),
    iv: iv.toString("base64"),
    ciphertext: data.toString("base64"),
  });
  assert.deepEqual(await user.get("/memos"), [{ ...version, ...CONTENT, id, contactIds: null }]);
  assert.deepEqual(await user.get("/memos/versions"), [version]);

  await putMemo(user, { id, title: "Newer" });
  assert.deepEqual(
    (await user.get("/memos")).map(({ title }) => title),
    ["Newer"],
  );
  assert.deepEqual(await atOnce(2, () => user.call("DELETE", `/memos/${id}`)), { 204: 2 });
  assert.deepEqual(await user.get("/memos"), []);
});

test("a changed, cut or moved envelope is refused, and the stored memo stays", async (t) => {
  const server = await startTestServer(t);
  const [user, other] = [await server.signUp(), await server.signUp("bo@example.com")];
  const { id } = await putMemo(user, CONTENT);
  const envelope = await envelopeFor(user, id);
  const put = async (who, memoId, changes) =>
    outcomeOf(await who.call("PUT", `/memos/${memoId}`, { ...envelope, ...changes }));

  for (const part of ["ephemeralKey", "iv", "ciphertext"]) {
    const bytes = Buffer.from(envelope[part], "base64");
    const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));
    for (const damaged of [
      flipped(0),
      flipped(bytes.length - 1),
      bytes.subarray(0, 8),
      Buffer.alloc(bytes.length),
      Buffer.alloc(0),
    ]) {
      assert.equal(await put(user, id, { [part]: damaged.toString("base64") }), "400 badEnvelope");
    }
  }
  assert.equal(await put(user, randomUUID()), "400 badEnvelope");
  assert.equal(await put(other, id), "400 badEnvelope");
  assert.equal(await put(user, id, { keyId: "old" }), "409 unknownKey");
  assert.equal((await user.get("/memos"))[0].body, CONTENT.body);
});

test("a memo's limits are named, and an account has 200 memos, also in a race", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const tooLong = await putMemo(user, { title: "", body: "猫".repeat(10_001) });
  assert.deepEqual(tooLong.body.error.fields, {
    title: "is required",
    body: "must be at most 10000 characters",
  });
  const { id, status } = await putMemo(user, {
    title: "🐈".repeat(80),
    body: "\u0001".repeat(10_000),
  });
  assert.equal(status, 200);

  const filler = () => ({ userId: user.id, id: randomUUID(), updatedAt: 0, envelope: "" });
  await server.db
    .insertInto("memos")
    .values(Array.from({ length: 197 }, filler))
    .execute();
  assert.deepEqual(await atOnce(4, () => putMemo(user)), { 200: 2, "409 tooManyMemos": 2 });
  assert.equal((await putMemo(user, { id })).status, 200);
});

test("each contact is released their own memos, and an emptied list means nobody", async (t) => {
  const server = await startTestServer(t);
  const { user, contact: tom } = await server.watchedUser();
  const ana = await user.addContact({ email: "ana@example.com" });
  const gone = await user.addContact({ email: "bo@example.com" });
  const lists = { ForAll: undefined, ForAna: [ana.id, gone.id], ForGone: [gone.id], ForNone: [] };
  for (const [title, contactIds] of Object.entries(lists))
    await putMemo(user, { ...CONTENT, title, contactIds });
  await user.call("DELETE", `/contacts/${gone.id}`);
  assert.deepEqual(
    Object.fromEntries(
      (await user.get("/memos")).map(({ title, contactIds }) => [title, contactIds]),
    ),
    { ForAll: null, ForAna: [ana.id], ForGone: [], ForNone: [] },
  );

  await server.passHours(12);
  for (const [contact, titles] of [
    [tom, ["ForAll"]],
    [ana, ["ForAll", "ForAna"]],
  ]) {
    assert.match((await contact.mail("emergency"))[0].text, RegExp(`left ${titles.length} memo`));
    const { body } = await server.open(await contact.alertUrl("emergency"));
    assert.deepEqual(body.match(/For(All|Ana|Gone|None)/g).sort(), titles);
    assert.ok(body.includes("First line\n\n  &lt;b&gt;第二行&lt;/b&gt; &amp; more"));
  }
});

test("a damaged memo stops neither the others nor the alert, and widens no release", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const damage = ({ id }, changes) =>
    server.db.updateTable("memos").set(changes).where("id", "=", id).execute();
  await putMemo(user, { title: "Whole" });
  await damage(await putMemo(user), { envelope: "{" });
  await damage(await putMemo(user, { title: "Chosen", contactIds: [] }), { contactIds: "[" });
  await server.passHours(12);

  const { body } = await server.open(await contact.alertUrl("emergency"));
  assert.deepEqual(body.match(/Whole|Chosen|memo is damaged/g).sort(), [
    "Whole",
    "memo is damaged",
  ]);
  const memos = await user.get("/memos");
  assert.deepEqual(memos.map(({ title, unreadable }) => (unreadable ? "?" : title)).sort(), [
    "?",
    "Chosen",
    "Whole",
  ]);
});

test("a phone that has missed a change can't overwrite it, or bring an erased memo back", async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const { id, body } = await putMemo(user, { replaces: null });
  const save = (replaces) => putMemo(user, { id, replaces });
  assert.equal(outcomeOf(await save(null)), "409 memoChanged");
  assert.deepEqual(await atOnce(2, () => save(body.updatedAt)), { 200: 1, "409 memoChanged": 1 });

  const [{ updatedAt }] = await user.get("/memos/versions");
  await user.call("DELETE", `/memos/${id}`);
  assert.equal(outcomeOf(await save(updatedAt)), "409 memoChanged");
  assert.deepEqual(await user.get("/memos"), []);
});
