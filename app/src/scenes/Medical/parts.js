/** The parts that the details are edited in. A part's words are under `medical.parts.<name>`. */
import { object, line } from "@living-alone/rules/fields";
import { LISTS } from "@living-alone/rules/medical/profile";
import {
  allergySchema,
  BLOOD_TYPES,
  MEDICAL_DETAILS,
  MEDICAL_LIMITS,
  medicationSchema,
  namedSchema,
} from "@living-alone/rules/medical/schema";

import { t } from "~/i18n";

// The form holds a date of birth as typed, in any of the ways that people write one.
const AS_TYPED = { ...MEDICAL_DETAILS, dateOfBirth: line(MEDICAL_LIMITS.field) };

const fields = (...names) =>
  object(Object.fromEntries(names.map((name) => [name, AS_TYPED[name]])));

/** `schema` is that of the part's form, which for a list is one entry's. */
export const PARTS = {
  about: {
    icon: "card-account-details-outline",
    schema: fields("fullName", "dateOfBirth", "address", "howToGetIn"),
  },
  allergies: { icon: "alert-decagram-outline", schema: allergySchema },
  conditions: { icon: "heart-pulse", schema: namedSchema },
  medications: { icon: "pill", schema: medicationSchema },
  bloodType: { icon: "water-outline", schema: fields("bloodType") },
  history: { icon: "clipboard-text-outline", schema: fields("history") },
  implants: { icon: "pulse", schema: namedSchema },
  doctor: { icon: "doctor", schema: fields("doctorName", "doctorPhone") },
  careWishes: { icon: "file-document-outline", schema: fields("careWishes") },
  dependants: { icon: "paw-outline", schema: fields("dependants") },
};

export const CHOICES = {
  bloodType: BLOOD_TYPES,
  severity: ["severe", "moderate", "mild", "unknown"],
};

export const isList = (part) => LISTS.includes(part);

export const titleOf = (part) => t(`medical.parts.${part}.title`);

/** A form is `{ part, entry? }`: a part's own, or that of an entry of a list, or of a new one. */
export const draftIdOf = ({ part, entry }) => JSON.stringify([part, entry && Object.values(entry)]);

export const openForm = (navigation, form) =>
  navigation.navigate(isList(form.part) ? "MedicalEntry" : "MedicalFields", form);

export const openPart = (navigation, part) =>
  navigation.navigate(isList(part) ? "MedicalList" : "MedicalFields", { part });
