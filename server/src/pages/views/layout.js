import { readFileSync } from "node:fs";

import { LOCALES } from "@living-alone/rules/limits";

import { html, trusted } from "../../html.js";
import { wordsFor } from "../../locales/index.js";
import { withWords } from "../../locales/sentences.js";
import { TONES } from "../../palette.js";

const toneRules = Object.entries(TONES).map(
  ([tone, { fill, ink }]) => `.${tone}{--fill:${fill};--ink:${ink}}`,
);
const sheets = ["styles.css", "print.css"].map((file) =>
  readFileSync(new URL(file, import.meta.url), "utf8").replace(/\n\s*/g, ""),
);
const STYLE = trusted(`<style>${[...toneRules, ...sheets].join("")}</style>`);

const languageLinks = (current) =>
  LOCALES.filter((locale) => locale !== current).map(
    (locale) =>
      html`<a href="?lang=${locale}" lang="${locale}">${wordsFor(locale).languageName}</a>`,
  );

// The empty icon keeps the browser from asking for one.
const documentOf = ({ locale, words }, { title, body }) =>
  html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title} · ${words.product}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div><b>${words.product}</b>${languageLinks(locale)}</div>
        </header>
        <main>${body}</main>
        <footer>${words.notAnEmergencyService}</footer>
      </body>
    </html>`;

/** Makes a function from a view model to a whole document, out of one that gives `{ title, body }`. */
export const page = (content) => (model) => {
  const view = withWords(model);
  return String(documentOf(view, content(view)));
};
