import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { logUnexpected } from "~/lib/logger";
import { draftKeeper } from "~/stores/memos";

// The most typing that a killed app can lose.
const WRITE_AFTER_MS = 700;

function createWriter(id, first, setFailed) {
  const keep = draftKeeper(id);
  let latest = first;
  let written = first;
  let timer = null;
  let held = false;

  async function flush() {
    clearTimeout(timer);
    timer = null;
    if (held || latest === written) return true;
    written = latest;
    try {
      await keep(latest);
      setFailed(false);
      return true;
    } catch (error) {
      logUnexpected(error, "draft");
      written = undefined;
      setFailed(true);
      return false;
    }
  }

  return {
    flush,
    set(draft) {
      latest = draft;
      if (latest !== written) timer ??= setTimeout(flush, WRITE_AFTER_MS);
    },
    /** For an action that ends the draft, which a late write must not bring back. */
    async endWith(action) {
      held = true;
      try {
        return await action();
      } catch (error) {
        held = false;
        flush();
        throw error;
      }
    },
    discard: () => keep(null),
  };
}

/**
 * Keeps `draft` (null when nothing differs) stored while the user types, and when the app goes to the
 * background or the editor closes. Gives the writer, and whether its last write `failed`.
 */
export default function useDraft(id, draft) {
  const [failed, setFailed] = useState(false);
  const [writer] = useState(() => createWriter(id, draft, setFailed));
  useEffect(() => writer.set(draft), [writer, draft]);
  useEffect(() => {
    const appState = AppState.addEventListener("change", writer.flush);
    return () => {
      appState.remove();
      writer.flush();
    };
  }, [writer]);
  return { ...writer, failed };
}
