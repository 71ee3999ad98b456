import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { Platform } from "react-native";

import { announce } from "~/lib/announce";

/** For text with the role "alert", which a browser speaks as it appears and a phone does not. */
export default function useSpoken(message) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    const isInSight = screen?.isFocused() ?? true;
    if (message && isInSight && Platform.OS !== "web") announce(message);
  }, [message, screen]);
}
