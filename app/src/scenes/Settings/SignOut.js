import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import SwitchRow from "~/components/SwitchRow";
import useAction from "~/hooks/useAction";
import useWatch from "~/hooks/useWatch";
import { t } from "~/i18n";
import { formatList, formatWhen } from "~/i18n/format";
import { signOut } from "~/stores/account";
import { confirm } from "~/stores/feedback";
import { titlesOnlyOnThisDevice } from "~/stores/memos";
import { useTaps } from "~/stores/taps";

async function confirmErasing() {
  const titles = (await titlesOnlyOnThisDevice()).map((title) => t("common.quoted", { title }));
  const losses = [
    t("settings.signOut.erase.message"),
    titles.length > 0 && t("settings.signOut.erase.memos", { titles: formatList(titles) }),
    useTaps.getState().unsent.length > 0 && t("settings.signOut.erase.taps"),
  ];
  return confirm({
    title: t("settings.signOut.erase.question"),
    message: losses.filter(Boolean).join("\n\n"),
    confirmLabel: t("settings.signOut.erase.confirm"),
    destructive: true,
  });
}

export default function SignOut({ navigation }) {
  const { t } = useTranslation();
  const { watch, due } = useWatch();
  const hasUnsent = useTaps((taps) => taps.unsent.length > 0);
  const [erase, setErase] = useState(false);
  const leaving = useAction(async () => {
    if (!erase || (await confirmErasing())) await signOut({ erase });
  });

  const footer = (
    <SubmitButton
      form={leaving}
      icon="logout"
      label={t("settings.signOut.title")}
      testID="sign-out-confirm"
    />
  );
  return (
    <Screen testID="sign-out-screen" footer={footer}>
      {watch.state === "paused" ? (
        <Banner message={t("settings.signOut.paused", { when: formatWhen(watch.pausedUntil) })} />
      ) : (
        due && (
          <Banner
            tone="caution"
            title={t("settings.signOut.goesOn")}
            message={t("settings.signOut.consequence")}
            action={{
              label: t("settings.pause.title"),
              onPress: () => navigation.navigate("Pause"),
              testID: "sign-out-pause",
            }}
          />
        )
      )}
      {hasUnsent && (
        <Banner tone="caution" icon="cloud-off-outline" message={t("settings.signOut.unsent")} />
      )}
      <Card rows>
        <SwitchRow
          title={t("settings.signOut.erase.title")}
          detail={t("settings.signOut.erase.help")}
          value={erase}
          onChange={setErase}
          testID="sign-out-erase"
        />
      </Card>
    </Screen>
  );
}
