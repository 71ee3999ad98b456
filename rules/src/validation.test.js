import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { email } from "./fields.js";
import { medicalSchema } from "./medical/schema.js";
import * as schemas from "./schemas.js";
import { DAY } from "./time.js";
import { check } from "./validation.js";

const { codeAnswerSchema, memoSchema, pauseProblem, userChangeSchema } = schemas;
const saved = (field, value) => check(userChangeSchema, { [field]: value }).value?.[field];
const reason = (field, value) =>
  check(userChangeSchema, { [field]: value }).problems?.[field].reason;

test("an address is the same however it is typed or pasted", () => {
  for (const typed of [
    " Mei.Lin@Example.COM\n",
    "ｍｅｉ．ｌｉｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    "mei。lin@example。com。",
    "\u3000mei.lin @ example. com\u00a0",
    "\ufeffmei.lin\u200b@example.com\u202c",
    "mailto:mei.lin@example.com",
    "Mei Lin <mei.lin@example.com>",
    "Mei Lin <mei.lin@example.com>;",
    "mei.lin@example.com <mei.lin@example.com>",
    "林梅＜mei.lin@example.com＞",
    "mei.lin@example.com，",
  ]) {
    assert.equal(check(email, typed).value, "mei.lin@example.com", typed);
  }
  assert.equal(
    check(email, "o'neil+home@mail.example.co.uk").value,
    "o'neil+home@mail.example.co.uk",
  );
});

test("what is not exactly one address is refused", () => {
  for (const typed of [
    ...[
      "",
      "mei",
      "mei@example",
      "mei lin@example.com",
      "mei..lin@example.com",
      "mei\0l@example.com",
    ],
    "a@example.com, b@example.com",
    "a@example.com, Bo <b@example.com>",
    "Al <a@example.com>, Bo <b@example.com>",
    "a@example.com\r\nBcc: b@example.com",
    `${"a".repeat(65)}@example.com`,
  ]) {
    assert.ok(check(email, typed).problems, typed);
  }
});

test("codes and phone numbers are read from any keyboard", () => {
  for (const code of ["012345", " 012 345\n", "０１２３４５", "012-345"]) {
    assert.equal(check(codeAnswerSchema, { email: "a@example.com", code }).value.code, "012345");
  }
  assert.equal(saved("phone", "＋８６　１３８－００１３－８０００"), "+86 138-0013-8000");
  assert.equal(saved("phone", "\u202a(020) 7946\u00a00018\u202c"), "(020) 7946 0018");
  assert.equal(saved("phone", "  "), null);
  assert.equal(reason("phone", "ask Tom"), "phone");
});

test("a name becomes one clean line and keeps its own script", () => {
  assert.equal(saved("displayName", " Mei\r\nLin\0"), "Mei Lin");
  assert.equal(saved("displayName", "林梅（妈妈）👩‍👧"), "林梅（妈妈）👩‍👧");
  assert.equal(saved("displayName", "Mei\ud83d"), "Mei\ufffd");
  assert.equal(reason("displayName", "\u3000\u200b"), "required");
});

test("lengths count code points, and a refusal names the limit", () => {
  const memo = (title, body) =>
    check(memoSchema, { title: "🐈".repeat(title), body: "𠮷".repeat(body) });
  assert.equal(memo(80, 10_000).problems, undefined);
  assert.deepEqual(memo(81, 10_001).problems, {
    title: { reason: "tooLong", limit: 80 },
    body: { reason: "tooLong", limit: 10_000 },
  });
  assert.deepEqual(
    [60, 61].map((count) => reason("displayName", "🐈".repeat(count))),
    [undefined, "tooLong"],
  );
});

test("the window is a whole number from 6 to 48", () => {
  assert.deepEqual(
    [5, 6, 48, 49, 6.5, "12", null].map((hours) => reason("windowHours", hours)),
    ["tooSmall", undefined, undefined, "tooLarge", "wrongType", "wrongType", "wrongType"],
  );
});

test("times and zones must exist", () => {
  for (const time of ["2030-02-30T10:00:00Z", "2030-03-05T10:00:00", "2030-03-05T25:00Z", "soon"]) {
    assert.equal(reason("pausedUntil", time), "date-time", time);
  }
  for (const zone of ["Mars/Olympus", "", "constructor", "__proto__", "+08:00"]) {
    assert.equal(reason("timeZone", zone), "time-zone", zone);
  }
  assert.equal(reason("quietStart", "24:00"), "clock-time");
});

test("a pause ends in the future, within 14 days", () => {
  assert.deepEqual(
    [0, 1, 14 * DAY, 14 * DAY + 1].map((until) => pauseProblem(until, 0)?.reason),
    ["inThePast", undefined, undefined, "tooFarAhead"],
  );
});

test("any input gives a value or problems, and a value is accepted again unchanged", () => {
  const typed = fc.oneof(fc.string({ unit: "binary" }), fc.string(), fc.jsonValue());
  const all = [medicalSchema, ...Object.values(schemas).filter(({ properties }) => properties)];
  for (const schema of all) {
    const field = fc.constantFrom(...Object.keys(schema.properties));
    const holds = (input) => {
      const { value, problems } = check(schema, Object.freeze(input));
      if (value) assert.deepEqual(check(schema, value), { value });
      else assert.ok(Object.keys(problems).length > 0);
    };
    fc.assert(fc.property(fc.dictionary(field, typed, { maxKeys: 2 }), holds), {
      seed: 1,
      numRuns: 200,
    });
  }
});
