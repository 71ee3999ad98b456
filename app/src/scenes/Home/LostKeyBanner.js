import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useAction from "~/hooks/useAction";
import { dismissLostKey, useNotices } from "~/stores/notices";

export default function LostKeyBanner() {
  const { t } = useTranslation();
  const dismiss = useAction(dismissLostKey);
  if (!useNotices((notices) => notices.keyWasLost)) return null;
  return (
    <Banner
      tone="caution"
      icon="key-remove"
      title={t("home.lostKey.title")}
      message={t("home.lostKey.message")}
      action={{ label: t("common.dismiss"), onPress: dismiss.run }}
      testID="home-lost-key"
    />
  );
}
