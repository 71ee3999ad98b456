import { StyleSheet, View } from "react-native";

import Heading from "~/components/Heading";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ icon, title, message, children, testID }) {
  return (
    <View style={styles.empty} testID={testID}>
      <Icon name={icon} size={56} tone="primary" style={styles.icon} />
      <Heading center>{title}</Heading>
      {Boolean(message) && (
        <Text center tone="muted">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACE.md, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  icon: { alignSelf: "center" },
});
