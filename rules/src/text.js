/** Turns what people type or paste into the value that they meant. Runs on save, never while typing. */

// Zero-width spaces, soft hyphens and direction controls ride along when text is pasted. The two
// joiners are missing from the list because emoji and some scripts need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const HALF_A_CHARACTER = /\p{Cs}/gu;

export const countCharacters = (text) => Array.from(text).length;

/** One line, safe in a subject or a header. */
export const tidyLine = (text) =>
  text
    .replace(INVISIBLE, "")
    .replace(BREAKS_AND_CONTROLS, " ")
    .replace(HALF_A_CHARACTER, "\ufffd")
    .trim();

export const tidyParagraphs = (text) =>
  text.replace(/\r\n?/g, "\n").replace(HALF_A_CHARACTER, "\ufffd");

/** NFKC folds the full-width letters, digits and punctuation of Chinese keyboards. */
const toHalfWidth = (text) =>
  tidyLine(text)
    .normalize("NFKC")
    .replace(/。/g, ".")
    .replace(/[\u2010-\u2015\u2212]/g, "-");

export function tidyEmail(text) {
  const typed = toHalfWidth(text)
    .toLowerCase()
    .replace(/[.,;、]$/, "");
  // Mail programs copy "Name <address>". A name that is another address means a list of two.
  const [, name, inBrackets] = /^([^<>]*)<([^<>]*)>$/.exec(typed) ?? [];
  const isOne = inBrackets && !name.replace(inBrackets, "").includes("@");
  const address = isOne ? inBrackets : typed;
  return address
    .replace(/^mailto:/, "")
    .split(/([@.])/)
    .map((part) => part.trim())
    .join("");
}

export const tidyCode = (text) => toHalfWidth(text).replace(/[\s.-]/g, "");

export const tidyPhone = (text) => toHalfWidth(text).replace(/\s+/g, " ");
