/** Seals a memo's parts under the device key. docs/encryption.md states the format. */
import { gcm } from "@noble/ciphers/aes.js";
import {
  bytesToHex,
  bytesToUtf8,
  concatBytes,
  equalBytes,
  utf8ToBytes,
} from "@noble/ciphers/utils.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { IV_BYTES, KEY_BYTES } from "./envelope.js";

const VERSION = 1;
const KEY_ID_BYTES = 4;
const HEADER_BYTES = 1 + KEY_ID_BYTES;
const TAG_BYTES = 16;

/** Any JSON value as IV, ciphertext and tag. */
export function sealValue(value, { key, boundTo, randomBytes }) {
  const iv = randomBytes(IV_BYTES);
  return concatBytes(iv, gcm(key, iv, boundTo).encrypt(utf8ToBytes(JSON.stringify(value))));
}

/** Gives `{ value }`, or `{ problem: "damaged" }`. */
export function openValue(sealed, { key, boundTo }) {
  try {
    const cipher = gcm(key, sealed.subarray(0, IV_BYTES), boundTo);
    return { value: JSON.parse(bytesToUtf8(cipher.decrypt(sealed.subarray(IV_BYTES)))) };
  } catch {
    return { problem: "damaged" };
  }
}

/** `randomBytes(length)` must be a secure source. `part` names what is sealed, such as "title". */
export function createMemoCipher({ key, userId, randomBytes }) {
  const derive = (info, length) => hkdf(sha256, key, undefined, utf8ToBytes(info), length);
  const header = concatBytes(Uint8Array.of(VERSION), derive("memo-key-id-v1", KEY_ID_BYTES));
  const digestKey = derive("memo-digest-v1", KEY_BYTES);
  const binding = (memoId, part) => concatBytes(header, utf8ToBytes(`${userId}/${memoId}/${part}`));

  return {
    seal: (memoId, part, value) =>
      concatBytes(header, sealValue(value, { key, boundTo: binding(memoId, part), randomBytes })),

    /** Gives `{ value }`, or `{ problem }`: "keyLost" when sealed under another key, else "damaged". */
    open(memoId, part, sealed) {
      const isWhole = sealed?.length > HEADER_BYTES + IV_BYTES + TAG_BYTES;
      if (!isWhole || sealed[0] !== VERSION) return { problem: "damaged" };
      if (!equalBytes(sealed.subarray(0, HEADER_BYTES), header)) return { problem: "keyLost" };
      return openValue(sealed.subarray(HEADER_BYTES), { key, boundTo: binding(memoId, part) });
    },

    /** Recognises a value later. It is keyed, so it can't be used to test guesses at the text. */
    digest: (value) => bytesToHex(hmac(sha256, digestKey, utf8ToBytes(JSON.stringify(value)))),
  };
}
