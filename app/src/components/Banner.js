import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import useSpoken from "~/components/useSpoken";
import { RADIUS, SPACE, TARGET, useTheme } from "~/theme";

export const TONE_ICONS = {
  info: "information-outline",
  safe: "check-circle",
  caution: "alert-outline",
  danger: "alert-octagon-outline",
};

/** `action` is `{ label, onPress, testID? }`. */
export default function Banner({ tone = "info", icon, title, message, action, ...props }) {
  const { tones } = useTheme();
  useSpoken(props.role === "alert" && [title, message].filter(Boolean).join(" "));
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]} {...props}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {action && (
          <Tappable onPress={() => action.onPress()} testID={action.testID} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.md },
  words: { flex: 1, gap: 2 },
  action: { minHeight: TARGET, justifyContent: "center", marginTop: -6, marginBottom: -10 },
  actionLabel: { textDecorationLine: "underline" },
});
