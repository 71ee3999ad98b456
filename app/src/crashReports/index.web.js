// Crashlytics has no browser version. Errors stay in the browser's own console.

export function installCrashReports() {}

export function reportError(error, where) {
  // eslint-disable-next-line no-console
  console.error(where, error);
}
