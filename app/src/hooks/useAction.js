import { useRef, useState } from "react";

import { describeError } from "~/i18n/errors";
import { logUnexpected } from "~/lib/logger";

/** Gives `{ run, busy, error }` for an async action. `error` is in words, and `run` never rejects. */
export default function useAction(action) {
  const [state, setState] = useState({ busy: false, failure: null });
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    let failure = null;
    try {
      await action(...args);
    } catch (error) {
      logUnexpected(error, "action");
      failure = error;
    }
    running.current = false;
    setState({ busy: false, failure });
  }

  return { run, busy: state.busy, error: state.failure && describeError(state.failure) };
}
