import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { formatDate, formatTime } from "~/i18n/format";
import { now } from "~/lib/clock";
import { SIGNS } from "~/scenes/Calendar/marks";
import { eventName, formatPeriod, zoneName } from "~/scenes/Calendar/words";
import { currentTimeZone } from "~/stores/user";
import { SPACE } from "~/theme";

const ICONS = {
  button: { name: "gesture-tap-button", tone: "safe" },
  notification: { name: "bell-check", tone: "safe" },
  shortcut: { name: "microphone", tone: "safe" },
  nfc: { name: "nfc", tone: "safe" },
  warning: SIGNS.warning,
  emergency: SIGNS.emergency,
  alertEnded: { name: "shield-check", tone: "safe" },
  pauseStarted: SIGNS.paused,
  pauseEnded: { name: "play-circle", tone: "info" },
};

function Entry({ entry }) {
  const { t } = useTranslation();
  const { at, tappedAt = at, timeZone, source, event, unsynced } = entry;
  const notes = [
    timeZone !== currentTimeZone() && zoneName(entry),
    tappedAt !== at &&
      t("calendar.day.late", {
        date: formatDate(tappedAt, timeZone),
        time: formatTime(tappedAt, timeZone),
      }),
    unsynced && t("calendar.day.unsynced"),
  ].filter(Boolean);
  return (
    <View accessible style={styles.entry} testID="calendar-entry">
      <Icon {...ICONS[event ?? source]} size={26} />
      <View style={styles.words}>
        <Text variant="heading">{formatTime(at, timeZone)}</Text>
        <Text>{event ? eventName(entry, now()) : t(`calendar.day.by.${source}`)}</Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

export default function DayDetails({ day, onClose }) {
  const { t } = useTranslation();
  const { date, state, count, paused, alert, timeline } = day;
  const badges = [paused && "paused", alert].filter(Boolean);
  return (
    <Dialog
      title={formatPeriod(date, "fullDay")}
      onClose={onClose}
      actions={
        <Button
          kind="secondary"
          label={t("calendar.day.close")}
          onPress={onClose}
          testID="calendar-details-close"
        />
      }
      testID="calendar-details"
    >
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((mark) => (
            <Badge
              key={mark}
              icon={SIGNS[mark].name}
              tone={SIGNS[mark].tone}
              label={t(`calendar.legend.${mark}`)}
            />
          ))}
        </View>
      )}
      {count === 0 && <Text>{t(`calendar.day.none.${state}`)}</Text>}
      {timeline.map((entry, index) => (
        <Entry key={index} entry={entry} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  entry: { flexDirection: "row", gap: SPACE.md, paddingTop: SPACE.xs },
  words: { flex: 1 },
});
