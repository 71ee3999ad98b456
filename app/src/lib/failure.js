/**
 * A failure that the app expects and has words for, unlike a bug. `code` is the API's, or one of
 * `unreachable`, `accountClosed`, `keystoreLocked` and `noServerAddress`.
 */
export class Failure extends Error {
  constructor(code, { status = null, problems = {}, retryAfterSeconds = null, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { name: "Failure", code, status, problems, retryAfterSeconds });
  }

  /** The server understood and said no, so asking again would change nothing. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
