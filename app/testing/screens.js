/** Drives the whole app by its test IDs. Each step waits for its target. */
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import App from "~/app";

export const showApp = () => render(<App />);

/** Does not wait for what the press starts, which may itself be waiting for a dialog. */
export async function press(testID) {
  fireEvent.press(await screen.findByTestId(testID));
}

export const type = async (testID, text) =>
  fireEvent.changeText(await screen.findByTestId(testID), text);

/** Waits until the element's text includes `text`, or matches it. */
export const see = (testID, text = /.*/) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false }));

// A count, because printing an element for each failed try takes seconds.
export const gone = (testID) =>
  waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));
