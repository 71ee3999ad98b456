import assert from "node:assert/strict";
import { test } from "node:test";

import { birthDateReadings } from "./birthDate.js";
import { writtenDate } from "./brief.js";
import { MEDICAL_WORDS } from "./words.js";

const read = (typed) => birthDateReadings(typed, "2027-01-06");

test("a date of birth is understood however it is written", () => {
  const ways = `1948-03-25|1948/3/25|1948.3.25|19480325|25031948|03251948|25/3/1948|3/25/1948
    25.03.48|250348|25 3 1948|25 March 1948|25th of march, 1948|Mar. 25, 1948|25MAR48|1948 March 25
    1948年3月25日|48年3月25号|１９４８／３／２５|一九四八年三月二十五日|\u200b1948。3。25 `;
  for (const typed of ways.split(/[|\n]/)) assert.deepEqual(read(typed), ["1948-03-25"], typed);
  assert.deepEqual(read("一九五〇年十月十一日"), ["1950-10-11"]);
  assert.deepEqual(read("4/4/1948"), ["1948-04-04"]);
});

test("an ambiguous date gives every reading", () => {
  assert.deepEqual(read("5/3/1948"), ["1948-03-05", "1948-05-03"]);
  assert.deepEqual(read("05031948"), ["1948-03-05", "1948-05-03"]);
  assert.deepEqual(read("5 March 25"), ["1925-03-05", "2025-03-05"]);
});

test("what can't be a date of birth gives none", () => {
  const wrong = "|1948|March 1948|30/2/1948|2027-01-07|1848-03-05|5 Ma 1948|5 Moon 1948|1/2/3/1948";
  for (const typed of wrong.split("|")) assert.deepEqual(read(typed), [], typed);
});

test("a date as the app writes it reads back as itself", () => {
  for (const words of Object.values(MEDICAL_WORDS)) {
    for (let month = 1; month <= 12; month += 1) {
      const date = `2001-${String(month).padStart(2, "0")}-02`;
      assert.deepEqual(read(writtenDate(date, words)), [date]);
    }
  }
});
