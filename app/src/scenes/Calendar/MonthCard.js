import { addMonths, monthOf } from "@living-alone/rules/calendar/grid";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { formatClockTime } from "~/i18n/format";
import { announce } from "~/lib/announce";
import DayDetails from "~/scenes/Calendar/DayDetails";
import Legend from "~/scenes/Calendar/Legend";
import MonthPages from "~/scenes/Calendar/MonthPages";
import Pager from "~/scenes/Calendar/Pager";
import useMonth from "~/scenes/Calendar/useMonth";
import { formatPeriod } from "~/scenes/Calendar/words";
import YearGrid from "~/scenes/Calendar/YearGrid";
import { showMonth, showYear } from "~/stores/calendar";
import { SPACE } from "~/theme";

// Below this the card takes the page's margins, to keep each day wide enough for a thumb.
const NARROW = 360;

function Summary({ checkedIn, soFar, usualTime, isRead }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.summary} testID="calendar-summary">
      {isRead && (
        <Text variant="label" center>
          {checkedIn > 0
            ? t("calendar.month.summary", { checkedIn, count: soFar })
            : t("calendar.month.empty")}
        </Text>
      )}
      {usualTime && (
        <Text tone="muted" center>
          {t("calendar.month.usually", { time: formatClockTime(usualTime) })}
        </Text>
      )}
    </View>
  );
}

export default function MonthCard() {
  const { width } = useWindowDimensions();
  const { month, year, today, record } = useMonth();
  const [openDate, setOpenDate] = useState(null);
  const view = record.describe(month);
  const { days } = view;

  function goTo(next) {
    showMonth(next === monthOf(today) ? null : next);
    announce(formatPeriod(next, "month"));
  }

  function goToYear(next) {
    showYear(next);
    announce(formatPeriod(`${next}-01`, "year"));
  }

  return (
    <Card style={[styles.card, width < NARROW && styles.wide]}>
      {year === null ? (
        <Pager
          unit="month"
          title={formatPeriod(month, "month")}
          onTitle={() => goToYear(Number(month.slice(0, 4)))}
          onTurn={(step) => goTo(addMonths(month, step))}
        >
          <MonthPages month={month} record={record} onOpen={setOpenDate} />
          <Summary {...view} />
          <Legend withSkipped={Object.values(days).some(({ state }) => state === "skipped")} />
        </Pager>
      ) : (
        <Pager
          unit="year"
          title={formatPeriod(`${year}-01`, "year")}
          onTitle={() => goTo(month)}
          onTurn={(step) => goToYear(year + step)}
        >
          <YearGrid year={year} dates={record.datesOfYear} today={today} onChoose={goTo} />
        </Pager>
      )}
      {days[openDate] && <DayDetails day={days[openDate]} onClose={() => setOpenDate(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACE.xs, gap: 0 },
  wide: { marginHorizontal: -SPACE.md, paddingHorizontal: 0 },
  summary: { minHeight: 73, justifyContent: "center", padding: SPACE.md },
});
