/**
 * The browser's Back button. Its history gets one entry for each step that the app can go back. An
 * entry holds only its depth, and the address stays the same: a screen's parameters can be medical
 * details, and a reload or a bookmark should always lead to the check-in button.
 */
import { useEffect } from "react";

const NO_STEPS = { step: 0 };

let navigation;
let steps = NO_STEPS;
// A move that we asked for ends in the same event as the user's.
let moving = false;

function depthOf(state) {
  if (!state) return 0;
  const own = state.type === "tab" ? state.history.length - 1 : state.index;
  return state.routes.reduce((depth, route) => depth + depthOf(route.state), own);
}

const appDepth = () => (navigation.isReady() ? depthOf(navigation.getRootState()) : 0) + steps.step;
const browserDepth = () => history.state?.depth ?? 0;

function moveToAppDepth() {
  const distance = appDepth() - browserDepth();
  if (moving || distance === 0) return;
  moving = true;
  history.go(distance);
}

function followApp() {
  if (moving || !navigation) return;
  for (let depth = browserDepth() + 1; depth <= appDepth(); depth += 1) {
    history.pushState({ depth }, "");
  }
  moveToAppDepth();
}

function goBack() {
  // As on Android, a dialog closes first. Escape is how any of them is told to.
  if (document.querySelector('[aria-modal="true"]')) {
    document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }));
  } else if (steps.step > 0) {
    steps.stepBack();
  } else {
    navigation.goBack();
  }
}

function onMove() {
  if (moving) {
    moving = false;
    followApp();
    return;
  }
  if (browserDepth() < appDepth()) goBack();
  // Once React has rendered. If the app stayed, to ask about unsaved text, the browser returns to
  // its entry: Chrome's Back skips entries that were added without a tap.
  setTimeout(moveToAppDepth);
}

export function useBackInNavigators(container) {
  useEffect(() => {
    navigation = container;
    followApp();
    window.addEventListener("popstate", onMove);
    return () => window.removeEventListener("popstate", onMove);
  }, [container]);
  // In a task of its own: adding an entry is slow enough to hold up the new screen.
  return () => setTimeout(followApp);
}

export function useBackInSteps(step, stepBack) {
  useEffect(() => {
    steps = { step, stepBack };
    followApp();
    return () => {
      steps = NO_STEPS;
    };
  }, [step, stepBack]);
}
