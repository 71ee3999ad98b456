import { phone } from "../phone";

export const getLocales = () => [
  { languageTag: phone.languageTag, languageCode: phone.languageTag.split("-")[0] },
];

export const getCalendars = () => [{ timeZone: phone.timeZone, uses24hourClock: false }];
