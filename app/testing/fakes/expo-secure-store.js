import { phone } from "../phone";

export const AFTER_FIRST_UNLOCK = 0;

function keystore(key, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
  const needsUnlock = options?.keychainAccessible !== AFTER_FIRST_UNLOCK;
  if (phone.keystoreLocked || (needsUnlock && phone.appState !== "active")) {
    throw new Error("User interaction is not allowed.");
  }
  return phone.secrets;
}

export const getItemAsync = async (key, options) => keystore(key, options).get(key) ?? null;

export async function setItemAsync(key, value, options) {
  if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore.");
  keystore(key, options).set(key, value);
}

export async function deleteItemAsync(key, options) {
  keystore(key, options).delete(key);
}
