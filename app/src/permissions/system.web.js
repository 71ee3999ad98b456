const statusOf = (permission) => (permission === "default" ? "undetermined" : permission);

export const readPermission = async () => statusOf(window.Notification?.permission ?? "denied");

export const askPermission = async () =>
  statusOf((await window.Notification?.requestPermission()) ?? "denied");

/** A page can't open the browser's settings. */
export const openSystemSettings = async () => false;
