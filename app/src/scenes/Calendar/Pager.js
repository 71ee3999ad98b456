import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { SPACE, TARGET } from "~/theme";

const SWIPE_DISTANCE = 48;

/** A title between two arrows, over a page that can be swiped. `unit` is "month" or "year". */
export default function Pager({ unit, title, onTitle, onTurn, children }) {
  const { t } = useTranslation();
  // It gives way to scrolling, and to the tap of a hand that trembles.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= SWIPE_DISTANCE) onTurn(-Math.sign(translationX));
    });
  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t(`calendar.${unit}.previous`)}
          onPress={() => onTurn(-1)}
          testID="calendar-previous"
        />
        <Tappable
          label={t(`calendar.${unit}.switch`, { title })}
          aria-expanded={unit === "year"}
          onPress={onTitle}
          style={styles.title}
          testID="calendar-title"
        >
          <Text variant="heading" center style={styles.words}>
            {title}
          </Text>
          <Icon name={unit === "year" ? "menu-up" : "menu-down"} tone="primary" />
        </Tappable>
        <IconButton
          icon="chevron-right"
          label={t(`calendar.${unit}.next`)}
          onPress={() => onTurn(1)}
          testID="calendar-next"
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.xs },
  title: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flexShrink: 1 },
});
