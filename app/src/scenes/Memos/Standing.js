import { MAX_MEMOS } from "@living-alone/rules/limits";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { LOOKS, useStatus } from "~/scenes/Memos/status";

// The rest of the editor says these already.
const PLAIN = ["private", "willBeDelivered", "nobody"];

/** What is unusual about a saved memo, and what to do about it. */
export default function Standing({ memo }) {
  const { t } = useTranslation();
  const status = useStatus(memo);
  const cause = memo?.refusal === "tooManyMemos" ? "serverFull" : status;
  return (
    <>
      {status && !PLAIN.includes(status) && (
        <Banner
          {...LOOKS[status]}
          title={t(`memos.status.${status}`)}
          message={t(`memos.standing.${cause}`, { limit: MAX_MEMOS })}
          testID="memo-standing"
        />
      )}
      {memo?.copyOf && (
        <Banner tone="caution" icon="content-copy" message={t("memos.standing.copy")} />
      )}
    </>
  );
}
