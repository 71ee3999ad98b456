/** Each input's rules, once, for the app's forms, the server's routes and the OpenAPI document. */
import {
  boolean,
  dateTime,
  email,
  filled,
  formatted,
  line,
  list,
  locale,
  nullable,
  object,
  oneOf,
  paragraphs,
  phone,
  uuid,
} from "./fields.js";
import { CHECK_IN_SOURCES, MAX_CONTACTS, MAX_LENGTH, MAX_PAUSE, WINDOW_HOURS } from "./limits.js";
import { DAY } from "./time.js";

const name = filled(line(MAX_LENGTH.name));

export const codeRequestSchema = object({ email, locale }, ["email"]);

export const codeAnswerSchema = object(
  { email, code: filled({ ...formatted("code"), "x-tidy": "code" }) },
  ["email", "code"],
);

export const userChangeSchema = object({
  displayName: name,
  phone: nullable(phone),
  locale,
  timeZone: formatted("time-zone"),
  windowHours: { type: "integer", minimum: WINDOW_HOURS.min, maximum: WINDOW_HOURS.max },
  quietStart: nullable(formatted("clock-time")),
  quietEnd: nullable(formatted("clock-time")),
  pausedUntil: nullable(dateTime),
});

/** What is wrong with pausing until then, in the form that `check` gives a field, or null. */
export function pauseProblem(pausedUntil, now) {
  if (pausedUntil <= now) return { reason: "inThePast" };
  return pausedUntil > now + MAX_PAUSE ? { reason: "tooFarAhead", limit: MAX_PAUSE / DAY } : null;
}

export const checkInSchema = object(
  { source: oneOf(CHECK_IN_SOURCES), id: uuid, at: dateTime, timeZone: formatted("time-zone") },
  ["source"],
);

const contactFields = {
  name,
  email,
  relation: nullable(line(MAX_LENGTH.relation)),
  shareMedical: boolean,
  locale,
};
export const newContactSchema = object(contactFields, ["name", "email"]);
export const contactChangeSchema = object(contactFields);

export const memoSchema = object(
  { title: filled(line(MAX_LENGTH.memoTitle)), body: paragraphs(MAX_LENGTH.memoBody) },
  ["title", "body"],
);

export const memoEnvelopeSchema = object(
  {
    keyId: line(64),
    ephemeralKey: formatted("byte"),
    iv: formatted("byte"),
    // Room for the longest memo with every character escaped, and none for padding.
    ciphertext: { ...formatted("byte"), maxLength: 200_000 },
    contactIds: nullable(list(uuid, MAX_CONTACTS)),
    replaces: nullable(dateTime),
  },
  ["keyId", "ephemeralKey", "iv", "ciphertext"],
);
