import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { colorOf, useTheme } from "~/theme";

/** Takes an icon's place in a control, which must itself say that it is busy. */
export default function Spinner({ tone = "primary" }) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={22} color={colorOf(useTheme(), tone)} />
    </View>
  );
}
