import { isEmptyProfile } from "@living-alone/rules/medical/profile";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import DeleteButton from "~/containers/DeleteButton";
import Drafts from "~/scenes/Medical/Drafts";
import PartRow from "~/scenes/Medical/PartRow";
import ServerCopy from "~/scenes/Medical/ServerCopy";
import { showToast } from "~/stores/feedback";
import { clearMedical, useMedical } from "~/stores/medical";

const FURTHER_PARTS = ["implants", "doctor", "careWishes", "dependants"];

export default function More({ navigation }) {
  const { t } = useTranslation();
  const isEmpty = useMedical(({ profile }) => isEmptyProfile(profile));
  async function clear() {
    await clearMedical();
    showToast(t("medical.clear.done"));
    navigation.goBack();
  }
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
      {!isEmpty && (
        <DeleteButton
          label={t("medical.clear.action")}
          question={{
            title: t("medical.clear.question"),
            message: t("medical.clear.message"),
            confirmLabel: t("medical.clear.confirm"),
          }}
          onDelete={clear}
          testID="medical-clear"
        />
      )}
    </Screen>
  );
}
