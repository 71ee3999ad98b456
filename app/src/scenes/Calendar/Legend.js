import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SIGNS, shapesOf } from "~/scenes/Calendar/marks";
import { SPACE, themedStyles } from "~/theme";

const MARKS = ["checkedIn", "today", "missed", "paused", "warning", "emergency", "unsynced"];

// Screen readers skip it, as each day tells them its state in words.
function Legend({ withSkipped }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend} testID="calendar-legend">
      {[...MARKS, ...(withSkipped ? ["skipped"] : [])].map((mark) => (
        <View key={mark} style={styles.item}>
          {SIGNS[mark] ? (
            <Icon {...SIGNS[mark]} size={18} />
          ) : (
            <View style={[styles.shape, styles[mark]]} />
          )}
          <Text variant="caption" tone="muted" style={styles.name}>
            {t(`calendar.legend.${mark}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default memo(Legend);

const useStyles = themedStyles(({ colors, tones }) => ({
  ...shapesOf({ colors, tones }),
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  shape: { width: 18, height: 18 },
  name: { flexShrink: 1 },
}));
