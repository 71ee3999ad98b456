/** A browser has no keystore. Each secret is sealed under a key that scripts can use but not read. */
import { del, get, set } from "idb-keyval";

import { seal, unseal } from "~/storage/seal.web";

export async function readSecret(name) {
  const stored = await get(name);
  return stored ? new TextDecoder().decode(await unseal(stored.key, stored)) : null;
}

export async function writeSecret(name, text) {
  const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
    "encrypt",
    "decrypt",
  ]);
  await set(name, { key, ...(await seal(key, new TextEncoder().encode(text))) });
}

export const removeSecret = (name) => del(name);
