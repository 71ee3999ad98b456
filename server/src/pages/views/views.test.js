import assert from "node:assert/strict";
import { test } from "node:test";

import { LOCALES } from "@living-alone/rules/limits";

import { samples } from "../../../testing/samples.js";
import * as views from "./index.js";

const { pages } = samples();
const PAGES = { ...views };
const draw = (model) => PAGES[model.template]({ locale: "en", ...model });
const drawAll = (models) =>
  LOCALES.flatMap((locale) =>
    Object.entries(models).map(([name, model]) => [
      `${name} in ${locale}`,
      draw({ ...model, locale }),
    ]),
  );
const actionsOf = (html) =>
  [...html.matchAll(/name="action"\s+value="(\w+)"/g)].map((match) => match[1]).join(" ");

test("every page is whole, unindexed, and loads and runs nothing", () => {
  for (const [name, html] of drawAll(pages)) {
    assert.doesNotMatch(html, /undefined|null|NaN|\[object|false(?! alarm)/, name);
    assert.doesNotMatch(html, /<script|\ssrc=|url\(|https?:/, name);
    assert.match(html, /name="robots" content="noindex/, name);
    assert.equal(html.match(/<h1/g).length, 1, name);
  }
});

test("what users typed stays text", () => {
  for (const [name, html] of drawAll(samples((text) => `${text}"><script>`).pages)) {
    assert.doesNotMatch(html, /<script/, name);
  }
});

test("each page offers the actions that make sense in its state", () => {
  const offered = Object.entries(pages).map(([name, model]) => [name, actionsOf(draw(model))]);
  assert.deepEqual(Object.fromEntries(offered.filter(([, actions]) => actions)), {
    invitePage: "confirm decline",
    "invitePage verified": "decline",
    "invitePage declined": "confirm",
    alertPage: "handle",
    "alertPage unverified": "handle confirm decline",
    "alertPage warningLink": "handle",
    expiredPage: "renew",
    checkInPage: "checkin",
    tagPage: "checkin",
    inboxPage: "next",
  });
});

test("the other language changes the labels and nothing that the user typed", () => {
  const html = draw({ ...pages.alertPage, locale: "zh-Hans" });
  assert.match(html, /<html lang="zh-Hans">.*href="\?lang=en"/s);
  assert.match(html, /进门方法.*code 4471.*过敏史.*Penicillin.*Half a tin\.\nNo milk\..*已损坏/s);
});

test("a phone link holds only what is dialled", () => {
  const person = { ...pages.alertPage.person, phone: "+44 (0)20 7946-0018" };
  assert.match(draw({ ...pages.alertPage, person }), /href="tel:\+442079460018"/);
});

test("an open alert comes before the news that an older one ended", () => {
  assert.match(draw(pages["alertEndedPage another"]), /<h1>A newer alert about Mei Lin is open/);
});

test("the fullest Alert page is under 30 KB besides the user's text", () => {
  const entries = Array(100).fill("a");
  const profile = {
    allergies: entries,
    conditions: entries,
    implants: entries,
    medications: entries.map((name) => ({ name })),
  };
  const memos = Array(200).fill({ title: "", body: "" });
  for (const [name, html] of drawAll({
    fullest: { ...pages.alertPage, medical: { profile }, memos },
  })) {
    assert.ok(Buffer.byteLength(html) < 30_000, name);
  }
});
