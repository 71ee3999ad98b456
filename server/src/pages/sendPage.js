import { LOCALES } from "@living-alone/rules/limits";

/** The reader's choice, else the language on record for them, else their browser's. */
function chooseLocale({ query, headers }, locale) {
  if (LOCALES.includes(query?.lang)) return query.lang;
  return locale ?? (/^\s*zh/i.test(headers["accept-language"] ?? "") ? "zh-Hans" : "en");
}

export const sendPage = ({ clock }, reply, { status = 200, view, locale, model }) =>
  reply
    .code(status)
    .type("text/html; charset=utf-8")
    .send(view({ ...model, locale: chooseLocale(reply.request, locale), now: clock.now() }));
