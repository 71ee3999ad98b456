import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import MonthGrid from "~/scenes/Calendar/MonthGrid";

/** The month's grid. Its neighbours are drawn in spare moments and hidden, so that a turn only shows one. */
export default function MonthPages({ month, record, onOpen }) {
  const { i18n } = useTranslation();
  const earlier = useDeferredValue(useIsFocused() ? record : null, null);
  return [...new Set([month, ...(earlier?.months ?? [])])].sort().map((each) => (
    <View
      key={`${each} ${i18n.language}`}
      style={each !== month && styles.hidden}
      testID={each === month ? "calendar-grid" : undefined}
    >
      <MonthGrid
        month={each}
        days={(each === month ? record : earlier).describe(each).days}
        onOpen={onOpen}
      />
    </View>
  ));
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
