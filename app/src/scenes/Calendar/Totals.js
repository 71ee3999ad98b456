import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useEnergy from "~/hooks/useEnergy";
import { SPACE } from "~/theme";

export default function Totals() {
  const { t } = useTranslation();
  const { streakDays, bestStreak, total } = useEnergy();
  const figures = [
    { id: "streak", icon: "fire", value: streakDays },
    { id: "best", icon: "trophy", value: bestStreak },
    { id: "energy", icon: "star-four-points", value: total },
  ];
  return (
    <Card style={styles.card}>
      {figures.map(({ id, icon, value }) => (
        <View accessible key={id} style={styles.total}>
          <View style={styles.figure}>
            <Icon name={icon} size={20} tone="primary" />
            <Text variant="title" testID={`calendar-${id}`}>
              {value}
            </Text>
          </View>
          <Text variant="caption" tone="muted" center>
            {t(`calendar.totals.${id}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  total: { flexGrow: 1, alignItems: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
