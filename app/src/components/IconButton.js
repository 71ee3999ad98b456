import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import { RADIUS, TARGET } from "~/theme";

/** `label` is what a screen reader says. */
export default function IconButton({ icon, tone = "primary", style, ...props }) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={26} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
