import { TurboModuleRegistry } from "react-native";
import ExceptionsManager from "react-native/Libraries/Core/ExceptionsManager";
import { scrubError, scrubExceptionData } from "./scrub";

let record = null;

/** Starts Crashlytics in a release build that has it. Call it before anything else runs. */
export function installCrashReports() {
  if (__DEV__ || record) return;

  // An error in rendering skips the global handler and becomes a native crash, message and all,
  // which Crashlytics and the app stores' own reports would both pick up.
  ExceptionsManager.unstable_setExceptionDecorator(scrubExceptionData);

  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return;
  try {
    // Loaded only now, since it needs its native half.
    const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
  } catch {
    // A wrong Firebase file must not keep anyone from checking in.
    return;
  }

  // Crashlytics has just installed a handler that uploads whatever it is given.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => upload(scrubError(error, "uncaught"), isFatal));

  // Its own tracker watches a Promise polyfill that Hermes doesn't use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error, "unhandled rejection"),
  });
}

/** Reports a non-fatal error. `where` is sent as it is, so it must be a literal such as "sync". */
export function reportError(error, where) {
  record?.(scrubError(error, where));
}
