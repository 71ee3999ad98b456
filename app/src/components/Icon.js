import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, Text } from "react-native";

import { useInk } from "~/theme";

const sizes = new Map();

function styleOf(fontSize) {
  if (!sizes.has(fontSize)) {
    const fontFamily = MaterialCommunityIcons.getFontFamily();
    sizes.set(fontSize, StyleSheet.create({ glyph: { fontFamily, fontSize, userSelect: "none" } }));
  }
  return sizes.get(fontSize).glyph;
}

/**
 * Decoration: screen readers skip it, so the words beside it must say the same. The library's own
 * component costs several times as much to draw, to load a font that the app loads at its start.
 */
export default function Icon({ name, size = 24, tone = "text", style }) {
  const ink = useInk();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styleOf(size), ink[tone], style]}>
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name] ?? "?".codePointAt(0))}
    </Text>
  );
}
