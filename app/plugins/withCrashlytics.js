const { withPlugins } = require("expo/config-plugins");
const firebaseFiles = require("./firebaseFiles");

/** Firebase's plugins always change both platforms, and fail on one that has no Firebase file. */
module.exports = function withCrashlytics(config) {
  const platformsWithout = Object.keys(firebaseFiles).filter((name) => !firebaseFiles[name]);
  const untouched = platformsWithout.map((name) => [name, { ...config.mods?.[name] }]);
  const changed = withPlugins(config, [
    "@react-native-firebase/app",
    "@react-native-firebase/crashlytics",
  ]);
  return { ...changed, mods: { ...changed.mods, ...Object.fromEntries(untouched) } };
};
