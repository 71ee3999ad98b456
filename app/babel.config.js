module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // An absolute alias would end up in Metro's cache and break the next checkout that shares it.
    plugins: [["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
