const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const ANDROID_SWITCHES = {
  firebase_messaging_auto_init_enabled: "false",
  firebase_analytics_collection_enabled: "false",
  firebase_analytics_collection_deactivated: "true",
};

/**
 * Reminders are local or come from our own server. expo-notifications brings Firebase Messaging
 * and Apple's push entitlement all the same, and the first would register the phone with Google.
 */
module.exports = function withoutPushVendors(config) {
  const withSwitches = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(ANDROID_SWITCHES)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return mod;
  });
  return withEntitlementsPlist(withSwitches, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};
