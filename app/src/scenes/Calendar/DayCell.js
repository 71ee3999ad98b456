import { memo } from "react";
import { Text, View } from "react-native";

import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import { SIGNS, shapesOf } from "~/scenes/Calendar/marks";
import { daySentence } from "~/scenes/Calendar/words";
import { RADIUS, themedStyles, TYPE } from "~/theme";

const HEIGHT = 50;
const DISC = 36;
const RING = 46;

// Seven days share the screen's width, and two digits outgrow their disc beyond this.
export const GRID_TEXT_SCALE = 1.4;

function lowerSignOf({ state, hasUnsynced, paused }) {
  if (hasUnsynced) return "unsynced";
  if (state === "skipped") return state;
  return paused ? "paused" : null;
}

/** It is handed its styles, so that a month watches the theme once and not three times a day. */
function DayCell({ styles, onOpen, ...day }) {
  const { date, state, isToday, alert, joinsBefore, joinsAfter } = day;
  const lowerSign = lowerSignOf(day);
  return (
    <Tappable
      label={daySentence(day)}
      onPress={() => onOpen(date)}
      style={styles.cell}
      testID={`calendar-day-${date}`}
    >
      {(joinsBefore || joinsAfter) && (
        <View style={[styles.band, joinsBefore && styles.toLeft, joinsAfter && styles.toRight]} />
      )}
      {isToday && <View style={[styles.ring, styles.today]} />}
      <View style={[styles.disc, styles[state]]}>
        <Text
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          style={styles[`${state}Ink`] ?? (isToday ? styles.todayInk : styles.ink)}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {alert && (
        <View style={[styles.sign, styles.upper]}>
          <Icon {...SIGNS[alert]} size={17} />
        </View>
      )}
      {lowerSign && (
        <View style={[styles.sign, styles.lower]}>
          <Icon {...SIGNS[lowerSign]} size={17} />
        </View>
      )}
    </Tappable>
  );
}

export default memo(DayCell);

const centred = { alignItems: "center", justifyContent: "center" };

export const useDayStyles = themedStyles(({ colors, tones }) => ({
  ...shapesOf({ colors, tones }),
  ink: { ...TYPE.body, color: colors.muted },
  todayInk: { ...TYPE.label, color: colors.primary },
  checkedInInk: { ...TYPE.label, color: colors.surface },
  unsyncedInk: { ...TYPE.label, color: tones.safe.strong },
  pausedInk: { ...TYPE.label, color: tones.info.strong },
  skippedInk: { ...TYPE.body, color: colors.text },
  cell: { ...centred, flex: 1, height: HEIGHT },
  band: {
    position: "absolute",
    left: "50%",
    right: "50%",
    height: DISC,
    backgroundColor: tones.safe.strong,
    opacity: 0.2,
  },
  toLeft: { left: 0 },
  toRight: { right: 0 },
  ring: { position: "absolute", width: RING, height: RING, backgroundColor: colors.surface },
  disc: { ...centred, width: DISC, height: DISC },
  sign: {
    ...centred,
    position: "absolute",
    left: "50%",
    marginLeft: 5,
    width: 19,
    height: 19,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  upper: { top: -1 },
  lower: { bottom: -1 },
}));
