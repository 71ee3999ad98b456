/** A phone never clears an app's data to make room. */
export async function askToPersist() {}
