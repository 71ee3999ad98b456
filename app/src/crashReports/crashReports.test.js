// React Native's error handling and Crashlytics' JavaScript are the real ones. Only their native
// halves are replaced, so what these receive is what would leave the phone.

const SECRETS = [
  "The spare key is under the mat",
  "青霉素过敏",
  "Warfarin",
  "mei@example.org",
  "eyJhbGciOiJIUzI1NiJ9.e30.c2ln",
];
const TEXT = SECRETS.join("\n");

/** An error as Hermes makes it, with private text in every place that could hold some. */
function plantedError() {
  const error = new TypeError(`${TEXT}\n    at Warfarin (twice a day:8:30)`, {
    cause: { stackElements: [TEXT] },
  });
  error.code = "Warfarin";
  error.config = { headers: { Authorization: TEXT } };
  error.componentStack = TEXT;
  error.stack = [
    `TypeError: ${error.message}`,
    "    at saveMemo (address at index.android.bundle:1:48213)",
    "    at map (native)",
    "    at onPress (address at /Containers/Warfarin/App.app/main.jsbundle:1:977)",
  ].join("\n");
  return error;
}

function startReleaseBuild({
  firebase,
  apps = [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
}) {
  jest.resetModules();
  jest.replaceProperty(globalThis, "__DEV__", false);
  jest.spyOn(console, "error").mockImplementation(() => {});

  const uploads = [];
  const nativeCrashes = [];
  const upload = async (...args) => void uploads.push(...args);
  const natives = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: apps,
      FIREBASE_RAW_JSON: "{}",
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      crashWithStackPromise: upload,
      logPromise: upload,
      recordErrorPromise: upload,
      setAttribute: upload,
    },
  };
  const { TurboModuleRegistry } = require("react-native");
  jest.spyOn(TurboModuleRegistry, "get").mockImplementation((name) => firebase && natives[name]);
  jest.doMock("react-native/Libraries/Core/NativeExceptionsManager", () => ({
    default: { reportException: (data) => nativeCrashes.push(data) },
  }));

  const { handleException } = require("react-native/Libraries/Core/ExceptionsManager").default;
  ErrorUtils.setGlobalHandler(handleException);
  const trackers = [];
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (each) => trackers.push(each) };

  const { installCrashReports, reportError } = require("./index");
  installCrashReports();
  return { uploads, nativeCrashes, handleException, trackers, reportError };
}

const settled = () => new Promise((resolve) => setImmediate(resolve));

function expectNoSecret(sent) {
  expect(sent).not.toHaveLength(0);
  for (const secret of SECRETS) expect(JSON.stringify(sent)).not.toContain(secret);
}

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.HermesInternal;
});

it("reports where a non-fatal error happened, and none of its text", async () => {
  const { reportError, uploads } = startReleaseBuild({ firebase: true });
  reportError(plantedError(), "sync");
  await settled();

  expectNoSecret(uploads);
  expect(uploads[0].message).toBe("TypeError (sync)");
  expect(uploads[0].frames.map(({ fn, file }) => [fn, file])).toEqual([
    ["saveMemo", "index.android.bundle:1:48213"],
    ["onPress", "main.jsbundle:1:977"],
  ]);
});

it("keeps a library's error code", async () => {
  const { reportError, uploads } = startReleaseBuild({ firebase: true });
  reportError(Object.assign(new Error(TEXT), { name: "AxiosError", code: "ERR_NETWORK" }), "sync");
  await settled();
  expect(uploads[0].message).toBe("AxiosError ERR_NETWORK (sync)");
});

it.each([
  ["error", plantedError()],
  ["string", TEXT],
  ["object", { name: "Warfarin", message: TEXT, stack: TEXT }],
  ["null", null],
])("scrubs an uncaught %s, and still crashes", async (_kind, thrown) => {
  const { uploads, nativeCrashes } = startReleaseBuild({ firebase: true });
  await ErrorUtils.getGlobalHandler()(thrown, true);

  expectNoSecret(uploads);
  expectNoSecret(nativeCrashes);
  expect(nativeCrashes[0].isFatal).toBe(true);
});

it("scrubs an unhandled rejection", async () => {
  const { trackers, uploads } = startReleaseBuild({ firebase: true });
  trackers[0].onUnhandled(1, plantedError());
  await settled();
  expectNoSecret(uploads);
});

it.each([true, false])("scrubs a crash in rendering (Firebase: %s)", (firebase) => {
  const { handleException, nativeCrashes } = startReleaseBuild({ firebase });
  // React calls this itself, past the global handler.
  handleException(plantedError(), true);

  expectNoSecret(nativeCrashes);
  expect(nativeCrashes[0]).toMatchObject({ message: "TypeError", isFatal: true });
});

it.each([
  ["without Firebase", { firebase: false }],
  ["whose Firebase did not start", { firebase: true, apps: [] }],
])("runs, and sends nothing, in a build %s", async (_name, build) => {
  const { reportError, uploads } = startReleaseBuild(build);
  reportError(plantedError(), "sync");
  await settled();
  expect(uploads).toEqual([]);
});
