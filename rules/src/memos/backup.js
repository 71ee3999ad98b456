/** The backup file. docs/encryption.md states the format. */
import { bytesToUtf8, concatBytes, equalBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64 } from "@scure/base";

import { list, object, uuid } from "../fields.js";
import { memoSchema } from "../schemas.js";
import { check } from "../validation.js";
import { KEY_BYTES } from "./envelope.js";
import { openValue, sealValue } from "./stored.js";

/** Above the largest backup, even once it has been saved again as UTF-16. */
export const MAX_BACKUP_BYTES = 40_000_000;

const VERSION = 1;
const BEGIN = "[BEGIN LIVING ALONE MEMO BACKUP]";
const END = "[END LIVING ALONE MEMO BACKUP]";

const SALT_BYTES = 16;
const PROOF_BYTES = 16;
const CHECKSUM_BYTES = 4;
const PROOF_AT = 1 + SALT_BYTES;
const CHECKSUM_AT = PROOF_AT + PROOF_BYTES;
const HEADER_BYTES = CHECKSUM_AT + CHECKSUM_BYTES;

const memoFields = { id: uuid, ...memoSchema.properties, editedAt: { type: "integer" } };
const contentSchema = object({ memos: list(object(memoFields, Object.keys(memoFields))) }, [
  "memos",
]);

// The code is random and long, so guessing is hopeless without a slow derivation.
function keysOf(code, salt) {
  const info = utf8ToBytes("memo-backup-v1");
  const bytes = hkdf(sha256, utf8ToBytes(code), salt, info, KEY_BYTES + PROOF_BYTES);
  return { key: bytes.subarray(0, KEY_BYTES), proof: bytes.subarray(KEY_BYTES) };
}

const checksumOf = (bytes) => sha256(bytes).subarray(0, CHECKSUM_BYTES);

/** `memos` are `{ id, title, body, editedAt }`. `note` tells whoever finds the file what it is. */
export function sealBackup(memos, { code, note, randomBytes }) {
  const salt = randomBytes(SALT_BYTES);
  const { key, proof } = keysOf(code, salt);
  const fields = concatBytes(Uint8Array.of(VERSION), salt, proof);
  const header = concatBytes(fields, checksumOf(fields));
  const sealed = sealValue({ memos }, { key, boundTo: header, randomBytes });
  const lines = base64.encode(concatBytes(header, sealed)).match(/.{1,64}/g);
  return [BEGIN, lines.join("\n"), END, "", note, ""].join("\n");
}

// All that counts is visible ASCII. Dropping the rest, and a reply's ">", undoes what editors and
// mail programs do: other line ends, wrapping, indents, a byte order mark, UTF-16.
const QUOTE_MARK = ">".charCodeAt(0);
const essenceOf = (bytes) =>
  bytesToUtf8(bytes.filter((byte) => byte > 0x20 && byte < 0x7f && byte !== QUOTE_MARK));

function decoded(text) {
  try {
    return base64.decode(text);
  } catch {
    return new Uint8Array();
  }
}

/**
 * Needs no code. Gives `{ backup }` for `openBackup`, or `{ problem }`: "notABackup", "cutOff",
 * "damaged" or "tooNew".
 */
export function readBackupFile(fileBytes) {
  const text = essenceOf(fileBytes);
  const [begin, end] = [BEGIN, END].map((marker) => marker.replaceAll(" ", ""));
  const start = text.indexOf(begin);
  if (start < 0) {
    const isPart =
      text.includes(end) || (fileBytes.length <= BEGIN.length && begin.startsWith(text));
    return { problem: isPart ? "cutOff" : "notABackup" };
  }
  const stop = text.indexOf(end, start);
  if (stop < 0) return { problem: "cutOff" };

  const bytes = decoded(text.slice(start + begin.length, stop));
  const header = bytes.subarray(0, HEADER_BYTES);
  // Without this, damage to the salt would look like a wrong code.
  if (!equalBytes(checksumOf(header.subarray(0, CHECKSUM_AT)), header.subarray(CHECKSUM_AT))) {
    return { problem: "damaged" };
  }
  if (header[0] !== VERSION) return { problem: "tooNew" };
  return { backup: { header, sealed: bytes.subarray(HEADER_BYTES) } };
}

/** Gives `{ memos }`, or `{ problem }`: "otherCode" or "damaged". */
export function openBackup({ header, sealed }, code) {
  const { key, proof } = keysOf(code, header.subarray(1, PROOF_AT));
  if (!equalBytes(proof, header.subarray(PROOF_AT, CHECKSUM_AT))) return { problem: "otherCode" };
  const { value } = check(contentSchema, openValue(sealed, { key, boundTo: header }).value);
  return value ?? { problem: "damaged" };
}
