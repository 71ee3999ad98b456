// A module runs when one of its exports is first used, so that the start, and a check-in from a
// notification, pay only for what they need. One that must run sooner is imported bare.
const LAZY = { disableImportExportTransform: false, lazyImports: (name) => name !== "expo" };

const isOwnSource = (file = "") =>
  /[\\/](app|rules)[\\/]src[\\/]/.test(file) && !/node_modules|\.test\.js$/.test(file);

module.exports = (api) => {
  // Jest compiles a module as it loads, which on a cold cache would use up a test's time.
  const underJest = api.env("test");
  return {
    // On phones, libraries keep the order of loading that their makers test.
    presets: [["babel-preset-expo", { web: LAZY }]],
    overrides: underJest ? [] : [{ test: isOwnSource, presets: [["babel-preset-expo", LAZY]] }],
    // An absolute alias would end up in Metro's cache and break the next checkout that shares it.
    plugins: [["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
