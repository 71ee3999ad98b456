import assert from "node:assert/strict";
import { test } from "node:test";

import { check } from "../validation.js";
import { dispatcherScript, medicalBrief } from "./brief.js";
import {
  ageOn,
  allergyEntries,
  allergyFields,
  emptyProfile,
  isEmptyProfile,
  isReviewDue,
} from "./profile.js";
import { medicalSchema } from "./schema.js";

const READER = {
  name: "Mei",
  locale: "en",
  timeZone: "Asia/Shanghai",
  now: Date.parse("2027-03-04T17:00:00Z"),
};

const profileOf = (fields) => check(medicalSchema, fields).value;
const briefOf = (fields, reader) =>
  Object.fromEntries(
    medicalBrief(profileOf(fields), { ...READER, ...reader }).map(({ key, lines }) => [key, lines]),
  );

test("a body with only the four basic fields comes back whole", () => {
  const basic = {
    bloodType: "AB-",
    allergies: ["青霉素 💊"],
    history: "Line one\n\n<b>Line two</b>",
    medications: [{ name: "Warfarin", dose: "3 mg", schedule: "evening" }],
  };
  assert.deepEqual(profileOf(basic), { ...emptyProfile(), ...basic });
});

test("limits count characters, and a refusal names the field and the limit", () => {
  const atLimit = { allergies: Array(100).fill("😀".repeat(200)), history: "😀".repeat(10_000) };
  assert.deepEqual(profileOf(atLimit), { ...emptyProfile(), ...atLimit });

  const { problems } = check(medicalSchema, {
    conditions: Array(101).fill("a"),
    history: "a".repeat(10_001),
    medications: [{ name: " ", dose: "a".repeat(201) }],
    dateOfBirth: "1948-02-30",
  });
  assert.deepEqual(problems, {
    conditions: { reason: "tooMany", limit: 100 },
    history: { reason: "tooLong", limit: 10_000 },
    "medications.0.name": { reason: "required", limit: 1 },
    "medications.0.dose": { reason: "tooLong", limit: 200 },
    dateOfBirth: { reason: "date", limit: undefined },
  });
});

test("an empty list reads as not filled in, unless the user said that none is known", () => {
  assert.deepEqual(briefOf({ noKnownConditions: true }), {
    name: ["Mei"],
    allergies: ["Not filled in"],
    conditions: ["None known"],
    medications: ["Not filled in"],
    bloodType: ["Unknown"],
  });
  assert.equal(dispatcherScript(emptyProfile(), READER).length, 1);
});

test("an allergy outweighs a none-known flag that was left on", () => {
  const fields = { allergies: ["Latex"], noKnownAllergies: true };
  assert.deepEqual(briefOf(fields).allergies, ["Latex"]);
  assert.doesNotMatch(dispatcherScript(profileOf(fields), READER).join(" "), /no known/);
});

test("the brief runs most urgent first, and only the way in is kept to the page", () => {
  const parts = medicalBrief(
    profileOf({
      dateOfBirth: "1948-03-05",
      address: "a",
      howToGetIn: "b",
      reviewedAt: "2027-01-01T00:00:00Z",
    }),
    READER,
  );
  assert.equal(
    parts.map(({ key, pageOnly }) => (pageOnly ? `(${key})` : key)).join(" "),
    "name age address (howToGetIn) allergies conditions medications bloodType reviewed",
  );
});

test("the worst allergy comes first, with its own reaction however the list was reordered", () => {
  const allergyDetails = [
    { name: "Penicillin", reaction: "swelling", severity: "severe" },
    { name: "Dust", severity: "mild" },
    { name: "Since removed", severity: "severe" },
  ];
  assert.deepEqual(
    briefOf({ allergies: ["Dust", "Latex", "Penicillin"], allergyDetails }).allergies,
    ["Penicillin (severe, swelling)", "Latex", "Dust (mild)"],
  );
});

test("two allergies of one name keep their own details", () => {
  const entries = [
    { name: "Nuts", reaction: "rash", severity: "mild" },
    { name: "Nuts", reaction: "choking", severity: "severe" },
  ];
  assert.deepEqual(allergyEntries(profileOf(allergyFields(entries))), entries);
});

test("age turns on the birthday where the user lives", () => {
  const fields = { dateOfBirth: "1948-03-05" };
  assert.deepEqual(briefOf(fields).age, ["79 (born 5 March 1948)"]);
  assert.deepEqual(briefOf(fields, { timeZone: "UTC", locale: "zh-Hans" }).age, [
    "78岁（1948年3月5日出生）",
  ]);
  assert.equal(ageOn("1948-02-29", "2027-02-28"), 78);
  assert.equal(ageOn("1948-02-29", "2027-03-01"), 79);
  assert.equal(ageOn("2048-03-05", "2027-03-05"), null);
});

test("a profile is empty until it would tell a contact something", () => {
  assert.ok(isEmptyProfile(profileOf({ history: " \n", reviewedAt: "2027-01-01T00:00:00Z" })));
  for (const fields of [{ noKnownAllergies: true }, { bloodType: "O+" }, { implants: ["Stent"] }]) {
    assert.ok(!isEmptyProfile(profileOf(fields)));
  }
});

test("a review is due after six months, and the brief says that the details are old", () => {
  const fields = { bloodType: "O+", reviewedAt: "2026-09-01T00:00:00Z" };
  const due = Date.parse("2027-03-01T00:00:00Z");
  assert.ok(!isReviewDue(profileOf(fields), due - 1));
  assert.ok(isReviewDue(profileOf(fields), due));
  assert.ok(!isReviewDue(emptyProfile(), due));
  assert.match(briefOf(fields).reviewed[0], /^1 September 2026 \(over six months ago/);
});

test("the dispatcher script stays short, and never reads out the door code", () => {
  const profile = profileOf({
    dateOfBirth: "1948-03-05",
    address: "18 Wukang Road\nShanghai",
    howToGetIn: "4471",
    allergies: [..."abcdefg"],
  });
  assert.deepEqual(dispatcherScript(profile, READER), [
    "I need someone to check on Mei, aged 79, who lives alone and is not answering.",
    "The address is 18 Wukang Road, Shanghai.",
    "I can tell you how to get in.",
    "They are allergic to: a; b; c; d; e; and 2 more that I can read out.",
  ]);
});
