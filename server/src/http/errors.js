/** An answer of the API that is not a success, and is no fault of the server. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const EXPLANATIONS = {
  required: () => "is required",
  tooLong: (limit) => `must be at most ${limit} characters`,
  tooMany: (limit) => `must have at most ${limit} entries`,
  tooSmall: (limit) => `must be at least ${limit}`,
  tooLarge: (limit) => `must be at most ${limit}`,
  notAllowed: (values) => `must be one of ${values.join(", ")}`,
  wrongType: (type) => `must be of type ${type}`,
  inThePast: () => "must be in the future",
  tooFarAhead: (days) => `must be at most ${days} days ahead`,
  email: () => "must be an email address",
  phone: () => "must be a phone number",
  code: () => "must be 6 digits",
  uuid: () => "must be a UUID",
  date: () => "must be a date, YYYY-MM-DD",
  "date-time": () => "must be an ISO 8601 time with a zone",
  "clock-time": () => "must be a time of day, HH:mm",
  "time-zone": () => "must be an IANA time zone",
  byte: () => "must be base64",
  wrongCode: () => "is wrong or has expired",
  duplicateContact: () => "is already one of your contacts",
  contactDeclined: () => "has declined to be your contact",
};

/** Refuses input, given `problems` in the form that the rules' `check` reports them. */
export function invalid(problems, { status = 400, code = "invalid" } = {}) {
  const explained = Object.entries(problems).map(([path, { reason, limit }]) => [
    path || "body",
    EXPLANATIONS[reason]?.(limit) ?? "is not valid",
  ]);
  const message = explained.map((pair) => pair.join(": ")).join("; ");
  return new Refusal(status, code, message, { fields: Object.fromEntries(explained), problems });
}

/** Refuses one field for a reason that only the server can know. The reason is the code too. */
export const refuseField = (status, field, reason) =>
  invalid({ [field]: { reason } }, { status, code: reason });

export const notFound = () => new Refusal(404, "notFound", "There is nothing at this address.");

export const unauthorized = () => new Refusal(401, "unauthorized", "Sign in again.");

/** What to answer for any error. Only the server's own faults are logged. */
export function refusalFor(error, request, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal(413, "tooLarge", "A request can be at most 1 MB.");
  if (error.statusCode < 500) return new Refusal(error.statusCode, "badRequest", error.message);
  log.error({ err: error, route: request.routeOptions.url }, "a request failed");
  return new Refusal(500, "serverError", "The server could not do this. Try again.");
}

export function sendRefusal(reply, { status, code, message, details }) {
  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  return reply.code(status).send({ error: { code, message, fields: {}, ...details } });
}
