/**
 * babel-jest, with one cache for both platforms. Compiling is most of a first run, and outside
 * production Expo's preset changes only `process.env.EXPO_OS` by platform.
 */
const path = require("node:path");

const babelJest = require("babel-jest");

const transformerFor = (platform) =>
  babelJest.createTransformer({
    configFile: path.join(__dirname, "../babel.config.js"),
    caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
  });

exports.createTransformer = ({ platform }) => {
  const [own, shared] = [transformerFor(platform), transformerFor("ios")];
  const choose = (source) => (source.includes("EXPO_OS") ? own : shared);
  return {
    canInstrument: true,
    // The project's settings would otherwise be part of the key, and they name the platform.
    getCacheKey: (source, file, options) =>
      choose(source).getCacheKey(source, file, { ...options, configString: "" }),
    process: (source, file, options) => choose(source).process(source, file, options),
  };
};
