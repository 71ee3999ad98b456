// Generates the native projects in a scratch folder and reads them. Nothing native is compiled.
import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import plistModule from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { expoCli, expoEnv } from "../lib/expo.js";
import { listFiles } from "../lib/files.js";
import { appDir, root } from "../lib/paths.js";
import { runOrFail } from "../lib/processes.js";

const plist = plistModule.default;
const APP_ID = "org.example.test";
const IOS = "ios/LivingAloneSafety";
const ANDROID = "android/app/src/main";
const FIREBASE = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];
const NOT_COPIED = /^(\..*|node_modules|dist|android|ios|google-services\.json|GoogleService-.*)$/;

const ANDROID_FILE = {
  "google-services.json": JSON.stringify({ project_info: { project_id: "stand-in" }, client: [] }),
};
const IOS_FILE = {
  "GoogleService-Info.plist": plist.build({ BUNDLE_ID: APP_ID, PROJECT_ID: "stand-in" }),
};

const nameOf = (element) => element.$["android:name"];

/** Prebuilds before the enclosing suite, and gives the means to read the result. */
function prebuilt({ files = {}, serverUrl }) {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "living-alone-prebuild-"));
  const cwd = path.join(scratch, "app");
  const env = expoEnv({ APP_ID, BUILD_NUMBER: "7", EXPO_PUBLIC_API_URL: serverUrl });
  const node = (...args) => runOrFail("", process.execPath, args, { cwd, env, capture: true });
  const read = (file) => fs.readFileSync(path.join(cwd, file), "utf8");

  const project = {
    read,
    has: (name) => listFiles(cwd).some((file) => path.basename(file).startsWith(name)),
    async linkedFirebase(platform) {
      const cli = path.join(root, "node_modules/expo/bin/autolinking");
      const output = await node(cli, "react-native-config", "--json", "--platform", platform);
      const linked = Object.keys(JSON.parse(output).dependencies);
      assert.ok(linked.includes("react-native-nfc-manager"), "autolinking found the libraries");
      return linked.filter((name) => name.includes("firebase")).sort();
    },
  };

  before(async () => {
    const filter = (file) => file === appDir || !NOT_COPIED.test(path.basename(file));
    fs.cpSync(appDir, cwd, { recursive: true, filter });
    fs.symlinkSync(path.join(root, "node_modules"), path.join(scratch, "node_modules"), "junction");
    for (const [name, text] of Object.entries(files)) fs.writeFileSync(path.join(cwd, name), text);
    await node(expoCli, "prebuild", "--no-install");

    const { manifest } = await configPlugins.XML.parseXMLAsync(
      read(`${ANDROID}/AndroidManifest.xml`),
    );
    project.manifest = manifest;
    project.application = manifest.application[0];
    project.info = plist.parse(read(`${IOS}/Info.plist`));
    project.entitlements = { ...plist.parse(read(`${IOS}/LivingAloneSafety.entitlements`)) };
    project.pods = JSON.parse(read("ios/Podfile.properties.json"));
  });
  after(() => fs.rmSync(scratch, { recursive: true, force: true }));
  return project;
}

