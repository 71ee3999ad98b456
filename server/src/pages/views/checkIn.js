/** The user's own pages: checking in from an emailed link, or from a tag without the app. */
import { html } from "../../html.js";
import { lastCheckIn } from "../../locales/sentences.js";
import { page } from "./layout.js";
import { actionButton, card, form, notice, paragraphs } from "./parts.js";

const ask = (words, title, ...sentences) => ({
  title,
  body: card(
    null,
    html`<h1>${title}</h1>`,
    form(actionButton("checkin", words.checkIn.button, "info huge")),
    paragraphs(...sentences),
  ),
});

const done = ({ pages }, ...sentences) =>
  notice(
    { tone: "safe", title: pages.checkIn.doneTitle },
    paragraphs(...sentences, pages.checkIn.close),
  );

export const checkInPage = page((view) => {
  const { words, times, now, status, person, warningAt } = view;
  const said = words.pages.checkIn;
  const deadline = warningAt > now && times.full(warningAt);
  if (status === "ready") {
    const stakes = deadline ? words.checkIn.warningDue(deadline) : said.willTell;
    return ask(words, said.ready(person.name), stakes, lastCheckIn(view));
  }
  const next = deadline && said.next(deadline);
  if (status === "done") return done(words, next);
  return notice(
    { tone: "info", title: said.usedTitle },
    paragraphs(said.used, lastCheckIn(view), next),
  );
});

export const tagPage = page(({ words, status }) =>
  status === "done" ? done(words) : ask(words, words.pages.tag.ready),
);
