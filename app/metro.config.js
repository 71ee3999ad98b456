const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// Its worker locks a pool of files at start, even for a database in memory, and so a second tab
// could not open. The web build keeps no such file, and gives it memory in their place.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith("/AccessHandlePoolVFS")
    ? { type: "sourceFile", filePath: require.resolve("./src/db/noFilePool.web.js") }
    : context.resolveRequest(context, name, platform);

module.exports = config;
