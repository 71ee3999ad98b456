/** What a contact is told, in the order told. The app's preview, the email and the page all show this. */
import { localDate } from "../time.js";
import {
  ageOn,
  allergyEntries,
  emptyProfile,
  isReviewDue,
  lastReviewedAt,
  listStatus,
} from "./profile.js";
import { SEVERITIES } from "./schema.js";
import { MEDICAL_WORDS } from "./words.js";

const SPOKEN_ENTRIES = 5;

const ageOf = ({ dateOfBirth }, now, timeZone) =>
  dateOfBirth ? ageOn(dateOfBirth, localDate(now, timeZone)) : null;

export const writtenDate = (date, words) => words.date(...date.split("-").map(Number));

function withNotes(text, notes, words) {
  const given = notes.filter(Boolean);
  return given.length > 0 ? words.aside(text, given.join(words.comma)) : text;
}

const worstFirst = (profile) => {
  const entries = allergyEntries(profile);
  return SEVERITIES.flatMap((severity) => entries.filter((entry) => entry.severity === severity));
};

function ageText(profile, { words, now, timeZone }) {
  if (!profile.dateOfBirth) return "";
  const age = ageOf(profile, now, timeZone);
  const born = words.born(writtenDate(profile.dateOfBirth, words));
  return age === null ? born : words.aside(words.years(age), born);
}

// The sign is spelt out too: a minus is easy to miss on a small screen or a faint print.
const bloodTypeText = ({ bloodType }, { words }) =>
  bloodType === "unknown"
    ? words.unknownBloodType
    : words.aside(
        bloodType,
        words.bloodGroup(bloodType.slice(0, -1), words.rhesus[bloodType.slice(-1)]),
      );

function reviewedText(profile, { words, now, timeZone }) {
  const reviewedAt = lastReviewedAt(profile);
  if (reviewedAt === null) return "";
  const date = writtenDate(localDate(Date.parse(reviewedAt), timeZone), words);
  return isReviewDue(profile, now) ? words.aside(date, words.outOfDate) : date;
}

const allergyLines = (profile, { words }) =>
  worstFirst(profile).map(({ name, severity, reaction }) =>
    withNotes(name, [words.severities[severity], reaction], words),
  );

const medicationLines = ({ medications }, { words }) =>
  medications.map(({ name, dose, schedule }) => withNotes(name, [dose, schedule], words));

// A `stated` part is shown even when empty, so that silence is never taken for "none".
const PARTS = [
  { key: "name", read: (profile, { name }) => profile.fullName || name },
  { key: "age", read: ageText },
  { key: "address" },
  { key: "howToGetIn", pageOnly: true },
  { key: "allergies", stated: true, read: allergyLines },
  { key: "conditions", stated: true },
  { key: "medications", stated: true, read: medicationLines },
  { key: "bloodType", read: bloodTypeText },
  { key: "implants" },
  { key: "history" },
  { key: "doctor", read: (profile) => profile.doctorName, phoneField: "doctorPhone" },
  { key: "careWishes" },
  { key: "dependants" },
  { key: "reviewed", read: reviewedText },
];

/**
 * The parts of the brief, most urgent first, as `{ key, label, status, lines, phone, pageOnly }`.
 * `status` is "filled", "noneKnown" or "notFilledIn", and `lines` says the last two in words.
 * A `pageOnly` part must stay out of emails, which can't be taken back. `name` is the user's
 * display name, for a profile without a full one.
 */
export function medicalBrief(stored, { name, locale, now, timeZone }) {
  const profile = { ...emptyProfile(), ...stored };
  const words = MEDICAL_WORDS[locale];
  const context = { name, words, now, timeZone };

  return PARTS.flatMap(({ key, read, stated, phoneField, pageOnly = false }) => {
    const status = stated ? listStatus(profile, key) : "filled";
    const content =
      status === "filled" ? (read?.(profile, context) ?? profile[key]) : words[status];
    const lines = [content].flat().filter((text) => text?.trim());
    const phone = phoneField ? profile[phoneField] : null;
    if (lines.length === 0 && !phone) return [];
    return [{ key, label: words.labels[key], status, lines, phone, pageOnly }];
  });
}

function spokenList(names, words) {
  const said = names.slice(0, SPOKEN_ENTRIES).join(words.semicolon);
  const rest = names.length - SPOKEN_ENTRIES;
  return rest > 0 ? words.script.andMore(said, rest) : said;
}

/** A few sentences to read to the dispatcher. `stored` is null for a contact without the details. */
export function dispatcherScript(stored, { name, locale, now, timeZone }) {
  const profile = { ...emptyProfile(), ...stored };
  const words = MEDICAL_WORDS[locale];
  const { script } = words;
  const address = profile.address.trim().replace(/\s*\n\s*/g, words.comma);
  const allergies = worstFirst(profile).map((entry) => entry.name);

  return [
    script.opening(profile.fullName || name, ageOf(profile, now, timeZone)),
    address && script.address(address),
    profile.howToGetIn.trim() && script.howToGetIn,
    allergies.length > 0 && script.allergies(spokenList(allergies, words)),
    listStatus(profile, "allergies") === "noneKnown" && script.noKnownAllergies,
    profile.conditions.length > 0 && script.conditions(spokenList(profile.conditions, words)),
    profile.medications.length > 0 && script.medications,
  ].filter(Boolean);
}
