import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { RADIUS, SPACE, useTheme } from "~/theme";

export default function Badge({ tone = "info", icon, label, large, style, testID }) {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.badge, large && styles.large, { backgroundColor: tones[tone].tint }, style]}
    >
      {icon && <Icon name={icon} tone={tone} size={large ? 26 : 18} />}
      <Text
        variant={large ? "heading" : "caption"}
        tone={tone}
        maxFontSizeMultiplier={large ? 1.6 : 2}
        style={styles.label}
        testID={testID}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.lg,
  },
  large: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  label: { flexShrink: 1 },
});
