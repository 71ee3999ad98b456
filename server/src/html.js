/** Markup for emails and pages, in which every value is text unless `html` itself made it. */
import escapeHtml from "escape-html";

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  return value === null || value === undefined || value === false ? "" : escapeHtml(value);
}

const compacted = new WeakMap();

// Prettier spreads templates over many indented lines, which no reader should have to download.
function compact(strings) {
  if (!compacted.has(strings)) {
    const parts = strings.map((part) => part.replace(/\n\s*>/g, ">").replace(/\s*\n\s*/g, " "));
    compacted.set(strings, parts);
  }
  return compacted.get(strings);
}

/** Lists are joined, and null, undefined and false leave nothing. */
export const html = (strings, ...values) =>
  new Markup(
    compact(strings).reduce((source, part, index) => source + sourceOf(values[index - 1]) + part),
  );

/** For markup and styles that are written in our own source. Never for anything that a user typed. */
export const trusted = (source) => new Markup(source);

/** The "(0)" in "+44 (0)20 …" is not dialled. */
export const telUrl = (phone) =>
  `tel:${phone.replace(/^(\+.*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
