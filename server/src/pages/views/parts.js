import { html } from "../../html.js";

const RING = "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20z";
const ICONS = {
  info: `${RING}M12 11v6M12 7v.1`,
  safe: `${RING}M7.5 12.5l3 3 6-6.5`,
  warning: "M12 3 2 21h20zM12 10v4.5M12 18v.1",
  emergency: "M8 2h8l6 6v8l-6 6H8l-6-6V8zM12 7v6M12 17v.1",
};

/** Skips what is empty, so that a sentence can carry its condition. */
export const paragraphs = (...texts) => texts.filter(Boolean).map((text) => html`<p>${text}</p>`);

export const hint = (text) => html`<small>${text}</small>`;

/** The page's heading, on the colour and with the icon of its level of alarm. */
export const banner = ({ tone, label, title }, ...content) =>
  html`<section class="banner ${tone}">
    <p class="state">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[tone]}" /></svg>${label}
    </p>
    <h1>${title}</h1>
    ${content}
  </section>`;

export const card = (title, ...content) =>
  html`<section>${title && html`<h2>${title}</h2>`}${content}</section>`;

/** `look` is a tone or "outlined", and may add "huge". */
export const actionButton = (action, label, look = "info") =>
  html`<button class="button ${look}" name="action" value="${action}">${label}</button>`;

export const linkButton = (url, label, look = "info") =>
  html`<a class="button ${look}" href="${url}">${label}</a>`;

/** With no address of its own it posts to the page's, language included. */
export const form = (...buttons) => html`<form method="post">${buttons}</form>`;

/** The answers to an invitation that would change its `status`. */
export const invitationForm = (words, status) =>
  form(
    status !== "verified" && actionButton("confirm", words.pages.confirm),
    status !== "declined" && actionButton("decline", words.pages.decline, "outlined"),
  );

/** A page that is a heading and one card. */
export const notice = (headline, ...content) => ({
  title: headline.title,
  body: [banner(headline), card(null, content)],
});
