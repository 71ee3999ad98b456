import Ajv from "ajv";

import { tidyCode, tidyEmail, tidyLine, tidyParagraphs, tidyPhone } from "./text.js";
import { isDate, isTimeZone } from "./time.js";

const TIDIERS = {
  line: tidyLine,
  paragraphs: tidyParagraphs,
  email: tidyEmail,
  code: tidyCode,
  phone: tidyPhone,
  lowerCase: (text) => text.toLowerCase(),
};

const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;
const DATE_TIME = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

const FORMATS = {
  email: (text) => text.indexOf("@") <= 64 && EMAIL.test(text),
  phone: (text) => /^\(?\+?[\d ()./-]+$/.test(text) && text.replace(/\D/g, "").length >= 3,
  code: /^\d{6}$/,
  uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
  date: isDate,
  "date-time": (text) =>
    DATE_TIME.test(text) && isDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
  "clock-time": /^([01]\d|2[0-3]):[0-5]\d$/,
  "time-zone": isTimeZone,
  byte: (text) => text.length % 4 === 0 && /^[A-Za-z\d+/]*={0,2}$/.test(text),
};

const isPlainObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

// A copy with only the schema's fields, each tidied as its `x-tidy` says. It follows the schema and
// not the input, so no nesting can run it deep.
function tidied(schema, value) {
  if (typeof value === "string" && schema["x-tidy"]) {
    const text = TIDIERS[schema["x-tidy"]](value);
    return text === "" && schema.nullable ? null : text;
  }
  if (Array.isArray(value) && schema.items) {
    // One past the limit is enough to be refused, and bounds the work.
    const kept = value.slice(0, (schema.maxItems ?? Infinity) + 1);
    return kept.map((item) => tidied(schema.items, item));
  }
  if (!isPlainObject(value) || !schema.properties) return value;
  const copy = {};
  for (const [name, field] of Object.entries(schema.properties)) {
    if (value[name] !== undefined) copy[name] = tidied(field, value[name]);
  }
  return copy;
}

const REASONS = {
  required: "required",
  minLength: "required",
  maxLength: "tooLong",
  maxItems: "tooMany",
  minimum: "tooSmall",
  maximum: "tooLarge",
  enum: "notAllowed",
  type: "wrongType",
};

function problemOf({ keyword, params, instancePath }) {
  const path = [...instancePath.split("/").slice(1), params.missingProperty].filter(Boolean);
  const limit = params.limit ?? params.allowedValues ?? params.type;
  return [path.join("."), { reason: REASONS[keyword] ?? params.format ?? "invalid", limit }];
}

const ajv = new Ajv({
  allErrors: true,
  useDefaults: true,
  formats: FORMATS,
  keywords: ["x-tidy"],
  meta: false,
  validateSchema: false,
});

/**
 * Tidies and checks input against a schema, leaving the input itself alone. Gives `{ value }` or
 * `{ problems }`, which maps a field's path ("medications.2.dose") to `{ reason, limit }`. A reason
 * is one of REASONS, or the name of the format that was not met.
 */
export function check(schema, input) {
  const validate = ajv.compile(schema);
  const value = tidied(schema, input);
  if (validate(value)) return { value };
  return { problems: Object.fromEntries(validate.errors.map(problemOf).reverse()) };
}
