import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { colorOf, useTheme } from "~/theme";

/** Decoration: screen readers skip it, so the words beside it must say the same. */
export default function Icon({ name, size = 24, tone = "text", style }) {
  const color = colorOf(useTheme(), tone);
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
