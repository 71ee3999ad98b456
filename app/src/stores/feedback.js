/** Toasts and questions, which containers/Feedback shows. */
import { create } from "zustand";

import { announce } from "~/lib/announce";

export const useFeedback = create(() => ({ toast: null, question: null }));

/** `tone` is "safe", "info", "caution" or "danger". */
export function showToast(message, { tone = "safe" } = {}) {
  useFeedback.setState({ toast: { message, tone } });
  announce(message);
}

export const hideToast = () => useFeedback.setState({ toast: null });

export const cancelQuestion = () => useFeedback.getState().question?.answer(null);

/**
 * `choices` are `{ value, label, kind? }`, the default first, and Cancel is added. Resolves with the
 * chosen value, or null.
 */
export function ask({ title, message, choices, cancelLabel }) {
  cancelQuestion();
  return new Promise((resolve) => {
    function answer(value) {
      useFeedback.setState({ question: null });
      resolve(value);
    }
    useFeedback.setState({ question: { title, message, choices, cancelLabel, answer } });
  });
}

export async function confirm({ confirmLabel, destructive = false, ...question }) {
  const choice = {
    value: "confirm",
    label: confirmLabel,
    kind: destructive ? "danger" : "primary",
  };
  return (await ask({ ...question, choices: [choice] })) !== null;
}
