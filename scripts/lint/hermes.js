// The tests run on Node and in Chromium, which have all of these. The phones' engine does not.
const message = "Hermes, the phones' JavaScript engine, lacks this.";

const methods = ["toSorted", "isWellFormed", "toWellFormed"];

const statics = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
  globalThis: ["crypto"],
};

const globals = [
  "Atomics",
  "Buffer",
  "FinalizationRegistry",
  "Iterator",
  "SharedArrayBuffer",
  "Temporal",
  "WebAssembly",
  "crypto",
  "document",
  "indexedDB",
  "localStorage",
  "location",
  "sessionStorage",
];

export const hermesGaps = {
  globals: globals.map((name) => ({ name, message })),
  properties: [
    ...methods.map((property) => ({ property, message })),
    ...Object.entries(statics).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
};
