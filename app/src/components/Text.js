import { Text as NativeText, StyleSheet } from "react-native";

import { TYPE, useInk } from "~/theme";

// Text that is large already grows less, as the systems' own does, so that a title leaves room for
// what it is about.
const MAX_SCALE = { display: 1.5, title: 1.6 };

/**
 * `variant` is display, title, heading, label, body or caption. `tone` is text, muted, info, safe,
 * caution or danger, or another colour of the theme.
 */
export default function Text({ variant = "body", tone = "text", center, style, ...props }) {
  const ink = useInk();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[styles.text, TYPE[variant], ink[tone], center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Without it a browser lets a long word push the rest of its row off the screen.
  text: { minWidth: 0 },
  center: { textAlign: "center" },
});
