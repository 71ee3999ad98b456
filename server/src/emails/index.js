import { tidyLine } from "@living-alone/rules/text";

import { html } from "../html.js";
import { withWords } from "../locales/sentences.js";
import * as toContact from "./toContact.js";
import * as toUser from "./toUser.js";

const TEMPLATES = { ...toContact, ...toUser };

const documentOf = (locale, subject, blocks) =>
  html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
      </head>
      <body>
        <div
          role="main"
          style="font:18px/1.5 system-ui,Arial,sans-serif;max-width:560px;margin:auto;padding:0 8px;overflow-wrap:anywhere"
        >
          ${blocks.map((block) => block.markup)}
        </div>
      </body>
    </html>`;

/** Turns `{ template, locale, now, ...the template's data }` into `{ subject, text, html }`. */
export function composeEmail(mail) {
  const draft = TEMPLATES[mail.template](withWords(mail));
  const subject = tidyLine(draft.subject);
  const blocks = draft.blocks.flat(Infinity).filter(Boolean);
  return {
    subject,
    text: `${blocks.map((block) => block.text).join("\n\n")}\n`,
    html: String(documentOf(mail.locale, subject, blocks)),
  };
}
