import { expoCli } from "./lib/expo.js";
import { installPackages } from "./lib/install.js";
import { appDir } from "./lib/paths.js";
import { main, run } from "./lib/processes.js";

await main(async () => {
  await installPackages();
  // Expo Go has no SQLCipher, so the app runs only in a development build.
  const args = [expoCli, "start", "--dev-client", ...process.argv.slice(2)];
  const env = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...process.env };
  return (await run(process.execPath, args, { cwd: appDir, env })).code;
});
