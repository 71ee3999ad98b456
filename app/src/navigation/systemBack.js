/** The system's own Back. On a phone the navigators hear it by themselves. */
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Takes the navigation container's ref. May give a function to call when its state changes. */
export function useBackInNavigators() {}

/** For a screen with steps of its own: Back calls `stepBack` while `step` is above 0. */
export function useBackInSteps(step, stepBack) {
  useEffect(() => {
    if (step === 0) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [step, stepBack]);
}
