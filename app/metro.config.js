const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// Its worker locks a pool of files at start, even for a database in memory, and so a second tab
// could not open. The web build keeps no such file, and gives it memory in their place.
const STAND_INS = {
  "./wa-sqlite/AccessHandlePoolVFS": require.resolve("./src/db/noFilePool.web.js"),
  // The package does not export this file.
  "expo-sqlite/web/wa-sqlite/MemoryVFS": path.join(
    require.resolve("expo-sqlite/package.json"),
    "../web/wa-sqlite/MemoryVFS.js",
  ),
};
config.resolver.resolveRequest = (context, name, platform) =>
  Object.hasOwn(STAND_INS, name)
    ? { type: "sourceFile", filePath: STAND_INS[name] }
    : context.resolveRequest(context, name, platform);

module.exports = config;
