import { memo, useId } from "react";
import { TextInput } from "react-native";

import Field, { useFieldStyles } from "~/components/Field";
import { useTheme } from "~/theme";

/** Other props, `ref` among them, go to the TextInput. Set no `maxLength`: it would cut a paste. */
function TextField({ label, help, error, style, ...props }) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const noteId = useId();
  return (
    <Field label={label} help={help} error={error} noteId={noteId} testID={props.testID}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? help}
        aria-describedby={error || help ? noteId : undefined}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[
          styles.box,
          styles.typed,
          props.multiline && styles.multiline,
          error && styles.wrong,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

// A form tells all its fields of each blur and submit, and a long text is slow to draw again.
export default memo(TextField);
