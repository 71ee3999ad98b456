const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const named = (...names) => names.map((name) => ({ $: { "android:name": name } }));

/** Opens the app for the address that an NFC tag holds: `/tag/…` on `host`. */
module.exports = function withTagLinks(config, { host }) {
  const data = [
    { $: { "android:scheme": "https", "android:host": host, "android:pathPrefix": "/tag/" } },
  ];
  const filters = [
    // Android 16 and later hand a tag's address to a verified App Link.
    {
      $: { "android:autoVerify": "true" },
      action: named("android.intent.action.VIEW"),
      category: named("android.intent.category.DEFAULT", "android.intent.category.BROWSABLE"),
      data,
    },
    // Earlier ones offer it first to whoever asks for tags, as browsers do.
    {
      action: named("android.nfc.action.NDEF_DISCOVERED"),
      category: named("android.intent.category.DEFAULT"),
      data,
    },
  ];
  const isTagFilter = (filter) => filter.data?.[0].$["android:pathPrefix"] === "/tag/";

  const withFilters = withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const others = activity["intent-filter"].filter((filter) => !isTagFilter(filter));
    activity["intent-filter"] = [...others, ...filters];
    return mod;
  });
  return withEntitlementsPlist(withFilters, (mod) => {
    mod.modResults["com.apple.developer.associated-domains"] = [`applinks:${host}`];
    return mod;
  });
};
