import { SECOND } from "@living-alone/rules/time";
import { isAlert } from "@living-alone/rules/timers";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useAction from "~/hooks/useAction";
import { t } from "~/i18n";
import { describeError } from "~/i18n/errors";
import { formatWhen } from "~/i18n/format";
import { showToast } from "~/stores/feedback";
import { useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { dismissRefusedTaps, useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

// A tap that goes straight through would otherwise flash the banner.
const GRACE = SECOND;

/** Whether taps have waited long enough to say so. Says so too when they get through at last. */
function useOverdue(waiting) {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    let shown = false;
    const timer = setTimeout(() => {
      shown = true;
      setOverdue(true);
    }, GRACE);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
      const { unsent, refused } = useTaps.getState();
      // Signing out empties the queue too.
      const gotThrough =
        unsent.length + refused.length === 0 && useSession.getState().status === "open";
      if (shown && gotThrough) showToast(t("home.outcome.sent"));
    };
  }, [waiting]);
  return waiting && overdue;
}

function NotSynced({ tap, watch, due }) {
  const { t } = useTranslation();
  const consequence = isAlert(watch.state)
    ? t("home.notSynced.alertOpen")
    : due && t("home.notSynced.deadline", { when: formatWhen(due.warning) });
  return (
    <Banner
      tone="caution"
      role="alert"
      icon="cloud-off-outline"
      title={t("home.notSynced.title")}
      message={t("home.notSynced.message", { when: formatWhen(tap.at), consequence }).trim()}
      action={{ label: t("common.tryAgain"), onPress: sync }}
      testID="home-not-synced"
    />
  );
}

export default function SyncBanners({ watch, due }) {
  const { t } = useTranslation();
  const { unsent, refused } = useTaps();
  const unreachable = useUser((user) => user.unreachable);
  const dismiss = useAction(dismissRefusedTaps);
  const overdue = useOverdue(unsent.length > 0);
  const lastRefused = refused[refused.length - 1];
  return (
    <>
      {lastRefused && (
        <Banner
          tone="danger"
          title={t("home.refused.title", { when: formatWhen(lastRefused.at) })}
          message={t("home.refused.message", { reason: describeError(lastRefused.refusal) })}
          action={{ label: t("common.dismiss"), onPress: dismiss.run }}
          testID="home-refused"
        />
      )}
      {overdue && <NotSynced tap={unsent[unsent.length - 1]} watch={watch} due={due} />}
      {unsent.length === 0 && unreachable && (
        <Banner icon="cloud-off-outline" message={t("home.offline")} testID="home-offline" />
      )}
    </>
  );
}
