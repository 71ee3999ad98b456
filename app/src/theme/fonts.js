import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const FONT_FILES = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};
