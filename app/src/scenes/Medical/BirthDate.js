import { birthDateReadings } from "@living-alone/rules/medical/birthDate";
import { writtenDate } from "@living-alone/rules/medical/brief";
import { ageOn } from "@living-alone/rules/medical/profile";
import { MEDICAL_WORDS } from "@living-alone/rules/medical/words";
import { localDate } from "@living-alone/rules/time";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "~/components/TextField";
import { currentLanguage } from "~/i18n";
import { now } from "~/lib/clock";
import Suggestions from "~/scenes/Medical/Suggestions";
import { currentTimeZone } from "~/stores/user";

const today = () => localDate(now(), currentTimeZone());

export const readingsOf = (typed) => birthDateReadings(typed, today());

export const spellDate = (date) => writtenDate(date, MEDICAL_WORDS[currentLanguage()]);

/** Typed, as a picker would mean scrolling back through decades. It says how it read the text. */
export default function BirthDate({ control, name, help, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const readings = readingsOf(value);
  const [date] = readings;
  const understood =
    readings.length > 1
      ? t("medical.birthDate.which")
      : date && t("medical.birthDate.read", { date: spellDate(date), age: ageOn(date, today()) });
  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        help={understood ?? help}
        error={fieldState.error?.message}
        autoCorrect={false}
        {...props}
      />
      {readings.length > 1 && (
        <Suggestions
          icon="calendar-check-outline"
          options={readings.map((id) => ({
            id,
            label: spellDate(id),
            onPress: () => onChange(spellDate(id)),
          }))}
          testID="medical-born"
        />
      )}
    </>
  );
}
