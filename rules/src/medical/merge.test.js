import assert from "node:assert/strict";
import { test } from "node:test";

import { check } from "../validation.js";
import { editProfile, mergeProfiles } from "./merge.js";
import { emptyProfile, listFields } from "./profile.js";
import { medicalSchema } from "./schema.js";

const medicine = (name, dose = "", schedule = "") => ({ name, dose, schedule });
const begun = (changes, at) => editProfile(emptyProfile(), changes, at);
const stored = (profile) => check(medicalSchema, profile).value;
const merged = (phone, server) => mergeProfiles(phone, stored(server)).profile;

const WARFARIN = medicine("Warfarin", "3 mg", "evening");
const FULL = begun(
  { bloodType: "O-", history: "Stroke, 2019", medications: [WARFARIN], conditions: ["Gout"] },
  1000,
);

test("an empty phone takes the server's copy and has nothing to send", () => {
  const { profile, serverLacks, clashed } = mergeProfiles(emptyProfile(), stored(FULL));
  assert.deepEqual([profile, serverLacks, clashed], [FULL, false, false]);
});

test("what a new phone typed unseen adds to the full copy, whichever side it is on", () => {
  const partial = begun(
    { history: "New hip", medications: [medicine("Aspirin"), medicine("warfarin")] },
    2000,
  );
  for (const { profile, serverLacks, clashed } of [
    mergeProfiles(partial, FULL),
    mergeProfiles(FULL, partial),
  ]) {
    assert.equal(profile.bloodType, "O-");
    assert.equal(profile.history, "Stroke, 2019\n\nNew hip");
    assert.deepEqual(
      new Set(profile.medications),
      new Set([{ ...WARFARIN, name: "warfarin" }, medicine("Aspirin")]),
    );
    assert.ok(serverLacks && clashed);
  }
});

test("typing and clearing a field on a new phone does not clear the server's", () => {
  const cleared = editProfile(begun({ history: "x" }, 2000), { history: "" }, 3000);
  assert.equal(merged(cleared, FULL).history, FULL.history);
});

test("a stopped medicine stays stopped when a stale copy turns up, even with a clock behind", () => {
  const stopped = editProfile(FULL, { medications: [] }, 5);
  assert.deepEqual(merged(stopped, FULL).medications, []);
  assert.deepEqual(merged(FULL, stopped).medications, []);
  assert.doesNotMatch(JSON.stringify(stopped), /warfarin/i);
});

test("a renamed entry keeps its place, and one medicine can be listed twice", () => {
  const twice = [medicine("Metformin", "500 mg"), medicine("Metformin", "1 g")];
  const before = begun({ medications: [medicine("Asprin"), ...twice] }, 1000);
  const medications = [medicine("Aspirin"), ...twice];
  assert.deepEqual(
    merged(editProfile(before, { medications }, 2000), before).medications,
    medications,
  );
});

test("a copy without stamps is followed, removals included", () => {
  const plain = (allergies) => ({
    ...stored({ allergies }),
    updatedAt: "2027-01-01T00:00:00.000Z",
  });
  const first = mergeProfiles(emptyProfile(), plain(["Latex", "Nuts"]));
  const second = mergeProfiles(first.profile, plain(["Nuts"]));
  assert.deepEqual(second.profile.allergies, ["Nuts"]);
  assert.ok(!first.serverLacks && !second.serverLacks);
});

test("stamps stay within their limit, and those of what is listed are kept", () => {
  let profile = FULL;
  for (let round = 0; round < 12; round += 1) {
    const implants = Array.from({ length: 100 }, (_, index) => `${round}-${index}`);
    profile = editProfile(profile, { implants }, 2000 + round);
  }
  assert.equal(stored(profile).edits.length, 1000);
  assert.ok(profile.edits.some(({ key }) => key === "bloodType"));
});

test("three phones agree in the end, through erasures and crossed uploads, and lose no entry", () => {
  let seed = 7;
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  for (let run = 0; run < 60; run += 1) {
    const phones = [emptyProfile(), emptyProfile(), emptyProfile()];
    const expected = new Set();
    let server = null;
    const sync = (index) => {
      const result = mergeProfiles(phones[index], server ?? emptyProfile());
      phones[index] = result.profile;
      if (result.serverLacks) server = stored(result.profile);
      return result.serverLacks;
    };
    for (let step = 1; step <= 30; step += 1) {
      const index = below(3);
      const { conditions } = phones[index];
      const edit = (changes) => (phones[index] = editProfile(phones[index], changes, step * 100));
      [
        () => expected.add(`c${step}`) && edit({ conditions: [...conditions, `c${step}`] }),
        () => expected.delete(conditions[0]) && edit({ conditions: conditions.slice(1) }),
        () => edit({ history: `h${step}`, address: `a${step}` }),
        () =>
          edit(listFields("allergies", [{ name: "Nuts", reaction: `r${step}`, severity: "mild" }])),
        () => sync(index),
        () => sync(index),
        () => (server = below(2) ? null : stored(phones[index])),
      ][below(7)]();
    }
    [0, 1, 2, 0, 1, 2].forEach(sync);
    assert.deepEqual([0, 1, 2].map(sync), [false, false, false]);
    assert.deepEqual(phones, [phones[0], phones[0], phones[0]]);
    assert.deepEqual(new Set(phones[0].conditions), expected);
  }
});
