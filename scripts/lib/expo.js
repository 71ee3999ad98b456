import path from "node:path";
import { root } from "./paths.js";

export const expoCli = path.join(root, "node_modules/expo/bin/cli");

/** The environment for a command of Expo's that must ask no question and call no service. */
export function expoEnv(settings = {}) {
  return {
    ...process.env,
    CI: "1",
    EXPO_NO_DOTENV: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    NODE_ENV: "production",
    // The web build talks to the server that serves it, wherever the owner's phones point.
    EXPO_PUBLIC_API_URL: undefined,
    ...settings,
  };
}
