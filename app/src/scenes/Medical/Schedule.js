import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "~/components/TextField";
import Suggestions from "~/scenes/Medical/Suggestions";

const TIMES = ["morning", "midday", "evening", "bedtime", "asNeeded"];

/** When a medicine is taken: free text, with the usual answers a tap away. */
export default function Schedule({ control, name, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const options = TIMES.map((id) => {
    const label = t(`medical.times.${id}`);
    const added = [value.trim(), label].filter(Boolean).join(t("common.list.separator"));
    return { id, label, onPress: () => value.includes(label) || onChange(added) };
  });
  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        {...props}
      />
      <Suggestions options={options} icon="plus" testID="medical-time" />
    </>
  );
}
