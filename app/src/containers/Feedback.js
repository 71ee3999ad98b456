import { SECOND } from "@living-alone/rules/time";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TONE_ICONS } from "~/components/Banner";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { hideToast, useFeedback } from "~/stores/feedback";
import { COLUMN, RADIUS, SPACE, TARGET, themedStyles, useTheme } from "~/theme";

function Toast({ toast }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { message, tone } = toast;
  useEffect(() => {
    const timer = setTimeout(hideToast, (toast.tone === "safe" ? 4 : 8) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);
  const colours = { backgroundColor: tones[tone].tint, borderColor: tones[tone].strong };
  return (
    <View style={[styles.toast, colours]}>
      <Icon name={TONE_ICONS[tone]} tone={tone} />
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
        testID="toast"
      >
        {message}
      </Text>
    </View>
  );
}

function Question({ title, message, choices, cancelLabel, answer }) {
  const { t } = useTranslation();
  const actions = (
    <>
      {choices.map(({ value, label, kind }, index) => (
        <Button
          key={value}
          label={label}
          kind={kind ?? (index === 0 ? "primary" : "secondary")}
          onPress={() => answer(value)}
          testID={`dialog-${value}`}
        />
      ))}
      <Button
        kind="quiet"
        label={cancelLabel ?? t("common.cancel")}
        onPress={() => answer(null)}
        testID="dialog-cancel"
      />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(null)} actions={actions} testID="dialog">
      {Boolean(message) && <Text>{message}</Text>}
    </Dialog>
  );
}

export default function Feedback() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast, question } = useFeedback();
  return (
    <>
      <View style={[styles.layer, { top }]}>{toast && <Toast toast={toast} />}</View>
      {question && <Question {...question} />}
    </>
  );
}

const useStyles = themedStyles(() => ({
  // It lies over the header's title and lets taps through, so it hides no button and blocks none.
  layer: {
    position: "absolute",
    left: TARGET,
    right: TARGET,
    padding: SPACE.xs,
    pointerEvents: "none",
  },
  toast: {
    ...COLUMN,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1 },
}));
