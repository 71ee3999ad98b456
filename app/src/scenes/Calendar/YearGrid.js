import { addMonths, datesOf, monthOf, weeksOf } from "@living-alone/rules/calendar/grid";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { GRID_TEXT_SCALE } from "~/scenes/Calendar/DayCell";
import { formatPeriod, weekStart } from "~/scenes/Calendar/words";
import { RADIUS, SPACE, themedStyles } from "~/theme";

const PITCH = 11;

function MonthTile({ month, checked, today, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = datesOf(month).filter((date) => checked.has(date)).length;
  const dots = weeksOf(month, weekStart()).flatMap((dates, week) =>
    dates.map(
      (date, weekday) =>
        date && (
          <View
            key={date}
            style={[
              checked.has(date) ? styles.checked : styles.dot,
              { top: week * PITCH, left: weekday * PITCH },
            ]}
          />
        ),
    ),
  );
  return (
    <Tappable
      label={t("calendar.year.tile", { month: formatPeriod(month, "month"), count })}
      onPress={() => onChoose(month)}
      style={[styles.tile, month === monthOf(today) && styles.current]}
      testID={`calendar-month-${month}`}
    >
      <Text variant="label" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
        {formatPeriod(month, "shortMonth")}
      </Text>
      <View style={styles.dots}>{dots}</View>
    </Tappable>
  );
}

export default function YearGrid({ year, dates, today, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const checked = new Set(dates.filter((date) => date.startsWith(`${year}-`)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <View testID="calendar-year">
      <View style={styles.tiles}>
        {months.map((month) => (
          <MonthTile key={month} {...{ month, checked, today, onChoose }} />
        ))}
      </View>
      <Text variant="label" center style={styles.total} testID="calendar-year-total">
        {t("calendar.year.total", { count: checked.size })}
      </Text>
    </View>
  );
}

const dot = (size, backgroundColor) => ({
  position: "absolute",
  width: size,
  height: size,
  margin: (PITCH - size) / 2,
  borderRadius: RADIUS.round,
  backgroundColor,
});

const useStyles = themedStyles(({ colors, tones }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    width: "33.33%",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.md,
  },
  current: { borderColor: colors.primary },
  dots: { width: 7 * PITCH, height: 6 * PITCH },
  dot: dot(3, colors.outline),
  checked: dot(9, tones.safe.strong),
  total: { padding: SPACE.md },
}));
