import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ChoiceList from "~/components/ChoiceList";
import Field from "~/components/Field";
import FormField from "~/components/FormField";
import BirthDate from "~/scenes/Medical/BirthDate";
import { CHOICES } from "~/scenes/Medical/parts";
import Schedule from "~/scenes/Medical/Schedule";

const styles = StyleSheet.create({ note: { minHeight: 104 }, essay: { minHeight: 260 } });

const NOTE = { multiline: true, style: styles.note };

// Autocorrect turns one medicine into another, and a door code into a word.
const KEYBOARDS = {
  name: { autoCorrect: false },
  dose: { autoCorrect: false, autoCapitalize: "none" },
  fullName: { autoCapitalize: "words", autoComplete: "name" },
  address: { ...NOTE, autoComplete: "street-address" },
  howToGetIn: { ...NOTE, autoCorrect: false },
  history: { multiline: true, style: styles.essay },
  doctorName: { autoCapitalize: "words" },
  doctorPhone: { inputMode: "tel" },
  careWishes: NOTE,
  dependants: NOTE,
};

const SPECIAL = { dateOfBirth: BirthDate, schedule: Schedule };

function Choice({ control, name, label, help, testID }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const choices = CHOICES[name].map((value) => ({
    value,
    label: t(`medical.choices.${name}.${value}`),
  }));
  return (
    <Field label={label} help={help}>
      <ChoiceList
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
        testID={testID}
      />
    </Field>
  );
}

/** One field of a part's form. The return key moves on to `next`, if that is typed in too. */
export default function Input({ form, part, name, next, autoFocus }) {
  const { t } = useTranslation();
  const common = {
    control: form.control,
    name,
    label: t(`medical.parts.${part}.${name}.label`),
    help: t(`medical.parts.${part}.${name}.help`, { defaultValue: "" }),
    testID: `medical-input-${name}`,
  };
  if (CHOICES[name]) return <Choice {...common} />;

  const TypedField = SPECIAL[name] ?? FormField;
  const movesOn = next && !CHOICES[next] && !KEYBOARDS[name]?.multiline;
  return (
    <TypedField
      {...common}
      autoComplete="off"
      autoFocus={autoFocus}
      {...KEYBOARDS[name]}
      {...(movesOn && {
        enterKeyHint: "next",
        submitBehavior: "submit",
        blurOnSubmit: false,
        onSubmitEditing: () => form.setFocus(next),
      })}
    />
  );
}
