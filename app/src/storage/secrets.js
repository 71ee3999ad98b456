import * as SecureStore from "expo-secure-store";

import { Failure } from "~/lib/failure";

// The default can't be read on a locked iPhone, which is where a reminder is answered.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

function locked(cause) {
  throw new Failure("keystoreLocked", { cause });
}

/** Null means that there is none. A rejection means "later": never make a new key over it. */
export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS).catch(locked);

export const writeSecret = (key, text) =>
  SecureStore.setItemAsync(key, text, OPTIONS).catch(locked);

export const removeSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS).catch(locked);
