const screens = ["app/src/scenes", "app/src/containers", "app/src/components"];
const throughStores = "Screens reach the network and the database through a store.";

const zones = [
  { target: "rules", from: ["app", "server"], message: "The rules depend on neither side." },
  { target: "app", from: "server", message: "What both sides need belongs in rules/." },
  { target: "server", from: "app", message: "What both sides need belongs in rules/." },
  { target: screens, from: ["app/src/network", "app/src/db"], message: throughStores },
  {
    target: "app/src/components",
    from: ["app/src/stores", "app/src/containers", "app/src/scenes"],
    message: "A component knows only its props; a part that needs a store is a container.",
  },
];

/** ESLint configs that keep each layer's imports pointing one way. Tests may cross the layers. */
export function importDirections({ root, tests }) {
  return [
    {
      ignores: tests,
      rules: { "import/no-restricted-paths": ["error", { basePath: root, zones }] },
    },
    {
      files: screens.map((folder) => `${folder}/**`),
      ignores: tests,
      rules: {
        "no-restricted-imports": [
          "error",
          { patterns: [{ group: ["axios*", "expo-sqlite"], message: throughStores }] },
        ],
      },
    },
    {
      files: ["rules/src/**", "app/src/**"],
      ignores: tests,
      rules: { "import/no-nodejs-modules": "error" },
    },
    {
      // npm hoists every workspace's packages, so an undeclared one would work until a server is
      // installed by itself.
      files: ["rules/src/**", "server/src/**", "app/index.js", "app/src/**"],
      ignores: tests,
      rules: { "import/no-extraneous-dependencies": ["error", { devDependencies: false }] },
    },
  ];
}
