import pino from "pino";

// Messages from the database and from mail servers quote the values that they choked on, so only
// an error's codes and its stack frames are logged.
const withoutMessage = (error) => ({
  type: error.name,
  code: error.code,
  responseCode: error.responseCode,
  frames: error.stack?.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.map((frame) => frame.trim()),
});

export function createLog(destination = pino.destination({ sync: true })) {
  // A full disk under the log must not stop the alerts.
  destination.on?.("error", () => {});
  return pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: withoutMessage } },
    destination,
  );
}
