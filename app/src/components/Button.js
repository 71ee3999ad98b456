import Icon from "~/components/Icon";
import Spinner from "~/components/Spinner";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import { RADIUS, SPACE, TARGET, themedStyles } from "~/theme";

const INK = {
  primary: "onPrimary",
  secondary: "primary",
  quiet: "primary",
  danger: "surface",
  quietDanger: "danger",
};

/** `kind` is primary, secondary, quiet, danger or quietDanger. While `busy` it takes no taps. */
export default function Button({ label, icon, kind = "primary", busy, onPress, style, ...props }) {
  const styles = useStyles();

  return (
    <Tappable
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy && <Spinner tone={INK[kind]} />}
      {!busy && icon && <Icon name={icon} size={22} tone={INK[kind]} />}
      <Text variant="label" tone={INK[kind]} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
  quiet: { minHeight: TARGET },
  danger: { backgroundColor: tones.danger.strong },
  quietDanger: { minHeight: TARGET },
  label: { flexShrink: 1 },
}));
