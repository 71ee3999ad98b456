import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useEnergy from "~/hooks/useEnergy";
import { SPACE, themedStyles } from "~/theme";

// Three counters share the width, so their text can grow only this far.
const MAX_SCALE = 1.4;

function Counter({ icon, value, shown = value, label, testID }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const last = useRef(value);
  useEffect(() => {
    if (value > last.current) scale.set(withSequence(withTiming(1.4), withSpring(1)));
    last.current = value;
  }, [value, scale]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View accessible style={styles.counter}>
      <Animated.View style={[styles.figure, swell]}>
        <Icon name={icon} size={20} tone="primary" />
        <Text variant="heading" maxFontSizeMultiplier={MAX_SCALE} testID={testID}>
          {shown}
        </Text>
      </Animated.View>
      <Text variant="caption" tone="muted" center maxFontSizeMultiplier={MAX_SCALE}>
        {label}
      </Text>
    </View>
  );
}

export default function Energy() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, total, streakDays } = useEnergy();
  return (
    <View style={styles.energy}>
      <Counter
        icon="lightning-bolt"
        value={today}
        shown={today > 0 ? `+${today}` : today}
        label={t("home.energy.today")}
        testID="home-energy-today"
      />
      <Counter
        icon="star-four-points"
        value={total}
        label={t("home.energy.total")}
        testID="home-energy-total"
      />
      <Counter
        icon="fire"
        value={streakDays}
        label={t("home.energy.streak")}
        testID="home-streak"
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  energy: {
    flexDirection: "row",
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  counter: { flex: 1, alignItems: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
}));
