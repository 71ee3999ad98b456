const { version } = require("./package.json");

module.exports = {
  name: "Living Alone Safety",
  slug: "living-alone-safety",
  scheme: "livingalone",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "org.example.livingalonesafety" },
  android: { package: "org.example.livingalonesafety" },
  web: { bundler: "metro", output: "single" },
};
