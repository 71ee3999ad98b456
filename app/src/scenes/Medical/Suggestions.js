import { View } from "react-native";

import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { RADIUS, SPACE, TARGET, themedStyles } from "~/theme";

/** Buttons that type for the user. Each of `options` is `{ id, label, onPress }`. */
export default function Suggestions({ options, icon, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.options}>
      {options.map(({ id, label, onPress }) => (
        <Tappable key={id} onPress={onPress} style={styles.option} testID={`${testID}-${id}`}>
          <Icon name={icon} size={20} tone="primary" />
          <Text variant="label" tone="primary" style={styles.label}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  option: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
