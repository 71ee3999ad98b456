import * as en from "./en/index.js";
import * as zhHans from "./zh-Hans/index.js";

const WORDS = { en, "zh-Hans": zhHans };

/** All that the server says in one language, as strings and functions that give strings. */
export const wordsFor = (locale) => WORDS[locale];
