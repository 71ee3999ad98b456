import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

// Three counters share the width, so their text can grow only this far.
const MAX_SCALE = 1.4;

function Counter({ icon, value, shown = value, label, testID }) {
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

/** A card of counters, each `{ icon, value, shown?, label, testID }`. One swells as it rises. */
export default function Figures({ figures }) {
  return (
    <Card style={styles.card}>
      {figures.map((figure) => (
        <Counter key={figure.testID} {...figure} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  counter: { flex: 1, alignItems: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
