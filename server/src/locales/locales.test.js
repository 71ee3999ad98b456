import assert from "node:assert/strict";
import { test } from "node:test";

import { LOCALES } from "@living-alone/rules/limits";
import { MEDICAL_WORDS } from "@living-alone/rules/medical/words";
import { DAY, HOUR, MINUTE } from "@living-alone/rules/time";
import moment from "moment-timezone";

import { wordsFor } from "./index.js";
import { NOW } from "../../testing/samples.js";
import { timesFor } from "./times.js";

const shapeOf = (words) =>
  Object.entries(words).flatMap(([key, value]) => {
    if (typeof value === "object") return shapeOf(value).map((path) => `${key}.${path}`);
    return typeof value === "function" ? `${key}(${value.length})` : key;
  });

const times = (timeZone, locale = "en") => timesFor({ locale, timeZone, now: NOW });

test("both languages have the same keys, with the same arguments", () => {
  const [english, chinese] = LOCALES.map((locale) =>
    shapeOf({ ...wordsFor(locale), medical: MEDICAL_WORDS[locale] }).sort(),
  );
  assert.deepEqual(chinese, english);
});

test("a time is given on the user's clock, with the zone named and how long ago", () => {
  const at = NOW - 25 * HOUR;
  assert.equal(
    times("Asia/Shanghai").full(at),
    "Wednesday 6 January at 8:14 pm, China Standard Time (25 hours ago)",
  );
  assert.equal(
    times("Asia/Shanghai", "zh-Hans").full(at),
    "中国标准时间 1月6日 周三 晚上8:14（25小时前）",
  );
});

test("midnight, noon, summer time and another year read correctly", () => {
  const { clock } = times("America/New_York");
  assert.equal(
    clock(Date.parse("2027-01-07T05:05Z")),
    "Thursday 7 January at 12:05 am, Eastern Time",
  );
  assert.equal(
    clock(Date.parse("2026-07-01T16:00Z")),
    "Wednesday 1 July 2026 at 12:00 pm, Eastern Time",
  );
});

test("spans grow coarser as they grow longer", () => {
  const offsets = [0, -MINUTE, -90 * MINUTE, -47.9 * HOUR, -2 * DAY - HOUR, HOUR - 20];
  assert.deepEqual(
    offsets.map((offset) => times("UTC").relative(NOW + offset)),
    [
      "just now",
      "1 minute ago",
      "1 hour 30 minutes ago",
      "47 hours ago",
      "2 days 1 hour ago",
      "in 1 hour",
    ],
  );
});

test("a zone that Node has not heard of is named by its identifier", () => {
  moment.tz.link("Asia/Shanghai|Asia/Newtown");
  assert.equal(times("Asia/Newtown").clock(NOW), "Thursday 7 January at 9:14 pm, Asia/Newtown");
});
