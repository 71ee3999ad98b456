/** The medical profile. Every detail has a default, so `check` always gives a whole one. */
import {
  boolean,
  dateTime,
  filled,
  formatted,
  line,
  list,
  nullable,
  object,
  oneOf,
  paragraphs,
  phone,
} from "../fields.js";

export const BLOOD_TYPES = ["A+", "A-", "B+", "B-", "AB+", "AB-", "O+", "O-", "unknown"];

/** Worst first. */
export const SEVERITIES = ["severe", "moderate", "unknown", "mild"];

export const MEDICAL_LIMITS = {
  entries: 100,
  field: 200,
  history: 10_000,
  edits: 1000,
  origins: 10,
};

const withDefault = (field, value) => ({ ...field, default: value });
const entryName = filled(line(MEDICAL_LIMITS.field));
const shortText = withDefault(line(MEDICAL_LIMITS.field), "");
const note = withDefault(paragraphs(MEDICAL_LIMITS.field), "");
const entries = (item) => withDefault(list(item, MEDICAL_LIMITS.entries), []);
const flag = withDefault(boolean, false);
const optional = (field) => withDefault(nullable(field), null);

export const medicationSchema = object({ name: entryName, dose: shortText, schedule: shortText }, [
  "name",
]);

export const allergySchema = object(
  { name: entryName, reaction: shortText, severity: withDefault(oneOf(SEVERITIES), "unknown") },
  ["name"],
);

export const namedSchema = object({ name: entryName }, ["name"]);

const instant = { type: "integer", minimum: 0 };
const editSchema = object(
  { key: line(40), at: instant, origins: list(instant, MEDICAL_LIMITS.origins) },
  ["key", "at", "origins"],
);

export const MEDICAL_DETAILS = {
  fullName: shortText,
  dateOfBirth: optional({ ...formatted("date"), "x-tidy": "line" }),
  address: note,
  howToGetIn: note,
  bloodType: withDefault(oneOf(BLOOD_TYPES), "unknown"),
  allergies: entries(entryName),
  // Matched to `allergies` by name, so a client that knows only that list can't misalign them.
  allergyDetails: entries(allergySchema),
  noKnownAllergies: flag,
  conditions: entries(entryName),
  noKnownConditions: flag,
  medications: entries(medicationSchema),
  noKnownMedications: flag,
  implants: entries(entryName),
  history: withDefault(paragraphs(MEDICAL_LIMITS.history), ""),
  doctorName: shortText,
  doctorPhone: optional(phone),
  careWishes: note,
  dependants: note,
  reviewedAt: optional(dateTime),
};

export const medicalSchema = object({
  ...MEDICAL_DETAILS,
  // When each fact last changed, for merge.js. The server only keeps it.
  edits: list(editSchema, MEDICAL_LIMITS.edits),
});
