import { weeksOf } from "@living-alone/rules/calendar/grid";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import DayCell, { GRID_TEXT_SCALE, useDayStyles } from "~/scenes/Calendar/DayCell";
import { weekdayNames, weekStart } from "~/scenes/Calendar/words";
import { SPACE } from "~/theme";

function MonthGrid({ month, days, onOpen }) {
  const dayStyles = useDayStyles();
  function cell(date, weekday) {
    if (!date) return <View key={weekday} style={styles.column} />;
    const { timeline: _timeline, ...day } = days[date];
    return <DayCell key={weekday} {...day} styles={dayStyles} onOpen={onOpen} />;
  }
  return (
    <>
      <View aria-hidden style={[styles.week, styles.names]}>
        {weekdayNames().map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="muted"
            center
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month, weekStart()).map((dates, week) => (
        <View key={week} style={styles.week}>
          {dates.map(cell)}
        </View>
      ))}
    </>
  );
}

export default memo(MonthGrid);

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  names: { paddingBottom: SPACE.xs },
  column: { flex: 1 },
});
