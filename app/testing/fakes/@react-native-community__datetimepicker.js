import { useEffect } from "react";
import { View } from "react-native";

import { phone } from "../phone";

/** Fire "valueChange" with an event and a date. `phone.pickerResets` counts as Android's dialog would. */
export default function DateTimePicker({ value, mode, onValueChange, onDismiss, testID }) {
  const time = value.getTime();
  useEffect(() => {
    phone.pickerResets = (phone.pickerResets ?? 0) + 1;
  }, [time, mode, onValueChange, onDismiss]);
  return <View testID={testID} onValueChange={onValueChange} />;
}
