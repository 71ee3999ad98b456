import { SECOND } from "@living-alone/rules/time";
import { isAlert } from "@living-alone/rules/timers";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useAction from "~/hooks/useAction";
import { describeError } from "~/i18n/errors";
import { formatWhen } from "~/i18n/format";
import { sync } from "~/stores/sync";
import { dismissRefusedTaps, useTaps } from "~/stores/taps";
import { useUser } from "~/stores/user";

// A tap that goes straight through would otherwise flash the banner.
const GRACE = SECOND;

function NotSynced({ tap, watch, due }) {
  const { t } = useTranslation();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), GRACE);
    return () => clearTimeout(timer);
  }, []);
  if (!late) return null;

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
      {unsent.length > 0 && <NotSynced tap={unsent[unsent.length - 1]} watch={watch} due={due} />}
      {unsent.length === 0 && unreachable && (
        <Banner icon="cloud-off-outline" message={t("home.offline")} testID="home-offline" />
      )}
    </>
  );
}
