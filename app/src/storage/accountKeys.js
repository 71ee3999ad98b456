/** Each account has its own two 256-bit keys on this device, made at first use. */
import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";

import { withLock } from "~/lib/lock";
import { randomBytes } from "~/lib/random";
import { SECRET_KEYS } from "~/storage/keys";
import { readSecret, removeSecret, writeSecret } from "~/storage/secrets";

const keyNamed = (name) =>
  withLock(name, async () => {
    const stored = await readSecret(name);
    if (stored !== null) return hexToBytes(stored);
    const key = randomBytes(32);
    await writeSecret(name, bytesToHex(key));
    return key;
  });

export const databaseKeyOf = (userId) => keyNamed(SECRET_KEYS.databaseKey(userId));

export const memoKeyOf = (userId) => keyNamed(SECRET_KEYS.memoKey(userId));

export async function removeKeysOf(userId) {
  await removeSecret(SECRET_KEYS.memoKey(userId));
  await removeSecret(SECRET_KEYS.databaseKey(userId));
}
