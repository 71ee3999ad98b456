/** Seals a deliverable memo to the server's key. docs/encryption.md states the format. */
import { gcm } from "@noble/ciphers/aes.js";
import { concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64 } from "@scure/base";

export const KEY_BYTES = 32;
export const IV_BYTES = 12;
export const ENVELOPE_INFO = "memo-release-v1";

export const envelopeBinding = ({ userId, memoId }) => `${userId}/${memoId}`;

/** `serverKey` is the answer of `GET /memos/key`; `randomBytes(length)` must be a secure source. */
export function sealEnvelope({ title, body }, { serverKey, userId, memoId, randomBytes }) {
  const serverPublicKey = base64.decode(serverKey.publicKey);
  const secretKey = randomBytes(KEY_BYTES);
  const ephemeralKey = x25519.getPublicKey(secretKey);
  const key = hkdf(
    sha256,
    x25519.getSharedSecret(secretKey, serverPublicKey),
    concatBytes(ephemeralKey, serverPublicKey),
    utf8ToBytes(ENVELOPE_INFO),
    KEY_BYTES,
  );
  const iv = randomBytes(IV_BYTES);
  const cipher = gcm(key, iv, utf8ToBytes(envelopeBinding({ userId, memoId })));
  return {
    keyId: serverKey.keyId,
    ephemeralKey: base64.encode(ephemeralKey),
    iv: base64.encode(iv),
    ciphertext: base64.encode(cipher.encrypt(utf8ToBytes(JSON.stringify({ title, body })))),
  };
}
