/**
 * How a memo on a device and its copy on the server are kept in step. Whenever it is unsure, it
 * keeps the text, uploads nothing, and tells the user.
 */
import { receivesMemo } from "../recipients.js";
import { MINUTE } from "../time.js";

/** How long a request that got no answer may still be on its way. */
export const IN_FLIGHT = 5 * MINUTE;

export const BLANK_MEMO = {
  deliver: false,
  contactIds: null,
  /** What the server has yet to be told: "add", "update" or "erase". */
  pending: null,
  /** The error code with which the server refused the upload. */
  refusal: null,
  /** The `updatedAt` of the server's copy, as last seen. */
  version: null,
  /** The server key that opens that copy, or null if none does. */
  keyId: null,
  /** A digest of an upload that got no answer, and so may have arrived. */
  unanswered: null,
  /** A copy that is no newer than this was erased from here, and must be again if it comes back. */
  erasedThrough: 0,
  /** Whether it holds an edit that the server never had. */
  changedHere: false,
  /** Whether its copy left the server, and not at this device's request. */
  withdrawn: false,
  /** The memo of which this is another version, kept so that no text is lost. */
  copyOf: null,
  /** A deleted memo stays as a record without text, for the sake of `erasedThrough`. */
  deleted: false,
};

export const mayBeOnServer = (memo) => memo.version !== null || memo.unanswered !== null;

/** `choice` has `deliver` and `contactIds` only if the user changed them. */
export function afterEdit(memo, choice) {
  const next = {
    ...memo,
    ...choice,
    refusal: null,
    changedHere: true,
    withdrawn: false,
    copyOf: null,
  };
  if (!next.deliver) return { ...next, pending: mayBeOnServer(memo) ? "erase" : null };
  return { ...next, pending: memo.deliver && memo.pending !== "add" ? "update" : "add" };
}

/**
 * "fetch", "upload", "erase", "withdraw" or null. `version` is that of the server's copy, or null if
 * it has none. `keyId` is the server's present key.
 */
export function nextStep(memo, { version, keyId, readable }) {
  if (memo.pending === "erase") return "erase";
  if (!memo.deliver) {
    if (version === null || version === memo.version) return null;
    return version <= memo.erasedThrough ? "erase" : "fetch";
  }
  if (version === null) {
    // Another device erased it, or the server lost it. Only the user can say which.
    if (memo.pending !== "add") return "withdraw";
    return readable ? "upload" : null;
  }
  if (!readable) return version === memo.version && memo.keyId === null ? null : "fetch";
  if (memo.version === null || version > memo.version) return "fetch";
  return memo.pending || version < memo.version || keyId !== memo.keyId ? "upload" : null;
}

/** Of an edit here and the server's newer copy, the later one is delivered. */
export const outranksCopy = (memo, version) =>
  memo.deliver && memo.pending !== null && memo.editedAt > version;

export const afterFetch = ({ erasedThrough }, { contactIds, version, keyId }) => ({
  ...BLANK_MEMO,
  deliver: true,
  contactIds,
  version,
  keyId,
  erasedThrough,
  editedAt: version,
});

export function afterUpload(memo, { version, keyId, editedSince }) {
  const next = { ...memo, version, keyId, unanswered: null, refusal: null };
  if (!editedSince) return { ...next, pending: null, changedHere: false };
  return { ...next, pending: memo.deliver ? "update" : "erase" };
}

export function afterErasure(memo, { version, now }) {
  const lastPossible = memo.unanswered ? now + IN_FLIGHT : 0;
  return {
    ...memo,
    pending: memo.deliver ? "add" : null,
    version: null,
    unanswered: null,
    erasedThrough: Math.max(memo.erasedThrough, memo.version ?? 0, version ?? 0, lastPossible),
  };
}

export const afterWithdrawal = (memo) => ({
  ...memo,
  deliver: false,
  pending: null,
  refusal: null,
  version: null,
  unanswered: null,
  withdrawn: true,
});

/**
 * What would happen to the memo in an emergency now. `contacts` is null while they are unknown, and
 * `memo.problem` is set if it can't be read here.
 */
export function statusOf(memo, contacts) {
  if (memo.pending === "erase") return "stillOnServer";
  if (!memo.deliver) return memo.withdrawn ? "withdrawn" : "private";
  if (memo.problem && memo.version === null) return "undeliverable";
  if (memo.refusal) return "refused";
  if (memo.pending) return memo.version === null ? "notUploaded" : "changesNotUploaded";
  if (memo.keyId === null) return "undeliverable";
  const reachesSomeone = contacts?.some((contact) => receivesMemo(contact, memo)) ?? true;
  return reachesSomeone ? "willBeDelivered" : "nobody";
}
