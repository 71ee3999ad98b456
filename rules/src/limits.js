import { DAY } from "./time.js";

export const WINDOW_HOURS = { min: 6, max: 48, default: 24 };
export const MAX_PAUSE = 14 * DAY;
export const MAX_CONTACTS = 5;
export const MAX_MEMOS = 200;
export const SIGN_IN_CODE_DIGITS = 6;

/** In Unicode code points. */
export const MAX_LENGTH = {
  name: 60,
  relation: 60,
  email: 254,
  phone: 30,
  memoTitle: 80,
  memoBody: 10_000,
};

export const LOCALES = ["en", "zh-Hans"];
export const CHECK_IN_SOURCES = ["button", "notification", "shortcut", "nfc"];
