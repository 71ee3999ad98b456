import { View } from "react-native";

import Icon from "~/components/Icon";
import Row from "~/components/Row";
import { RADIUS, themedStyles } from "~/theme";

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export default function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon name="check" size={16} tone="primary" />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
