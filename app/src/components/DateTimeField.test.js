import { fireEvent, render, screen } from "@testing-library/react-native";

import { phone } from "../../testing/phone";

import DateTimeField from "~/components/DateTimeField";
import "~/i18n";

test("an open picker is left alone when its screen renders again", () => {
  const field = (onChange) => (
    <DateTimeField mode="time" label="From" value="22:00" onChange={onChange} testID="from" />
  );
  const onChange = jest.fn();
  render(field(() => {}));
  fireEvent.press(screen.getByTestId("from"));
  screen.rerender(field(onChange));
  expect(phone.pickerResets).toBe(1);

  fireEvent(screen.getByTestId("from-picker"), "valueChange", {}, new Date("2027-01-06T21:30Z"));
  expect(onChange).toHaveBeenCalledWith("21:30");
});
