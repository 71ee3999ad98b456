/** The state of the phone that the fakes share. It outlives `jest.resetModules`, as a real one does a restart. */
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const phone = (globalThis.fakePhone ??= {});

export function resetPhone() {
  if (phone.folder) fs.rmSync(phone.folder, { recursive: true, force: true });
  for (const key of Object.keys(phone)) delete phone[key];
  Object.assign(phone, {
    appState: "active",
    appStateListeners: new Set(),
    connected: true,
    networkListeners: new Set(),
    secrets: new Map(),
    keystoreLocked: false,
    preferences: new Map(),
    diskFull: false,
    hasSqlCipher: true,
    languageTag: "en-US",
    timeZone: "UTC",
  });
}

if (!phone.appState) resetPhone();

/** Where the phone's files are. */
export const phoneFolder = () =>
  (phone.folder ??= fs.mkdtempSync(path.join(os.tmpdir(), "phone-")));

/** Whether `text` can be read anywhere on the phone, outside its keystore. */
export const phoneHoldsInClear = (text) =>
  [...phone.preferences.values()].some((value) => value.includes(text)) ||
  fs
    .readdirSync(phoneFolder())
    .some((file) => fs.readFileSync(path.join(phoneFolder(), file)).includes(text));

/** "active" or "background" */
export function setAppState(state) {
  phone.appState = state;
  phone.appStateListeners.forEach((listener) => listener(state));
}

/** Airplane mode: tells NetInfo's listeners, and the line to the server drops every request. */
export function setConnected(connected) {
  phone.connected = connected;
  phone.networkListeners.forEach((listener) => listener({ isConnected: connected }));
}
