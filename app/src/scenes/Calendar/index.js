import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import useAction from "~/hooks/useAction";
import Achievements from "~/scenes/Calendar/Achievements";
import { exportHistory } from "~/scenes/Calendar/exportHistory";
import MonthCard from "~/scenes/Calendar/MonthCard";
import Totals from "~/scenes/Calendar/Totals";
import { useCalendar } from "~/stores/calendar";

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

export default function Calendar() {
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
