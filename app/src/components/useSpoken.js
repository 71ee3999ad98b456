import { useEffect } from "react";
import { Platform } from "react-native";

import { announce } from "~/lib/announce";

/** For text with the role "alert", which a browser speaks as it appears and a phone does not. */
export default function useSpoken(message) {
  useEffect(() => {
    if (message && Platform.OS !== "web") announce(message);
  }, [message]);
}
