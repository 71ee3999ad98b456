import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Row from "~/components/Row";
import Section from "~/components/Section";

export default function HandsFreeSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("handsFree.title")}>
      <Card rows>
        <Row
          icon="microphone-outline"
          title={t("handsFree.voice.title")}
          detail={t("handsFree.voice.summary")}
          onPress={() => navigation.navigate("VoiceGuide")}
          testID="settings-voice"
        />
        <Row
          icon="nfc"
          title={t("handsFree.nfc.title")}
          detail={t("handsFree.nfc.summary")}
          onPress={() => navigation.navigate("NfcGuide")}
          testID="settings-nfc"
        />
      </Card>
    </Section>
  );
}
