import { reportError } from "~/crashReports";
import { Failure } from "~/lib/failure";

/** Reports a bug. Being offline, or refused by the server, is not one. */
export function logUnexpected(error, where) {
  if (!(error instanceof Failure)) reportError(error, where);
}
