import crypto from "node:crypto";

const SEAL_VERSION = "1";
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** `data` is the ciphertext with its tag appended. Throws if anything was changed. */
export function decryptGcm({ key, iv, data, boundTo }) {
  const decipher = crypto.createDecipheriv("aes-256-gcm", key, iv, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(boundTo)).setAuthTag(data.subarray(-TAG_BYTES));
  const text = Buffer.concat([decipher.update(data.subarray(0, -TAG_BYTES)), decipher.final()]);
  return text.toString();
}

/** 32 bytes in base64url. */
export const TOKEN_LENGTH = 43;

export const randomToken = () => crypto.randomBytes(32).toString("base64url");

/** Every key of the server, from its one secret. */
export function deriveKeys(secret) {
  const derive = (purpose) =>
    Buffer.from(crypto.hkdfSync("sha256", Buffer.from(secret, "hex"), "", purpose, 32));
  const storageKey = crypto.createSecretKey(derive("storage-v1"));
  const lookupKey = crypto.createSecretKey(derive("lookup-v1"));

  return {
    fingerprint: derive("fingerprint-v1").toString("hex"),
    signingKey: derive("signing-v1"),
    memoSeed: derive("memo-v1"),

    /** Keyed, so that a stolen database gives away no code or address by guessing. */
    hash: (text) => crypto.createHmac("sha256", lookupKey).update(text).digest("base64url"),

    /** `boundTo` names the row, so that a sealed value can't be moved to another. */
    seal(value, boundTo) {
      const iv = crypto.randomBytes(IV_BYTES);
      const cipher = crypto.createCipheriv("aes-256-gcm", storageKey, iv);
      cipher.setAAD(Buffer.from(boundTo));
      const parts = [iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
      return `${SEAL_VERSION}.${Buffer.concat(parts).toString("base64")}`;
    },

    unseal(sealed, boundTo) {
      const bytes = Buffer.from(sealed.slice(SEAL_VERSION.length + 1), "base64");
      const [iv, data] = [bytes.subarray(0, IV_BYTES), bytes.subarray(IV_BYTES)];
      return JSON.parse(decryptGcm({ key: storageKey, iv, data, boundTo }));
    },
  };
}
