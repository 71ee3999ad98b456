import assert from "node:assert/strict";
import crypto, { randomBytes } from "node:crypto";
import fs from "node:fs";
import { test } from "node:test";

import { openBackup, readBackupFile, sealBackup } from "./backup.js";
import { groupsOf, newRecoveryCode, readRecoveryCode } from "./recoveryCode.js";
import { createMemoCipher } from "./stored.js";

const fixture = (name) => fs.readFileSync(new URL(`fixtures/${name}`, import.meta.url), "utf8");
const { userId, memo, deviceKey, stored, recoveryCode: code } = JSON.parse(fixture("v1.json"));
const file = fixture("backup-v1.txt");
const bytesOf = (text) => Buffer.from(text, "base64");
const key = bytesOf(deviceKey);
const cipher = createMemoCipher({ key, userId, randomBytes });

function openWithNode(nodeKey, sealed, boundTo) {
  const decipher = crypto.createDecipheriv("aes-256-gcm", nodeKey, sealed.subarray(0, 12));
  decipher.setAAD(boundTo).setAuthTag(sealed.subarray(-16));
  return JSON.parse(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
}

const flipped = (bytes, index) => bytes.map((byte, at) => (at === index ? byte ^ 1 : byte));

function restore(content, withCode = code) {
  const { backup, problem } = readBackupFile(Buffer.from(content));
  return backup ? openBackup(backup, withCode) : { problem };
}

const payloadOf = (text) => bytesOf(/\]([^[]+)\[/.exec(text)[1]);
const withPayload = (bytes) => file.replace(/\][^[]+\[/, `]${bytes.toString("base64")}[`);

test("a stored memo and a backup of the first format still open", () => {
  assert.deepEqual(cipher.open(memo.id, "title", bytesOf(stored.title)), { value: memo.title });
  assert.deepEqual(cipher.open(memo.id, "body", bytesOf(stored.body)), { value: memo.body });
  assert.deepEqual(restore(file), { memos: [memo] });
});

test("a stored part is AES-256-GCM as documented, with a fresh IV each time", () => {
  const [one, other] = [1, 2].map(() => cipher.seal(memo.id, "body", memo.body));
  const boundTo = Buffer.concat([one.subarray(0, 5), Buffer.from(`${userId}/${memo.id}/body`)]);
  assert.equal(openWithNode(key, one.subarray(5), boundTo), memo.body);
  assert.notDeepEqual(one.subarray(5, 17), other.subarray(5, 17));
});

test("a stored part that is changed, cut or moved does not open", () => {
  const sealed = bytesOf(stored.title);
  for (const index of sealed.keys()) {
    assert.ok(cipher.open(memo.id, "title", flipped(sealed, index)).problem);
    assert.equal(cipher.open(memo.id, "title", sealed.subarray(0, index)).problem, "damaged");
  }
  const stranger = createMemoCipher({ key, userId: "someone else", randomBytes });
  assert.equal(stranger.open(memo.id, "title", sealed).problem, "damaged");
  assert.equal(cipher.open(crypto.randomUUID(), "title", sealed).problem, "damaged");
  assert.equal(cipher.open(memo.id, "body", sealed).problem, "damaged");
});

test("a lost key is told from damage", () => {
  const rekeyed = createMemoCipher({ key: flipped(key, 0), userId, randomBytes });
  assert.equal(rekeyed.open(memo.id, "title", bytesOf(stored.title)).problem, "keyLost");
});

test("a backup opens with node:crypto as documented", () => {
  const bytes = payloadOf(sealBackup([memo], { code, note: "", randomBytes }));
  const derived = crypto.hkdfSync("sha256", code, bytes.subarray(1, 17), "memo-backup-v1", 32);
  const content = openWithNode(Buffer.from(derived), bytes.subarray(37), bytes.subarray(0, 37));
  assert.deepEqual(content, { memos: [memo] });
});

test("a backup survives editors and mail programs", () => {
  const resaved = [
    `\ufeff${file.replaceAll("\n", "\r\n")}`,
    Buffer.from(`\ufeff${file}`, "utf16le"),
    Buffer.from(`\ufeff${file}`, "utf16le").swap16(),
    `Mei wrote:\n${file.replace(/^/gm, "> ")}\nSent from my phone`,
    file.replaceAll("\n", "\u00a0").replace(/(.{50})/g, "$1\n"),
  ];
  for (const content of resaved) assert.deepEqual(restore(content), { memos: [memo] });
});

test("a wrong file, a cut-off one, a damaged one and a wrong code are told apart", () => {
  assert.equal(restore("name,phone\nAnn,123\n").problem, "notABackup");
  assert.equal(restore(randomBytes(2000)).problem, "notABackup");
  for (let length = 0; length < file.lastIndexOf("]"); length += 1) {
    assert.equal(restore(file.slice(0, length)).problem, "cutOff");
  }
  assert.equal(restore(file.slice(100)).problem, "cutOff");
  const bytes = payloadOf(file);
  for (const index of bytes.keys()) {
    assert.equal(restore(withPayload(flipped(bytes, index))).problem, "damaged");
  }
  assert.equal(restore(file, newRecoveryCode(randomBytes)).problem, "otherCode");
  const invalid = sealBackup([{ ...memo, id: "../me" }], { code, note: "", randomBytes });
  assert.equal(restore(invalid).problem, "damaged");
});

test("a backup of a later format asks for an update", () => {
  const bytes = payloadOf(file);
  bytes[0] = 2;
  crypto.createHash("sha256").update(bytes.subarray(0, 33)).digest().copy(bytes, 33, 0, 4);
  assert.equal(restore(withPayload(bytes)).problem, "tooNew");
});

test("a recovery code is accepted as people type it", () => {
  const made = newRecoveryCode((length) => Uint8Array.from({ length }, (_, index) => index + 32));
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (symbol) => String.fromCharCode(symbol.charCodeAt(0) + 0xfee0));
  const typings = [
    groupsOf(made).join(" ").toLowerCase(),
    ` ${groupsOf(made).join(" – ")}\n`,
    made.replace("0", "O").replace("1", "l"),
    made.replace("0", "o").replace("1", "I"),
    `“${fullWidth(groupsOf(made).join("-"))}\u3000”。`,
    groupsOf(made).join("，\u200b"),
  ];
  for (const typed of typings) assert.deepEqual(readRecoveryCode(typed), { code: made });
});

test("every wrong symbol and every swap of neighbours is found as a typo", () => {
  for (const [at, symbol] of [...code].entries()) {
    const swapped = code.slice(0, at) + (code[at + 1] ?? "") + symbol + code.slice(at + 2);
    const replaced = [..."0123456789ABCDEFGHJKMNPQRSTVWXYZ?"].map(
      (other) => code.slice(0, at) + other + code.slice(at + 1),
    );
    for (const typed of [swapped, ...replaced].filter((each) => each !== code)) {
      assert.deepEqual(readRecoveryCode(typed), { problem: "codeTypo" });
    }
  }
  assert.deepEqual(readRecoveryCode(code.slice(1)), { problem: "codeLength", length: 27 });
});
