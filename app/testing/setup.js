import { configure } from "@testing-library/react-native";
import { setMaxListeners } from "node:events";
import { AppState } from "react-native";

import { hermesGaps } from "../../scripts/lint/hermes";
import { phone, resetPhone } from "./phone";

// The linter keeps these out of our code. Taking them away shows whether a library needs one.
for (const { object, property } of hermesGaps.properties) {
  if (object) delete globalThis[object][property];
}

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Answers from the real server arrive whenever they do, and so outside of any `act`.
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act/.test(message) || logError(message, ...rest);

// React Navigation's stack still reads it.
const logWarning = console.warn;
console.warn = (message, ...rest) =>
  /InteractionManager has been deprecated/.test(message) || logWarning(message, ...rest);

// Every request in flight listens to the account's abort signal, and Node warns at ten.
setMaxListeners(50);

configure({ asyncUtilTimeout: 20_000 });

Object.defineProperty(AppState, "currentState", { get: () => phone.appState });
AppState.addEventListener = (_event, listener) => {
  const { appStateListeners } = phone;
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

beforeEach(resetPhone);
afterAll(resetPhone);
