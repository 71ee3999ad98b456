import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Field, { useFieldStyles } from "~/components/Field";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import { formatClockTime, formatDate } from "~/i18n/format";

const PATTERNS = { date: "YYYY-MM-DD", time: "HH:mm" };

/**
 * `mode` "date" holds "YYYY-MM-DD", and "time" holds "HH:mm"; so do `min` and `max`. The picker is
 * kept in UTC, so that what it shows is what it gives in any zone.
 */
export default function DateTimeField({ mode, value, min, max, onChange, ...field }) {
  const { t, i18n } = useTranslation();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const [firstShown] = useState(() => new Date());

  const toDate = (text) => (text ? moment.utc(text, PATTERNS[mode]).toDate() : undefined);
  const format = mode === "date" ? (date) => formatDate(toDate(date), "UTC") : formatClockTime;
  const shown = value ? format(value) : t("common.choose");

  // Android's dialog jumps back to `value` whenever a handler changes, so these must not.
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  const close = useCallback(() => setOpen(false), []);
  const choose = useCallback(
    (_event, date) => {
      // iOS has wheels that stay in the page.
      if (Platform.OS === "android") close();
      latestOnChange.current(moment.utc(date).format(PATTERNS[mode]));
    },
    [close, mode],
  );

  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}, ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.box, { justifyContent: "center" }, field.error && styles.wrong]}
        testID={field.testID}
      >
        <Text>{shown}</Text>
      </Tappable>
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          locale={i18n.language}
          timeZoneName="UTC"
          value={toDate(value) ?? toDate(max) ?? firstShown}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          onValueChange={choose}
          onDismiss={close}
          testID={`${field.testID}-picker`}
        />
      )}
    </Field>
  );
}
