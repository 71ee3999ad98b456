/** The code that opens a backup: 130 random bits and a check, in Crockford's base 32. */
import { tidyCode } from "../text.js";

const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const LOOK_ALIKES = { O: "0", I: "1", L: "1", U: "V" };
const BASE = ALPHABET.length;
const RANDOM_SYMBOLS = 26;
export const CODE_LENGTH = RANDOM_SYMBOLS + 2;

// A whole code is a multiple of this prime, the largest that two symbols can reach. One wrong
// symbol, or two neighbours swapped, always leaves a remainder.
const PRIME = 1021;

const remainderOf = (digits) => digits.reduce((rest, digit) => (rest * BASE + digit) % PRIME, 0);

export function newRecoveryCode(randomBytes) {
  const digits = Array.from(randomBytes(RANDOM_SYMBOLS), (byte) => byte % BASE);
  const check = (PRIME - remainderOf([...digits, 0, 0])) % PRIME;
  return [...digits, Math.floor(check / BASE), check % BASE].map((at) => ALPHABET[at]).join("");
}

/** In fours, to be written down. */
export const groupsOf = (code) => code.match(/.{4}/g);

/** Gives `{ code }`, or `{ problem }`: "codeLength", with the `length` typed, or "codeTypo". */
export function readRecoveryCode(typed) {
  const code = tidyCode(typed)
    .toUpperCase()
    .replace(/[,、_·"'“”‘’]/g, "")
    .replace(/[OILU]/g, (letter) => LOOK_ALIKES[letter]);
  const digits = Array.from(code, (symbol) => ALPHABET.indexOf(symbol));
  if (digits.length !== CODE_LENGTH) return { problem: "codeLength", length: digits.length };
  return digits.includes(-1) || remainderOf(digits) !== 0 ? { problem: "codeTypo" } : { code };
}
