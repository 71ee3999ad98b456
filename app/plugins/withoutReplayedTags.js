const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE = "override fun onCreate(savedInstanceState: Bundle?) {";

const FORGET_REPLAYED_TAG = `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromRecents || savedInstanceState != null) && intent.data?.path?.startsWith("/tag/") == true) {
      intent.data = null
    }`;

/**
 * Android gives an activity its first address again when it is reopened from Recents or restored.
 * JavaScript can't tell that from a touch of the tag, and would check in.
 */
module.exports = function withoutReplayedTags(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error("MainActivity has no onCreate to change.");
    mod.modResults.contents = contents
      .replace(FORGET_REPLAYED_TAG, "")
      .replace(ON_CREATE, ON_CREATE + FORGET_REPLAYED_TAG);
    return mod;
  });
};
