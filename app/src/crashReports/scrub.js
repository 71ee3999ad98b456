// An error's message can quote anything: a memo that failed to parse, an address, a request's
// headers. No pattern tells such text from the rest, so a report keeps only what comes from the
// program itself: the error's class, its code and the places in the bundle.

const CLASS_NAME = /^([A-Z][A-Za-z]{0,40})?(Error|Exception)$/;
const LIBRARY_CODE = /^(E|ERR|SQLITE)_[A-Z_]{1,60}$|^E[A-Z]{3,15}$/;
const FUNCTION_NAME = /^[\w$.<>?]{1,80}$/;
const BUNDLE = /(?:^|[/ ])(index\.android\.bundle|main\.jsbundle|InternalBytecode\.js)$/;
const STACK_LINE = /^\s*at (\S+) \((.*):(\d+):(\d+)\)$/;

const ifMatches = (pattern, value) =>
  typeof value === "string" && pattern.test(value) ? value : null;

function keepBundleFrames(frames) {
  return frames.flatMap(({ methodName, file, lineNumber, column }) => {
    const bundle = BUNDLE.exec(file)?.[1];
    if (!bundle) return [];
    const name = ifMatches(FUNCTION_NAME, methodName) ?? "anonymous";
    return [{ methodName: name, file: bundle, lineNumber, column }];
  });
}

function parseStack(stack) {
  return String(stack)
    .split("\n")
    .map((line) => STACK_LINE.exec(line))
    .filter(Boolean)
    .map(([, methodName, file, lineNumber, column]) => ({ methodName, file, lineNumber, column }));
}

/** A new error that tells where `thrown` happened and holds none of its text. */
export function scrubError(thrown, where) {
  const name = ifMatches(CLASS_NAME, thrown?.name) ?? "Error";
  const code = ifMatches(LIBRARY_CODE, thrown?.code);
  const error = new Error([name, code, `(${where})`].filter(Boolean).join(" "));
  const lines = keepBundleFrames(parseStack(thrown?.stack)).map(
    (frame) => `    at ${frame.methodName} (${frame.file}:${frame.lineNumber}:${frame.column})`,
  );
  error.name = name;
  error.stack = [`${name}: ${error.message}`, ...lines].join("\n");
  return error;
}

/** The same for the record that React Native hands to the native side, which crashes with it. */
export function scrubExceptionData({ id, isFatal, name, stack }) {
  const safeName = ifMatches(CLASS_NAME, name) ?? "Error";
  return {
    id,
    isFatal,
    name: safeName,
    message: safeName,
    originalMessage: null,
    componentStack: null,
    stack: keepBundleFrames(stack),
  };
}
