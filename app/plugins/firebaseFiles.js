const fs = require("node:fs");
const path = require("node:path");

const ifPresent = (file) => (fs.existsSync(path.join(__dirname, "..", file)) ? file : undefined);

/** The owner's Firebase file for each platform. A platform without one is built without Firebase. */
module.exports = {
  android: ifPresent("./google-services.json"),
  ios: ifPresent("./GoogleService-Info.plist"),
};
