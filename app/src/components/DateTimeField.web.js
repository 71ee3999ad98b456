import { unstable_createElement as createElement } from "react-native-web";

import Field, { useFieldStyles } from "~/components/Field";
import { useTheme } from "~/theme";

/** The browser's own picker. A value that is cleared or half typed comes as "". */
export default function DateTimeField({ mode, value, min, max, onChange, ...field }) {
  const styles = useFieldStyles();
  const colorScheme = useTheme().dark ? "dark" : "light";
  return (
    <Field {...field}>
      {createElement("input", {
        type: mode,
        value: value ?? "",
        min,
        max,
        "aria-label": field.label,
        testID: field.testID,
        onChange: (event) => onChange(event.target.value),
        style: [
          styles.box,
          styles.typed,
          { borderStyle: "solid", boxSizing: "border-box", width: "100%", colorScheme },
          field.error && styles.wrong,
        ],
      })}
    </Field>
  );
}
