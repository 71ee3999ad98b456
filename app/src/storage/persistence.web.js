/** Without this, a browser that is short of room may clear the only copy of a private memo. */
export const askToPersist = () => navigator.storage.persist();
