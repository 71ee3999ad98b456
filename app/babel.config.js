// A module runs when one of its exports is first used, so that the start, and a check-in from a
// notification, pay only for what they need. One that must run sooner is imported bare.
const EAGER = { disableImportExportTransform: false };
const LAZY = { ...EAGER, lazyImports: (name) => name !== "expo" };

const isOurs = (file = "") => !file.includes("node_modules");

const isOwnSource = (file = "") =>
  isOurs(file) && /[\\/](app|rules)[\\/]src[\\/]/.test(file) && !file.endsWith(".test.js");

// Every element of a page runs through these, where the call behind each lazy import adds up.
const isHotWebCode = (file = "") =>
  /react-native-web[\\/]dist[\\/](exports|modules)[\\/]/.test(file);

const ALIAS = {
  test: isOurs,
  // An absolute alias would end up in Metro's cache and break the next checkout that shares it.
  plugins: [["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }]],
};

const LOADING = [
  { test: isOwnSource, presets: [["babel-preset-expo", LAZY]] },
  { test: isHotWebCode, presets: [["babel-preset-expo", EAGER]] },
];

module.exports = (api) => ({
  // On phones, libraries keep the order of loading that their makers test.
  presets: [["babel-preset-expo", { web: LAZY }]],
  // Jest compiles a module as it loads, which on a cold cache would use up a test's time.
  overrides: api.env("test") ? [ALIAS] : [ALIAS, ...LOADING],
  env: { production: { plugins: ["react-native-paper/babel"] } },
});
