import { useRef, useState } from "react";

import { describeError } from "~/i18n/errors";
import { logUnexpected } from "~/lib/logger";

/**
 * Gives `{ run, busy, error }` for an async action. `error` is in words, and `run` never rejects.
 * One that is `instant` is never shown as busy, as drawing that would take longer than the action.
 */
export default function useAction(action, { instant = false } = {}) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    if (!instant) setBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      logUnexpected(error, "action");
      setFailure(error);
    }
    running.current = false;
    if (!instant) setBusy(false);
  }

  return { run, busy, error: failure && describeError(failure) };
}
