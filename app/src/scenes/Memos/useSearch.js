import { useEffect, useMemo, useState } from "react";

import { logUnexpected } from "~/lib/logger";
import { readAllTexts } from "~/stores/memos";

const folded = (text = "") => text.normalize("NFKC").toLowerCase();

/**
 * The memos with every word of `query`. Titles match at once. Bodies are decrypted only once there
 * is a query, and are held only by this screen; until then the result is `partial`.
 */
export default function useSearch(memos, query) {
  const [bodies, setBodies] = useState(null);
  const words = useMemo(() => folded(query).split(/\s+/).filter(Boolean), [query]);
  const edition = memos.reduce((latest, { revision = 0 }) => Math.max(latest, revision), 0);
  const partial = words.length > 0 && bodies?.edition !== edition;

  useEffect(() => {
    if (!partial) return;
    let wanted = true;
    readAllTexts(({ id, text }) => [id, folded(text?.body)])
      .catch((error) => {
        logUnexpected(error, "search");
        return [];
      })
      .then((entries) => wanted && setBodies({ edition, byId: new Map(entries) }));
    return () => {
      wanted = false;
    };
  }, [partial, edition]);

  const found = useMemo(
    () =>
      memos.filter((memo) =>
        words.every(
          (word) => folded(memo.title).includes(word) || bodies?.byId.get(memo.id)?.includes(word),
        ),
      ),
    [memos, words, bodies],
  );
  return { found, partial };
}
