import { reminderTimes } from "@living-alone/rules/timers";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { checkInWithFeedback } from "~/containers/CheckInButton";
import useWatch from "~/hooks/useWatch";
import { formatWhen } from "~/i18n/format";
import { announce } from "~/lib/announce";
import { useReminders } from "~/stores/reminders";
import { useTaps } from "~/stores/taps";
import { COLUMN, SPACE, themedStyles } from "~/theme";

// It can't scroll, and has to leave room for the screen above it.
const MAX_TEXT_SCALE = 1.4;

/** It follows from the timers, so it needs neither a connection nor the permission. Null if none. */
function useDueReminder() {
  const { t } = useTranslation();
  const { now, watch, due } = useWatch();
  const arrivedAt = useReminders((reminders) => reminders.arrivedAt);
  const lastTapAt = useTaps(({ unsent }) => unsent.at(-1)?.at ?? 0);
  if (!due || !["safe", "reminded"].includes(watch.state)) return null;

  const moment = reminderTimes(due).findLast((at) => at <= Math.max(now, arrivedAt));
  if (!moment || moment <= lastTapAt) return null;
  const message = t("reminders.instant", { when: formatWhen(due.warning) });
  return { moment, title: t("reminders.title"), message };
}

function useIsOnHome() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (changed) => navigation.addListener("state", changed),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => (navigation.getCurrentRoute()?.name ?? "Home") === "Home",
  );
}

/** Home's form of the reminder: the words alone, as its own button is the answer. */
export function ReminderBanner() {
  const reminder = useDueReminder();
  if (!useIsFocused() || !reminder) return null;
  const { title, message } = reminder;
  return (
    <Banner
      tone="caution"
      icon="bell-ring-outline"
      title={title}
      message={message}
      testID="instant-reminder"
    />
  );
}

function Bar({ title, message, onLater }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]} testID="instant-reminder">
      <View style={styles.content}>
        <View style={styles.row}>
          <Icon name="bell-ring-outline" tone="caution" />
          <View style={styles.fill}>
            <Text variant="label" tone="caution" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {title}
            </Text>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE}>{message}</Text>
          </View>
        </View>
        <View style={styles.row}>
          <Button
            kind="quiet"
            label={t("reminders.later")}
            onPress={onLater}
            testID="instant-later"
          />
          <Button
            icon="shield-check"
            label={t("home.button")}
            onPress={() => checkInWithFeedback("notification")}
            style={styles.fill}
            testID="instant-check-in"
          />
        </View>
      </View>
    </View>
  );
}

/** The open app's reminder. It takes room of its own below the screen, so it hides nothing. */
export default function InstantReminder() {
  const { moment, title, message } = useDueReminder() ?? {};
  const onHome = useIsOnHome();
  const [putOff, setPutOff] = useState(null);
  useEffect(() => {
    if (moment) announce(`${title} ${message}`);
  }, [moment, title, message]);

  if (!moment || moment === putOff || onHome) return null;
  return <Bar title={title} message={message} onLater={() => setPutOff(moment)} />;
}

const useStyles = themedStyles(({ tones }) => ({
  bar: {
    backgroundColor: tones.caution.tint,
    borderTopWidth: 2,
    borderColor: tones.caution.strong,
  },
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  fill: { flex: 1 },
}));
