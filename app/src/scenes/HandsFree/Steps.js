import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

/** `textKey` names a locale entry with a `title`, numbered `steps` and perhaps a `note`. */
export default function Steps({ textKey, icon }) {
  const { t } = useTranslation();
  const { title, note, steps } = t(textKey, { returnObjects: true });
  return (
    <Section title={title} icon={icon}>
      <Card>
        {Boolean(note) && <Text tone="muted">{note}</Text>}
        {Object.entries(steps).map(([number, step]) => (
          <View key={number} style={styles.step}>
            <Text variant="label" tone="primary">
              {number}
            </Text>
            <Text style={styles.words}>{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACE.md },
  words: { flex: 1 },
});
