/** Trial mode's mailbox. Its reader sits at the server, so times are in the server's own zone. */
import { HOUR, SECOND } from "@living-alone/rules/time";
import moment from "moment-timezone";

import { html } from "../../html.js";
import { timesFor } from "../../locales/times.js";
import { page } from "./layout.js";
import { actionButton, card, form, hint, linkButton, paragraphs } from "./parts.js";

const JUMPS = [HOUR, 6 * HOUR, 24 * HOUR];

const localTimes = ({ locale, now }) => timesFor({ locale, now, timeZone: moment.tz.guess() });

const navigation = ({ words, locale }, inboxLabel) =>
  html`<p class="buttons">
    ${linkButton(`/inbox?lang=${locale}`, inboxLabel, "outlined")}
    ${linkButton("/", words.pages.inbox.openApp, "outlined")}
  </p>`;

const envelope = ({ words, times }, { to, sentAt }) =>
  html`<small>${words.pages.inbox.to(to)} · ${times.relative(sentAt)}</small>`;

function clockControls(view) {
  const said = view.words.pages.inbox;
  const jumps = JUMPS.map(
    (jump) =>
      html`<button class="button outlined" name="advanceSeconds" value="${jump / SECOND}">
        ${said.advance(view.times.span(jump))}
      </button>`,
  );
  return card(
    said.clock,
    paragraphs(localTimes(view).clock(view.now)),
    form(
      actionButton("next", said.next),
      hint(said.nextHelp),
      html`<p class="buttons">${jumps}</p>`,
    ),
  );
}

const row = (view, message) =>
  html`<li>
    <a href="/inbox/${encodeURIComponent(message.id)}?lang=${view.locale}"
      ><b>${message.subject}</b>${envelope(view, message)}</a
    >
  </li>`;

export const inboxPage = page((view) => {
  const { words, messages, sandbox } = view;
  const said = words.pages.inbox;
  const rows = messages.map((message) => row(view, message));
  return {
    title: said.title,
    body: [
      card(null, html`<h1>${said.title}</h1>`, hint(said.about), navigation(view, said.refresh)),
      sandbox && clockControls(view),
      card(
        null,
        rows.length > 0
          ? html`<ul class="mail">
              ${rows}
            </ul>`
          : paragraphs(said.empty),
      ),
    ],
  };
});

export const inboxMessagePage = page((view) => {
  const { words, message } = view;
  const said = words.pages.inbox;
  const email = message.html.replace("</head>", '<base target="_top"></head>');
  return {
    title: message.subject,
    body: [
      card(
        null,
        html`<h1>${message.subject}</h1>`,
        envelope(view, message),
        navigation(view, said.back),
      ),
      html`<iframe
        title="${message.subject}"
        sandbox="allow-same-origin allow-top-navigation-by-user-activation"
        srcdoc="${email}"
      ></iframe>`,
      html`<details>
        <summary>${said.plainText}</summary>
        <pre>${message.text}</pre>
      </details>`,
    ],
  };
});
