/** Passages that an email and a page must word alike. */
import { HOUR } from "@living-alone/rules/time";

import { wordsFor } from "./index.js";
import { timesFor } from "./times.js";

/** A view model with its language's `words`, and with `times` on the clock of its `person`. */
export const withWords = (model) => ({
  ...model,
  words: wordsFor(model.locale),
  times: timesFor({ locale: model.locale, timeZone: model.person?.timeZone, now: model.now }),
});

/** A name alone could be anyone's, so a stranger is shown the address too. */
export const identity = (words, { name, email }) =>
  name === email ? email : words.withAddress(name, email);

export const silence = ({ words, times, person, now }) =>
  words.alert.silent(person.name, times.span(now - person.lastCheckInAt));

export const lastCheckIn = ({ words, times, person }) =>
  person.lastCheckInAt !== null && words.checkIn.last(times.full(person.lastCheckInAt));

/** A tap that waited on an offline phone says little about the present, and the reader is told so. */
export const howItEnded = ({ words, times, person, reason }, { at, endedAt }) => [
  words.ending[reason].what(person.name, times.full(at)),
  reason === "checkIn" && endedAt - at > HOUR && words.ending.late(person.name),
];

/** What `medicalBrief` and `dispatcherScript` need to know of the reader and the user. */
export const briefContext = ({ person, locale, now }) => ({
  name: person.name,
  timeZone: person.timeZone,
  locale,
  now,
});
