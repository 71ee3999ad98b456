import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import { t } from "~/i18n";
import { checkIn } from "~/stores/checkIn";
import { showToast } from "~/stores/feedback";
import { RADIUS, SPACE, themedStyles } from "~/theme";

const TONES = { sent: "safe", queued: "caution" };

/** Checks in with a buzz and a toast at once, and then says whether the server has it. */
export async function checkInWithFeedback(source) {
  // Some devices can't vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  showToast(t("home.outcome.sending"), { tone: "info" });
  const outcome = await checkIn(source);
  showToast(t(`home.outcome.${outcome}`), { tone: TONES[outcome] ?? "danger" });
  return outcome;
}

export default function CheckInButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const roomy = height >= 720;
  return (
    <Animated.View style={pressed}>
      <Tappable
        hint={t("home.buttonHint")}
        onPress={() => checkInWithFeedback("button")}
        onPressIn={() => scale.set(withTiming(0.96, { duration: 80 }))}
        onPressOut={() => scale.set(withSpring(1))}
        style={[styles.button, roomy ? { minHeight: height * 0.22 } : styles.compact]}
        testID="home-check-in"
      >
        <Icon name="shield-check" size={roomy ? 64 : 44} tone="onPrimary" />
        <Text variant="display" tone="onPrimary" center maxFontSizeMultiplier={1.4}>
          {t("home.button")}
        </Text>
      </Tappable>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primary,
  },
  compact: { minHeight: 104, flexDirection: "row" },
}));
