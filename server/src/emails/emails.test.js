import assert from "node:assert/strict";
import { test } from "node:test";

import { LOCALES } from "@living-alone/rules/limits";
import escapeHtml from "escape-html";

import { samples } from "../../testing/samples.js";
import { composeEmail } from "./index.js";

const { emails } = samples();
const compose = (name, changes) => composeEmail({ ...emails[name], locale: "en", ...changes });

const composeAll = (models) =>
  LOCALES.flatMap((locale) =>
    Object.entries(models).map(([name, model]) => ({
      name: `${name} in ${locale}`,
      ...composeEmail({ ...model, locale }),
    })),
  );

test("no email has a gap, and each link stands on its own line of the text", () => {
  for (const { name, subject, text, html } of composeAll(emails)) {
    assert.doesNotMatch(subject + text + html, /undefined|null|NaN|\[object|false(?! alarm)/, name);
    assert.deepEqual(
      text.split("\n").filter((line) => line.includes("https:")),
      [...html.matchAll(/href="(https:[^"]*)"/g)].map((match) => match[1]),
      name,
    );
  }
});

test("what users typed stays text, and can't break a subject's line", () => {
  const typed = samples((text) => `${text}\r\nBcc: <script>"'&`).emails;
  for (const { name, subject, html } of composeAll(typed)) {
    assert.doesNotMatch(subject, /[\r\n]/, name);
    assert.doesNotMatch(html, /<script/, name);
  }
});

test("every email to a contact names the user in its subject", () => {
  const toContact = /^(invite|warning|emergency|handling|resolved|test|ended) /;
  for (const { name, subject } of composeAll(emails)) {
    assert.equal(subject.includes("Mei Lin"), toContact.test(name), name);
  }
});

test("the code is the only run of six digits, with its leading zero", () => {
  for (const { subject, text } of composeAll({ code: emails.code })) {
    assert.deepEqual(`${subject} ${text}`.match(/\d{6,}/g), ["042917", "042917"]);
  }
});

test("an alert says that it may be false, then to call, visit and ring for help", () => {
  for (const name of ["warning", "emergency"]) {
    const { text, html } = compose(name);
    assert.match(
      text,
      /automatic and may be a false alarm.*1\. Call.*2\. .*go round.*3\. .*emergency services.*another country/s,
    );
    assert.match(html, /href="tel:\+8613800138000"/);
  }
});

test("an invitation promises no more than the 30 days for which a refusal holds", () => {
  for (const { name, text } of composeAll({ invite: emails.invite })) {
    assert.match(text, /30 days|30天/, name);
  }
});

test("an unverified contact gets the label and the link to confirm, but no phone number", () => {
  const { subject, text, html } = compose("warning unverified");
  assert.match(subject, /^\[Unverified sender\] Warning/);
  assert.match(text, /unverified sender.*service was down.*\/invite\//s);
  assert.doesNotMatch(text + html, /0013/);
  assert.doesNotMatch(Object.values(compose("warning")).join(), /unverified|\/invite\//i);
});

test("the emergency email holds the details in order, but not the way in", () => {
  const { text, html } = compose("emergency");
  for (const part of [text, html]) {
    assert.match(part, /Meihua.*78.*Wukang.*Penicillin.*diabetes.*Warfarin.*O-.*20 November 2026/s);
    assert.match(part, /left 2 memos/);
    assert.doesNotMatch(part, /4471/);
  }
});

test("the emergency email is silent on details not shared, and owns up to ones it can't read", () => {
  assert.doesNotMatch(compose("emergency bare").text, /medical|memo/i);
  assert.match(compose("emergency unavailable").text, /medical details are unavailable/);
});

test("a profile at every limit comes through whole", () => {
  const entry = (index) => `${index}<b>药&😀`.padEnd(200, "长");
  const entries = Array.from({ length: 100 }, (_, index) => entry(index));
  const history = "史😀".repeat(5000);
  const { text, html } = compose("emergency", {
    medical: { profile: { allergies: entries, history } },
  });
  for (const typed of [...entries, history]) {
    assert.ok(text.includes(typed) && html.includes(escapeHtml(typed)));
  }
});

test("good news is no better than what we know", () => {
  assert.doesNotMatch(compose("resolved").text, /a while ago/);
  assert.match(compose("resolved late").text, /12:14 pm.*9 hours ago.*call to be sure/s);
  assert.doesNotMatch(compose("resolved pause").text, /checked in|I'm safe/);
  assert.match(compose("ended").text, /don't know whether Mei Lin is safe/);
  assert.match(compose("contactsAlerted nobody").subject, /nobody to alert/);
});
