import { View } from "react-native";

import ErrorText from "~/components/ErrorText";
import Text from "~/components/Text";
import { RADIUS, SPACE, themedStyles, TYPE } from "~/theme";

/** A label above an input, and its help or error below. */
export default function Field({ label, help, error, noteId, children, testID }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <ErrorText message={error} id={noteId} testID={testID && `${testID}-error`} />
      ) : (
        Boolean(help) && (
          <Text variant="caption" tone="muted" id={noteId}>
            {help}
          </Text>
        )
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    outlineColor: colors.primary,
    borderRadius: RADIUS.md,
  },
  typed: { fontFamily: TYPE.body.fontFamily, fontSize: 18, color: colors.text },
  wrong: {
    borderColor: tones.danger.strong,
    outlineColor: tones.danger.strong,
    borderWidth: 2,
    paddingHorizontal: 13,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
}));
