import { StyleSheet, View } from "react-native";

import Heading from "~/components/Heading";
import Icon from "~/components/Icon";
import { SPACE } from "~/theme";

export default function Section({ title, icon, children, testID }) {
  return (
    <View style={styles.section} testID={testID}>
      <View style={styles.top}>
        {icon && <Icon name={icon} tone="primary" />}
        <Heading tone="primary" style={styles.title}>
          {title}
        </Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  top: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingTop: SPACE.xs },
  title: { flex: 1 },
});
