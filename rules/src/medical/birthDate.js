import { tidyLine } from "../text.js";
import { isDate } from "../time.js";
import { ageOn } from "./profile.js";
import { MONTHS } from "./words.js";

const OLDEST = 120;
const CHINESE_DIGITS = "零一二三四五六七八九";

// Dictation writes years digit by digit (一九四八), and months and days with 十 (二十五).
const withArabicDigits = (text) =>
  text
    .replace(/[〇○]/g, "零")
    .replace(/[零一二三四五六七八九]/g, (digit) => CHINESE_DIGITS.indexOf(digit))
    .replace(/(\d?)十(\d?)/g, (_, tens, ones) => `${tens || 1}${ones || 0}`);

const ORDERS = ["ymd", "dmy", "mdy"];

const inEveryOrder = (numbers) =>
  ORDERS.map((order) => Object.fromEntries([...order].map((part, i) => [part, numbers[i]])));

/** "19480305" or "050348" */
function fromBareDigits(digits) {
  const yearLength = digits.length - 4;
  const pairs = (text) => [text.slice(0, 2), text.slice(2, 4)];
  return [
    inEveryOrder([digits.slice(0, yearLength), ...pairs(digits.slice(yearLength))])[0],
    ...inEveryOrder([...pairs(digits), digits.slice(4)]).slice(1),
  ];
}

function arrangementsOf(text) {
  const numbers = text.match(/\d+/g) ?? [];
  const words = text.replace(/(\d)(st|nd|rd|th)|\b(of|the)\b/g, "$1").match(/[a-z]+/g) ?? [];
  if (words.length > 0) {
    const month = MONTHS.findIndex((name) => name.toLowerCase().startsWith(words[0])) + 1;
    if (words.length > 1 || words[0].length < 3 || numbers.length !== 2) return [];
    const [first, second] = numbers;
    return [
      first.length > 2 ? { y: first, m: month, d: second } : { y: second, m: month, d: first },
    ];
  }
  if (numbers.length === 1 && [6, 8].includes(numbers[0].length)) return fromBareDigits(numbers[0]);
  if (numbers.length !== 3) return [];
  const arrangements = inEveryOrder(numbers);
  return /\d\s*年\s*\d/.test(text) ? arrangements.slice(0, 1) : arrangements;
}

const twoDigits = (number) => String(number).padStart(2, "0");

/**
 * Every date of birth that `typed` could mean, as "YYYY-MM-DD", earliest first. Several mean that
 * the user must be asked: 5/3/1948 is in March for some and in May for others, whatever their language.
 */
export function birthDateReadings(typed, today) {
  const text = withArabicDigits(tidyLine(typed).normalize("NFKC").toLowerCase());
  const dates = arrangementsOf(text).flatMap(({ y, m, d }) =>
    (y.length === 2 ? [`19${y}`, `20${y}`] : [y]).map(
      (year) => `${year}-${twoDigits(m)}-${twoDigits(d)}`,
    ),
  );
  const possible = (date) => isDate(date) && date <= today && ageOn(date, today) <= OLDEST;
  return [...new Set(dates.filter(possible))].sort();
}
