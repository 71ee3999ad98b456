/** The pieces that schemas are made of. `x-tidy` names how validation.js tidies the text first. */
import { LOCALES, MAX_LENGTH } from "./limits.js";

export const object = (properties, required = []) => ({ type: "object", properties, required });
export const list = (items, maxItems) => ({ type: "array", items, maxItems });
export const oneOf = (values) => ({ type: "string", enum: values });
export const formatted = (format) => ({ type: "string", format });

/** Takes null too. Blank text becomes null. */
export const nullable = (field) => ({ ...field, nullable: true });
export const filled = (field) => ({ ...field, minLength: 1 });

export const line = (maxLength) => ({ type: "string", maxLength, "x-tidy": "line" });
export const paragraphs = (maxLength) => ({ type: "string", maxLength, "x-tidy": "paragraphs" });

export const boolean = { type: "boolean" };
export const dateTime = formatted("date-time");
export const locale = oneOf(LOCALES);
export const uuid = { ...formatted("uuid"), "x-tidy": "lowerCase" };
export const email = filled({
  ...formatted("email"),
  maxLength: MAX_LENGTH.email,
  "x-tidy": "email",
});
export const phone = { ...formatted("phone"), maxLength: MAX_LENGTH.phone, "x-tidy": "phone" };
