import { Text as NativeText } from "react-native";

import { colorOf, TYPE, useTheme } from "~/theme";

/**
 * `variant` is display, title, heading, label, body or caption. `tone` is text, muted, info, safe,
 * caution or danger, or another colour of the theme.
 */
export default function Text({ variant = "body", tone = "text", center, style, ...props }) {
  const color = colorOf(useTheme(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPE[variant], { color }, center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
