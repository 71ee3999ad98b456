import { Pressable } from "react-native";

/** Anything that can be tapped: it dims while pressed, and answers the keyboard. */
export default function Tappable({ role = "button", label, hint, onPress, style, ...props }) {
  // A browser presses only buttons with the space bar.
  function onKeyDown(event) {
    if (role === "button" || event.key !== " ") return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={hint}
      onPress={onPress}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, props.disabled && DISABLED]}
      {...props}
    />
  );
}

const DISABLED = { opacity: 0.45 };
