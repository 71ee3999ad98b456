import { writeSync } from "node:fs";

import pino from "pino";

// Messages from the database and from mail servers quote the values that they choked on, so only
// an error's codes and its stack frames are logged.
const withoutMessage = (error) => ({
  type: error.name,
  code: error.code,
  syscall: error.syscall,
  command: error.command,
  responseCode: error.responseCode,
  frames: error.stack?.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.map((frame) => frame.trim()),
});

const standardOutput = {
  write(line) {
    try {
      writeSync(process.stdout.fd, line);
    } catch {
      // The line is lost. A full disk or a stuck reader under the log must not stop the alerts.
    }
  },
};

export function createLog(destination = standardOutput) {
  return pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: withoutMessage } },
    destination,
  );
}
