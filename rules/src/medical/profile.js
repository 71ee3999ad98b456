/** Facts about a medical profile, as `check(medicalSchema, …)` gives it. */
import moment from "moment-timezone";

import { MEDICAL_DETAILS } from "./schema.js";

const REVIEW_MONTHS = 6;

/** Each list that can be answered with "none known", and the flag that says so. */
export const NONE_KNOWN_FLAGS = {
  allergies: "noKnownAllergies",
  conditions: "noKnownConditions",
  medications: "noKnownMedications",
};

export const emptyProfile = () =>
  Object.fromEntries(
    Object.entries(MEDICAL_DETAILS).map(([name, field]) => [
      name,
      field.type === "array" ? [] : field.default,
    ]),
  );

/** "filled", "noneKnown" or "notFilledIn". An entry outweighs a flag that was left on. */
export function listStatus(profile, listName) {
  if (profile[listName].length > 0) return "filled";
  return profile[NONE_KNOWN_FLAGS[listName]] ? "noneKnown" : "notFilledIn";
}

/** Whether it would tell a contact nothing. "None known" tells them something; a date alone doesn't. */
export function isEmptyProfile(profile) {
  const { reviewedAt, allergyDetails, ...blanks } = emptyProfile();
  return Object.entries(blanks).every(([name, blank]) => {
    const value = profile[name] ?? blank;
    if (Array.isArray(value)) return value.length === 0;
    return (typeof value === "string" ? value.trim() : value) === blank;
  });
}

/** The allergies as `{ name, reaction, severity }`, in the user's order. */
export function allergyEntries({ allergies, allergyDetails }) {
  const unmatched = [...allergyDetails];
  return allergies.map((name) => {
    const index = unmatched.findIndex((details) => details.name === name);
    return index < 0 ? { name, reaction: "", severity: "unknown" } : unmatched.splice(index, 1)[0];
  });
}

/** The profile's fields that hold these entries: the reverse of `allergyEntries`. */
export const allergyFields = (entries) => ({
  allergies: entries.map(({ name }) => name),
  allergyDetails: entries,
});

export const LISTS = ["allergies", "conditions", "medications", "implants"];

/** Any of the lists, as objects with at least a `name`. */
export function entriesOf(profile, listName) {
  if (listName === "allergies") return allergyEntries(profile);
  return profile[listName].map((entry) => (typeof entry === "string" ? { name: entry } : entry));
}

/** The profile's fields that hold these entries: the reverse of `entriesOf`. */
export function listFields(listName, entries) {
  if (listName === "allergies") return allergyFields(entries);
  return { [listName]: listName === "medications" ? entries : entries.map(({ name }) => name) };
}

/** Whole years on a date, both as "YYYY-MM-DD". Null for a birth that is still ahead. */
export function ageOn(dateOfBirth, date) {
  const birthdayAhead = date.slice(5) < dateOfBirth.slice(5);
  const years = date.slice(0, 4) - dateOfBirth.slice(0, 4) - Number(birthdayAhead);
  return years < 0 ? null : years;
}

/** When the user last confirmed the details, or failing that last saved them. An ISO time or null. */
export const lastReviewedAt = (profile) => profile.reviewedAt ?? profile.updatedAt ?? null;

export function isReviewDue(profile, now) {
  if (isEmptyProfile(profile)) return false;
  const reviewedAt = lastReviewedAt(profile);
  return reviewedAt === null || now >= +moment.utc(reviewedAt).add(REVIEW_MONTHS, "months");
}
