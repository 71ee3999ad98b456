import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import { chooseLanguage, LANGUAGE_CHOICES } from "~/i18n";
import { SPACE, TARGET } from "~/theme";

export default function LanguageButton() {
  const { i18n } = useTranslation();
  const other = LANGUAGE_CHOICES.find(({ value }) => value !== i18n.language);
  return (
    <Tappable
      onPress={() => chooseLanguage(other.value)}
      style={styles.button}
      testID="welcome-language"
    >
      <Icon name="web" size={20} tone="onHeader" />
      <Text tone="onHeader" lang={other.value} maxFontSizeMultiplier={1.4}>
        {other.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
});
