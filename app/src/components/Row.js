import { StyleSheet, View } from "react-native";

import ErrorText from "~/components/ErrorText";
import Icon from "~/components/Icon";
import Spinner from "~/components/Spinner";
import Text from "~/components/Text";
import Tappable from "~/components/Tappable";
import { SPACE } from "~/theme";

/**
 * A line of a `<Card rows>`. `children` go under the text; `trailing` replaces the chevron. A row
 * that acts by itself shows that it is `busy`, and its `error`, where the user is looking.
 */
export default function Row({
  icon,
  tone,
  title,
  detail,
  children,
  trailing,
  busy,
  error,
  onPress,
  ...props
}) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={styles.row} {...(onPress && { onPress, "aria-busy": busy })} {...props}>
      {icon && <Icon name={icon} tone={tone ?? "primary"} />}
      <View style={styles.words}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {Boolean(detail) && <Text tone="muted">{detail}</Text>}
        {children}
        {Boolean(error) && <ErrorText message={error} testID="row-error" />}
      </View>
      {busy ? <Spinner /> : (trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />))}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
});
