import { useDeferredValue, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import Icon from "~/components/Icon";
import Screen from "~/components/Screen";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import Achievements from "~/scenes/Calendar/Achievements";
import { exportHistory } from "~/scenes/Calendar/exportHistory";
import MonthCard from "~/scenes/Calendar/MonthCard";
import Totals from "~/scenes/Calendar/Totals";
import { showMonth, useCalendar } from "~/stores/calendar";
import { SPACE, TARGET } from "~/theme";

function TodayButton() {
  const { t } = useTranslation();
  return (
    <Tappable onPress={() => showMonth(null)} style={styles.today} testID="calendar-today">
      <Icon name="calendar-today" size={22} tone="onHeader" />
      <Text variant="label" tone="onHeader" maxFontSizeMultiplier={1.4}>
        {t("calendar.today")}
      </Text>
    </Tappable>
  );
}

function SyncNotice() {
  const { t } = useTranslation();
  const isOffline = useCalendar(({ syncFailed }) => syncFailed);
  const isFirst = useCalendar(({ read }) => read?.history.syncedOn === null);
  if (!isOffline && !isFirst) return null;
  return (
    <Banner
      icon={isOffline ? "cloud-off-outline" : "cloud-download-outline"}
      message={t(isOffline ? "calendar.sync.offline" : "calendar.sync.first")}
      testID="calendar-sync"
    />
  );
}

function Export() {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(exportHistory);
  return (
    <>
      <ErrorBanner message={error} />
      <Button
        kind="secondary"
        icon="tray-arrow-down"
        label={t("calendar.export.button")}
        busy={busy}
        onPress={run}
        testID="calendar-export"
      />
    </>
  );
}

export default function Calendar({ navigation }) {
  useEffect(() => navigation.setOptions({ headerRight: () => <TodayButton /> }), [navigation]);
  // The month is drawn first, and what lies below it a moment later.
  const showsRest = useDeferredValue(true, false);
  return (
    <Screen testID="calendar-screen">
      <Totals />
      <MonthCard />
      <SyncNotice />
      {showsRest && <Achievements />}
      {showsRest && <Export />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  today: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});
