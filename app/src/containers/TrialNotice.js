import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { openTrialInbox, useService } from "~/stores/service";

export default function TrialNotice() {
  const { t } = useTranslation();
  if (!useService((service) => service.trialMode)) return null;
  return (
    <Banner
      icon="flask-outline"
      message={t("common.trial.message")}
      action={{ label: t("common.trial.open"), onPress: openTrialInbox }}
      testID="trial-notice"
    />
  );
}
