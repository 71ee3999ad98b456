import { memo } from "react";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import { SIGNS, useShapes } from "~/scenes/Calendar/marks";
import { daySentence } from "~/scenes/Calendar/words";
import { RADIUS, themedStyles } from "~/theme";

const HEIGHT = 50;
const DISC = 36;
const RING = 46;

// Seven days share the screen's width, and two digits outgrow their disc beyond this.
export const GRID_TEXT_SCALE = 1.4;

const INKS = { checkedIn: "surface", unsynced: "safe", paused: "info", skipped: "text" };

function lowerSignOf({ state, hasUnsynced, paused }) {
  if (hasUnsynced) return "unsynced";
  if (state === "skipped") return state;
  return paused ? "paused" : null;
}

function DayCell({ onOpen, ...day }) {
  const styles = useStyles();
  const shapes = useShapes();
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
        <View style={[styles.band, joinsBefore && styles.before, joinsAfter && styles.after]} />
      )}
      {isToday && <View style={[styles.ring, shapes.today]} />}
      <View style={[styles.disc, shapes[state]]}>
        <Text
          variant={isToday || state in INKS ? "label" : "body"}
          tone={INKS[state] ?? (isToday ? "primary" : "muted")}
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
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

const useStyles = themedStyles(({ colors, tones }) => ({
  cell: { ...centred, flex: 1, height: HEIGHT },
  band: {
    position: "absolute",
    left: "50%",
    right: "50%",
    height: DISC,
    backgroundColor: tones.safe.strong,
    opacity: 0.2,
  },
  before: { left: 0 },
  after: { right: 0 },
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
