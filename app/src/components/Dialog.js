import { Modal, ScrollView, View } from "react-native";

import Heading from "~/components/Heading";
import { RADIUS, SPACE, themedStyles } from "~/theme";

/** Shown while it is mounted. Escape and Android's back button call `onClose`. */
export default function Dialog({ title, onClose, children, testID }) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} testID={testID}>
          <Heading variant="title">{title}</Heading>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    paddingVertical: 56,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 440,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACE.xl, gap: SPACE.md },
}));
