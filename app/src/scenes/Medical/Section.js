import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Drafts from "~/scenes/Medical/Drafts";
import PartRow from "~/scenes/Medical/PartRow";
import Recipients from "~/scenes/Medical/Recipients";
import Review, { ReviewPrompt } from "~/scenes/Medical/Review";
import ServerCopy from "~/scenes/Medical/ServerCopy";

const MAIN_PARTS = ["about", "allergies", "conditions", "medications", "bloodType", "history"];

export default function MedicalSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("medical.title")} icon="medical-bag" testID="medical-section">
      <ServerCopy />
      <Drafts />
      <ReviewPrompt />
      <Card rows>
        {MAIN_PARTS.map((part) => (
          <PartRow key={part} part={part} />
        ))}
        <Row
          icon="dots-horizontal-circle-outline"
          title={t("medical.more.title")}
          detail={t("medical.more.detail")}
          onPress={() => navigation.navigate("MedicalMore")}
          testID="medical-open-more"
        />
      </Card>
      <Review />
      <Recipients />
    </Section>
  );
}
