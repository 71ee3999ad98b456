/**
 * What emails are made of. Each block gives its `text` and its `markup`, so the two parts of an email
 * can't differ. Only fills have colours: the mail client picks the rest, and so its dark mode works.
 */
import { html, telUrl } from "../html.js";
import { TONES } from "../palette.js";

const filled = (tone) => `background:${TONES[tone].fill};color:${TONES[tone].ink}`;
const phoneLink = (phone) =>
  phone &&
  html`<br /><a
      href="${telUrl(phone)}"
      style="${filled("info")};display:inline-block;margin:6px 0;padding:12px 18px;border-radius:12px;font-weight:700;text-decoration:none"
      >${phone}</a
    >`;

export const banner = (tone, title) => ({
  text: title,
  markup: html`<h1
    style="${filled(tone)};font-size:24px;line-height:1.3;padding:18px;border-radius:12px"
  >
    ${title}
  </h1>`,
});

export const heading = (text) => ({
  text: `== ${text} ==`,
  markup: html`<h2 style="font-size:20px;margin:28px 0 8px">${text}</h2>`,
});

export const paragraph = (text) => text && { text, markup: html`<p>${text}</p>` };

export const strong = (text) => ({ text, markup: html`<p><b>${text}</b></p>` });

export const signInCode = (digits) => ({
  text: digits,
  markup: html`<p style="font:700 40px monospace;letter-spacing:6px;margin:16px 0">${digits}</p>`,
});

export const button = (words, label, url) => ({
  text: `${words.emails.link(label)}\n${url}`,
  markup: html`<p>
    <a
      href="${url}"
      style="${filled("info")};display:block;padding:16px;border-radius:12px;text-align:center;font-weight:700;text-decoration:none"
      >${label}</a
    >
  </p>`,
});

export const steps = (items) => ({
  text: items
    .map(({ text, phone }, index) => `${index + 1}. ${text}${phone ? ` ${phone}` : ""}`)
    .join("\n"),
  markup: html`<ol style="padding-left:28px;margin:0">
    ${items.map(({ text, phone }) => html`<li style="margin:6px 0">${text}${phoneLink(phone)}</li>`)}
  </ol>`,
});

// The user's lines are indented, so that none of them can pass for a label or a link of ours.
function partText(words, { label, lines, phone }) {
  const [first, ...rest] = [...lines, phone].filter(Boolean).flatMap((line) => line.split("\n"));
  if (rest.length === 0) return words.labelled(label, first);
  return [words.labelled(label, "").trimEnd(), first, ...rest].join("\n  ");
}

const withBreaks = (line) => line.split("\n").map((piece) => html`<br />${piece}`);

/** The parts of a medical brief. */
export const brief = (words, parts) => ({
  text: parts.map((part) => partText(words, part)).join("\n"),
  markup: parts.map(
    ({ label, lines, phone }) =>
      html`<p><b>${label}</b>${lines.map(withBreaks)}${phoneLink(phone)}</p>`,
  ),
});

export const footer = (lines) => ({
  text: `-- \n${lines.join("\n")}`,
  markup: html`<p style="font-size:15px;border-top:1px solid #9ab;padding-top:12px;margin-top:28px">
    ${lines.map((line) => html`${line}<br />`)}
  </p>`,
});
