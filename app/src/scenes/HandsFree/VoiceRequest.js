import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { showToast } from "~/stores/feedback";

/** The request that a shortcut must make, a field a row. */
export default function VoiceRequest({ url, token }) {
  const { t } = useTranslation();
  const fields = {
    url,
    method: "POST",
    headerName: "Authorization",
    headerValue: `Bearer ${token}`,
    body: JSON.stringify({ source: "shortcut" }),
  };

  async function copy(value) {
    if (await setStringAsync(value)) showToast(t("handsFree.copied"));
    else showToast(t("handsFree.copyFailed"), { tone: "danger" });
  }

  function rowOf([field, value]) {
    const what = t(`handsFree.voice.fields.${field}`);
    const button = (
      <IconButton
        icon="content-copy"
        label={t("handsFree.copy", { what })}
        onPress={() => copy(value)}
        testID={`voice-copy-${field}`}
      />
    );
    return (
      <Row key={field} title={what} trailing={button}>
        <Text selectable testID={`voice-${field}`}>
          {value}
        </Text>
      </Row>
    );
  }

  return (
    <Section title={t("handsFree.voice.request")} icon="key-outline">
      <Banner tone="caution" message={t("handsFree.voice.once")} />
      <Card rows>{Object.entries(fields).map(rowOf)}</Card>
    </Section>
  );
}
