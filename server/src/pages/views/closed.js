/** The pages for a link that leads to no open alert. */
import { MINUTE, SECOND } from "@living-alone/rules/time";

import { howItEnded } from "../../locales/sentences.js";
import { page } from "./layout.js";
import { actionButton, banner, card, form, hint, notice, paragraphs } from "./parts.js";

export const alertEndedPage = page((view) => {
  const { words, times, person, reason, endedAt, tappedAt, anotherOpen } = view;
  const said = words.pages.alertEnded;
  const at = tappedAt ?? endedAt;
  const story = paragraphs(
    ...howItEnded(view, { at, endedAt }),
    endedAt - at >= MINUTE && said.when(times.full(endedAt)),
    said.nothingPrivate,
  );
  if (!anotherOpen) {
    const title = words.ending[reason].title(person.name);
    return notice({ tone: "safe", label: said.label, title }, story);
  }
  // Good news about the old alert must not be the first thing seen while a new one is open.
  const title = said.anotherTitle(person.name);
  return {
    title,
    body: [
      banner({ tone: "warning", title }, paragraphs(said.another(person.name))),
      card(said.label, story),
    ],
  };
});

export const expiredPage = page(({ words, times, canRenew, renewed, renewWaitSeconds }) => {
  const said = words.pages.expired;
  const advice = paragraphs(words.pages.ifWorried);
  if (renewed) {
    return notice({ tone: "info", title: said.renewedTitle }, paragraphs(said.renewed), advice);
  }
  const renewal = renewWaitSeconds
    ? paragraphs(said.wait(times.span(renewWaitSeconds * SECOND)))
    : canRenew && [paragraphs(said.stillOpen), form(actionButton("renew", said.renew))];
  return notice(
    { tone: renewal ? "warning" : "info", title: said.title },
    renewal || paragraphs(said.instead),
    advice,
    hint(said.why),
  );
});

export const notFoundPage = page(({ words: { pages } }) =>
  notice(
    { tone: "info", title: pages.notFound.title },
    paragraphs(pages.notFound.why, pages.ifWorried),
  ),
);

export const errorPage = page(({ words: { pages } }) =>
  notice(
    { tone: "warning", title: pages.error.title },
    paragraphs(pages.error.retry, pages.ifWorried),
  ),
);
