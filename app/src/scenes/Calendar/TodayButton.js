import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { showMonth } from "~/stores/calendar";
import { SPACE, TARGET } from "~/theme";

export default function TodayButton() {
  const { t } = useTranslation();
  return (
    <Tappable onPress={() => showMonth(null)} style={styles.today} testID="calendar-today">
      <Icon name="calendar-today" size={22} tone="onHeader" />
      <Text variant="label" tone="onHeader" maxFontSizeMultiplier={1.4}>
        {t("calendar.today")}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  today: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});
