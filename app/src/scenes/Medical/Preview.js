import { dispatcherScript, medicalBrief } from "@living-alone/rules/medical/brief";
import { isEmptyProfile } from "@living-alone/rules/medical/profile";
import { HOUR } from "@living-alone/rules/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Heading from "~/components/Heading";
import Screen from "~/components/Screen";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import { currentLanguage, LANGUAGE_CHOICES } from "~/i18n";
import Review from "~/scenes/Medical/Review";
import ServerCopy from "~/scenes/Medical/ServerCopy";
import { useMedical } from "~/stores/medical";
import { useUser } from "~/stores/user";
import { SPACE } from "~/theme";

function Part({ part: { key, label, status, lines, phone, pageOnly } }) {
  const { t } = useTranslation();
  const tone = { filled: key === "allergies" ? "danger" : "text", notFilledIn: "muted" }[status];
  return (
    <View style={styles.part}>
      <Heading level={3} variant="label" testID="medical-brief-label">
        {label}
      </Heading>
      {[...lines, phone].filter(Boolean).map((line, index) => (
        <View key={index} style={styles.line}>
          {lines.length > 1 && (
            <Text tone={tone} aria-hidden>
              •
            </Text>
          )}
          <Text tone={tone} style={styles.words} testID="medical-brief-line">
            {line}
          </Text>
        </View>
      ))}
      {pageOnly && <Badge icon="lock-outline" label={t("medical.preview.pageOnly")} />}
    </View>
  );
}

/** The brief and the script of the Alert page, from the same functions. */
export default function Preview({ navigation }) {
  const { t } = useTranslation();
  const profile = useMedical((medical) => medical.profile);
  const { displayName: name, timeZone } = useUser((user) => user.me);
  const [locale, setLocale] = useState(currentLanguage);
  const reader = { name, timeZone, locale, now: useNow(HOUR) };
  const other = LANGUAGE_CHOICES.find(({ value }) => value !== locale);

  if (isEmptyProfile(profile)) {
    return (
      <Screen testID="medical-preview">
        <ServerCopy />
        <EmptyState
          icon="medical-bag"
          title={t("medical.preview.empty.title")}
          message={t("medical.preview.empty.message")}
        >
          <Button label={t("medical.preview.empty.action")} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen testID="medical-preview">
      <ServerCopy />
      <Text tone="muted">{t("medical.preview.explanation")}</Text>
      <Section title={t("medical.title")} icon="medical-bag">
        <Card rows>
          {medicalBrief(profile, reader).map((part) => (
            <Part key={part.key} part={part} />
          ))}
        </Card>
        <Review />
      </Section>
      <Section title={t("medical.preview.script")} icon="phone-outline">
        <Card>
          {dispatcherScript(profile, reader).map((sentence) => (
            <Text key={sentence} testID="medical-script-line">
              {sentence}
            </Text>
          ))}
        </Card>
      </Section>
      <Button
        kind="secondary"
        icon="translate"
        label={t("medical.preview.language", { language: other.label })}
        onPress={() => setLocale(other.value)}
        testID="medical-preview-language"
      />
      <Text variant="caption" tone="muted">
        {t("medical.preview.untranslated")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  line: { flexDirection: "row", gap: SPACE.sm },
  words: { flex: 1 },
});
