import locales from "~/i18n/locales";

const flatten = (node, prefix = "") =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(locales.en));
const chinese = new Map(flatten(locales["zh-Hans"]));

test("both languages have the same keys", () => {
  expect([...chinese.keys()].sort()).toEqual([...english.keys()].sort());
});

test("both languages fill in the same values", () => {
  // English may spell a count of one as a word.
  const valuesOf = (text = "") =>
    [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== "{{count}}").sort();
  const differing = [...english].filter(
    ([key, text]) => valuesOf(text).join() !== valuesOf(chinese.get(key)).join(),
  );
  expect(differing).toEqual([]);
});

test("every key that the source spells out exists", () => {
  const fs = require("node:fs");
  const path = require("node:path");
  const root = path.join(__dirname, "..");
  const key = new RegExp(`"((?:${Object.keys(locales.en).join("|")})\\.[\\w.-]+)"`, "g");
  const used = fs
    .readdirSync(root, { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .flatMap((file) => [...fs.readFileSync(path.join(root, file), "utf8").matchAll(key)])
    .map((match) => match[1]);
  const known = [...english.keys()];
  const exists = (name) =>
    known.some((full) => `${full.replace(/_other$/, "")}.`.startsWith(`${name}.`));
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((name) => !exists(name))).toEqual([]);
});
