/** Tags are written and tested only in the phone app, and the guide offers neither here. */
export const readNfcStatus = async () => "browser";

export async function stopScanning() {}
