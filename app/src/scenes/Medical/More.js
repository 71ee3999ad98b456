import { isEmptyProfile } from "@living-alone/rules/medical/profile";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import Drafts from "~/scenes/Medical/Drafts";
import PartRow from "~/scenes/Medical/PartRow";
import ServerCopy from "~/scenes/Medical/ServerCopy";
import { confirm, showToast } from "~/stores/feedback";
import { clearMedical, useMedical } from "~/stores/medical";

const FURTHER_PARTS = ["implants", "doctor", "careWishes", "dependants"];

export default function More({ navigation }) {
  const { t } = useTranslation();
  const isEmpty = useMedical(({ profile }) => isEmptyProfile(profile));
  const clear = useAction(async () => {
    const agreed = await confirm({
      title: t("medical.clear.question"),
      message: t("medical.clear.message"),
      confirmLabel: t("medical.clear.confirm"),
      destructive: true,
    });
    if (!agreed) return;
    await clearMedical();
    showToast(t("medical.clear.done"));
    navigation.goBack();
  });
  return (
    <Screen testID="medical-more">
      <ServerCopy />
      <Drafts />
      <Text tone="muted">{t("medical.more.explanation")}</Text>
      <Card rows>
        {FURTHER_PARTS.map((part) => (
          <PartRow key={part} part={part} />
        ))}
      </Card>
      <ErrorBanner message={clear.error} />
      {!isEmpty && (
        <Button
          kind="quietDanger"
          icon="delete-outline"
          label={t("medical.clear.action")}
          onPress={clear.run}
          testID="medical-clear"
        />
      )}
    </Screen>
  );
}
