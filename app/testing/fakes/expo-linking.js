import { phone } from "../phone";

export async function openSettings() {
  phone.settingsOpened = true;
}

export function addEventListener(_type, listener) {
  const listeners = (phone.linkListeners ??= new Set()).add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The latest address that opened the app. The native side keeps it until it is cleared. */
export const getLinkingURL = () => phone.linkingUrl ?? null;

export function clearInitialURL() {
  phone.linkingUrl = null;
}
