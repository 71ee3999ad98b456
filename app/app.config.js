const { version } = require("./package.json");
const permissions = require("./plugins/androidPermissions");
const firebaseFiles = require("./plugins/firebaseFiles");

const BLUE = "#1864ab";

const appId = process.env.APP_ID || "org.example.livingalonesafety";
const buildNumber = process.env.BUILD_NUMBER || "1";
const serverUrl = process.env.EXPO_PUBLIC_API_URL;

if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error("BUILD_NUMBER must be a whole number.");
if (serverUrl && !(/^https?:\/\//.test(serverUrl) && URL.canParse(serverUrl))) {
  throw new Error("EXPO_PUBLIC_API_URL must be an address such as https://safe.example.org.");
}

// Phones verify links only over https.
const linkHost = serverUrl?.startsWith("https:") && new URL(serverUrl).hostname;

const texts = {
  en: {
    name: "Living Alone Safety",
    nfc: "Sets up an NFC tag, so that you can check in by touching it with your phone.",
  },
  "zh-Hans": {
    name: "独居守护",
    nfc: "用于设置 NFC 标签。设置后，您用手机轻碰标签即可报平安。",
  },
};

const locales = Object.entries(texts).map(([locale, { name, nfc }]) => [
  locale,
  {
    android: { app_name: name },
    ios: { CFBundleDisplayName: name, NFCReaderUsageDescription: nfc },
  },
]);

module.exports = {
  name: texts.en.name,
  slug: "living-alone-safety",
  scheme: "livingalone",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: Object.fromEntries(locales),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    // The database's key never leaves the phone, so a restored copy could not be read.
    allowBackup: false,
    permissions: permissions.used,
    blockedPermissions: permissions.blocked,
    adaptiveIcon: {
      backgroundColor: BLUE,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png", themeColor: BLUE },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it.
    "./plugins/withoutPushVendors",
    "./plugins/withCrashlytics",
    linkHost && ["./plugins/withTagLinks", { host: linkHost }],
    "./plugins/withoutReplayedTags",
    "expo-background-task",
    [
      "expo-build-properties",
      { ios: { enableSceneSupport: true, useFrameworks: firebaseFiles.ios && "dynamic" } },
    ],
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-localization", { supportedLocales: Object.keys(texts) }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BLUE }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BLUE },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    ["react-native-nfc-manager", { nfcPermission: texts.en.nfc, includeNdefEntitlement: false }],
  ].filter(Boolean),
};