function itHoldsForEveryBuild(project) {
  it("asks Android for no permission that the app doesn't use", () => {
    const asked = project.manifest["uses-permission"].filter((e) => e.$["tools:node"] !== "remove");
    assert.deepEqual(asked.map((e) => nameOf(e).replace("android.permission.", "")).sort(), [
      "ACCESS_NETWORK_STATE",
      "INTERNET",
      "NFC",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  it("asks iOS only for NFC, and in development for the local network", () => {
    const asked = Object.keys(project.info).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(asked.sort(), ["NFCReaderUsageDescription", "NSLocalNetworkUsageDescription"]);
    const xcodeProject = project.read(`${IOS}.xcodeproj/project.pbxproj`);
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  });

  it("encrypts the database and keeps it out of Android's backups", () => {
    assert.match(project.read("android/gradle.properties"), /^expo\.sqlite\.useSQLCipher=true$/m);
    assert.equal(project.pods["expo.sqlite.useSQLCipher"], "true");
    assert.equal(project.application.$["android:allowBackup"], "false");
    assert.ok(project.application.$["android:dataExtractionRules"]);
  });

  it("uses no push vendor and no analytics", () => {
    const valueOf = (name) =>
      project.application["meta-data"].find((e) => nameOf(e) === name).$["android:value"];
    assert.equal(valueOf("firebase_messaging_auto_init_enabled"), "false");
    assert.equal(valueOf("firebase_analytics_collection_deactivated"), "true");
    assert.equal(project.entitlements["aps-environment"], undefined);
  });
}

describe("without Firebase files", () => {
  const project = prebuilt({ serverUrl: "https://safe.example.org" });
  itHoldsForEveryBuild(project);

  it("leaves Firebase out", async () => {
    assert.doesNotMatch(project.read("android/app/build.gradle"), /google-services|crashlytics/);
    assert.doesNotMatch(project.read(`${IOS}/AppDelegate.swift`), /Firebase/);
    assert.equal(project.pods["ios.useFrameworks"], undefined);
    assert.deepEqual(await project.linkedFirebase("android"), []);
    assert.deepEqual(await project.linkedFirebase("ios"), []);
  });

  it("takes its identity from the settings", () => {
    const gradle = project.read("android/app/build.gradle");
    assert.match(gradle, /applicationId 'org\.example\.test'/);
    assert.match(gradle, /versionCode 7\b/);
    assert.equal(project.info.CFBundleVersion, "7");
  });

  it("has its name and permission text in both languages", () => {
    assert.match(project.read(`${ANDROID}/res/values/strings.xml`), /Living Alone Safety/);
    assert.match(project.read(`${ANDROID}/res/values-b+zh+Hans/strings.xml`), /独居守护/);
    assert.deepEqual(project.info.CFBundleLocalizations, ["en", "zh-Hans"]);
    assert.match(project.info.NFCReaderUsageDescription, /check in/);
    const chinese = project.read(`${IOS}/Supporting/zh-Hans.lproj/InfoPlist.strings`);
    assert.match(chinese, /CFBundleDisplayName"? = "独居守护"/);
    assert.match(chinese, /NFCReaderUsageDescription"? = ".*报平安/);
  });

  it("has its icons and splash screen", () => {
    const names = ["ic_launcher_monochrome", "notification_icon", "splashscreen_logo", "App-Icon"];
    assert.deepEqual(names.filter(project.has), names);
  });

  it("may break through a Focus, write tags and open the server's links on iOS", () => {
    assert.deepEqual(project.entitlements, {
      "com.apple.developer.associated-domains": ["applinks:safe.example.org"],
      "com.apple.developer.nfc.readersession.formats": ["TAG"],
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  it("may run its background task on iOS", () => {
    assert.ok(project.info.UIBackgroundModes.includes("processing"));
    assert.equal(project.info.BGTaskSchedulerPermittedIdentifiers.length, 1);
  });

  it("drops a tag's address that Android hands over again from Recents", () => {
    const activity = project.read(`${ANDROID}/java/org/example/test/MainActivity.kt`);
    const steps = activity.match(/FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY|super\.onCreate/g);
    assert.deepEqual(steps, ["FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY", "super.onCreate"]);
  });

  it("opens a tag's address on Android, and no other page of the server", () => {
    const filters = project.application.activity[0]["intent-filter"].filter((filter) =>
      filter.data?.some((data) => data.$["android:scheme"] === "https"),
    );
    const tag = ["https", "safe.example.org", "/tag/"];
    assert.deepEqual(
      filters.map((filter) => [
        nameOf(filter.action[0]),
        filter.$?.["android:autoVerify"],
        filter.data.map((data) => Object.values(data.$)),
      ]),
      [
        ["android.intent.action.VIEW", "true", [tag]],
        ["android.nfc.action.NDEF_DISCOVERED", undefined, [tag]],
      ],
    );
  });
});

describe("with both Firebase files", () => {
  const project = prebuilt({ files: { ...ANDROID_FILE, ...IOS_FILE } });
  itHoldsForEveryBuild(project);

  it("sets up Crashlytics on Android", async () => {
    assert.match(project.read("android/app/build.gradle"), /com\.google\.firebase\.crashlytics/);
    assert.match(project.read("android/app/google-services.json"), /stand-in/);
    assert.deepEqual(await project.linkedFirebase("android"), FIREBASE);
  });

  it("sets up Crashlytics on iOS", async () => {
    assert.match(project.read(`${IOS}/AppDelegate.swift`), /FirebaseApp\.configure\(\)/);
    assert.match(project.read(`${IOS}/GoogleService-Info.plist`), /stand-in/);
    assert.equal(project.pods["ios.useFrameworks"], "dynamic");
    assert.deepEqual(await project.linkedFirebase("ios"), FIREBASE);
  });
});

describe("with Android's Firebase file alone, and a server on the local network", () => {
  const project = prebuilt({ files: ANDROID_FILE, serverUrl: "http://my-laptop.local:8080" });

  it("has Firebase on Android only", async () => {
    assert.match(project.read("android/app/build.gradle"), /com\.google\.firebase\.crashlytics/);
    assert.doesNotMatch(project.read(`${IOS}/AppDelegate.swift`), /Firebase/);
    assert.deepEqual(await project.linkedFirebase("android"), FIREBASE);
    assert.deepEqual(await project.linkedFirebase("ios"), []);
  });

  it("claims no links", () => {
    assert.equal(project.entitlements["com.apple.developer.associated-domains"], undefined);
    assert.doesNotMatch(project.read(`${ANDROID}/AndroidManifest.xml`), /my-laptop/);
  });
});
