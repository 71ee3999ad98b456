import path from "node:path";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import a11y from "eslint-plugin-react-native-a11y";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { hermesGaps } from "./scripts/lint/hermes.js";
import { importDirections } from "./scripts/lint/importDirections.js";

const root = import.meta.dirname;
const tests = ["**/*.test.js", "**/testing/**", "**/__mocks__/**"];
const appTooling = ["app/*.config.js", "app/plugins/**"];
const appCode = { files: ["app/index.js", "app/src/**"], ignores: tests };
const rulesCode = { files: ["rules/src/**"], ignores: tests };

const noClock = "The rules have no clock: take the time as an argument.";
const clockReads = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='moment'][arguments.length=0]",
  "CallExpression[callee.object.name='moment'][callee.property.name='utc'][arguments.length=0]",
  "MemberExpression[object.name=/^(Date|moment|performance)$/][property.name='now']",
].map((selector) => ({ selector, message: noClock }));

export default defineConfig([
  globalIgnores(["app/dist/", "app/.expo/", "app/android/", "app/ios/", "data/"]),
  js.configs.recommended,
  { files: ["app/**/*.js"], extends: [expo] },
  { files: ["**/*.js"], ignores: ["app/**"], extends: [importPlugin.flatConfigs.errors] },
  {
    languageOptions: { ecmaVersion: "latest", sourceType: "module" },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/ignore": ["node_modules", "\\.json$"],
      // Despite its name, this is the resolver that understands the `exports` of a package.
      "import/resolver": {
        typescript: {
          alias: { "~": [path.join(root, "app/src")] },
          extensions: [".js", ".web.js", ".ios.js", ".android.js", ".json"],
        },
      },
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-var": "error",
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },

  { ignores: ["app/**", "rules/**"], languageOptions: { globals: globals.nodeBuiltin } },
  { files: [...tests, ...appTooling], languageOptions: { globals: globals.node } },
  { files: ["app/public/*.js"], languageOptions: { globals: globals.serviceworker } },
  // Callbacks given to Playwright run in the page.
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: tests.map((glob) => ["app/**", glob]), languageOptions: { globals: globals.jest } },

  {
    ...appCode,
    plugins: { "react-native-a11y": a11y },
    rules: { ...a11y.configs.all.rules, "no-console": "error" },
  },
  { files: ["app/src/lib/logger.js"], rules: { "no-console": "off" } },
  {
    ...appCode,
    ignores: [...tests, "**/*.web.js"],
    rules: {
      "no-restricted-globals": ["error", ...hermesGaps.globals],
      "no-restricted-properties": ["error", ...hermesGaps.properties],
    },
  },
  {
    ...rulesCode,
    // With no other global declared, timers, fetch, console and process are all undefined here.
    languageOptions: { globals: { TextEncoder: "readonly", TextDecoder: "readonly" } },
    rules: {
      "no-restricted-globals": ["error", ...hermesGaps.globals],
      "no-restricted-properties": [
        "error",
        ...hermesGaps.properties,
        { object: "Math", property: "random", message: "Take random bytes as an argument." },
      ],
      "no-restricted-syntax": ["error", ...clockReads],
    },
  },

  ...importDirections({ root, tests }),
]);
