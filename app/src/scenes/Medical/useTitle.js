import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

export default function useTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
