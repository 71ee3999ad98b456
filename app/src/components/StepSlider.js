import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import IconButton from "~/components/IconButton";
import { RADIUS, SPACE, TARGET, useTheme } from "~/theme";

/** A slider over whole numbers, with minus and plus for unsteady hands. `labels` names the three. */
export default function StepSlider({ value, min, max, onChange, labels, valueText, testID }) {
  const { colors, tones } = useTheme();
  const moveTo = (next) => onChange(Math.min(max, Math.max(min, Math.round(next))));

  // The library's slider has no keyboard support in a browser.
  const keys = {
    ArrowLeft: value - 1,
    ArrowDown: value - 1,
    ArrowRight: value + 1,
    ArrowUp: value + 1,
    Home: min,
    End: max,
  };
  function onKeyDown(event) {
    if (!(event.key in keys)) return;
    event.preventDefault();
    moveTo(keys[event.key]);
  }

  const button = { backgroundColor: tones.info.tint, borderRadius: RADIUS.md };
  return (
    <View style={styles.line}>
      <IconButton
        icon="minus"
        label={labels.less}
        onPress={() => moveTo(value - 1)}
        style={button}
        testID={`${testID}-less`}
      />
      <Slider
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        onValueChange={moveTo}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        thumbSize={28}
        aria-label={labels.slider}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        tabIndex={0}
        onKeyDown={onKeyDown}
        style={styles.slider}
        testID={`${testID}-slider`}
      />
      <IconButton
        icon="plus"
        label={labels.more}
        onPress={() => moveTo(value + 1)}
        style={button}
        testID={`${testID}-more`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  slider: { flex: 1, height: TARGET },
});
