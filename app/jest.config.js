const fs = require("node:fs");
const path = require("node:path");

// testing/fakes/<package>.js stands in for that package, with "__" for the "/" of a scoped name.
const fakes = Object.fromEntries(
  fs
    .readdirSync(path.join(__dirname, "testing/fakes"))
    .map((file) => [
      `^${path.basename(file, ".js").replace("__", "/")}$`,
      `<rootDir>/testing/fakes/${file}`,
    ]),
);

const SHIPPED_AS_MODULES = "react-native|@react-native|expo|@expo|@react-navigation|@noble|@scure";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/testing"],
  resolver: "react-native-worklets/jest/resolver",
  // The same for both, as it names the folder of compiled files.
  id: "living-alone-app",
  transform: { "\\.[jt]sx?$": ["<rootDir>/testing/transformer.js", { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_MODULES}|standard-navigation))`],
  // Under this preset the browser build of axios gives empty answers, and Node's makes real requests.
  moduleNameMapper: { ...fakes, "^axios$": require.resolve("axios/dist/node/axios.cjs") },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
});

// Only a guard against hangs: on a cold cache, a first test also compiles the screens that it opens.
const testTimeout = 180_000;

module.exports = { projects: [project("ios"), project("android")], testTimeout };
