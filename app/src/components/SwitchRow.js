import { View } from "react-native";

import ErrorText from "~/components/ErrorText";
import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { RADIUS, SPACE, themedStyles } from "~/theme";

/**
 * The whole row is the switch, which makes a far larger target than the platform's own. `detail`
 * runs under the switch too, as beside it large text would get a few words a line.
 */
export default function SwitchRow({ title, detail, error, value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...props}
    >
      <View style={styles.top}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon name="check" size={16} tone="primary" />}
          </View>
        </View>
      </View>
      {Boolean(detail) && <Text tone="muted">{detail}</Text>}
      {Boolean(error) && <ErrorText message={error} testID="row-error" />}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  top: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  title: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    margin: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, margin: 2, backgroundColor: colors.onPrimary },
}));
