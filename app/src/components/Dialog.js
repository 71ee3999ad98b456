import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Heading from "~/components/Heading";
import { RADIUS, SPACE, themedStyles } from "~/theme";

/** Shown while it is mounted. Escape and Android's back button call `onClose`. */
export default function Dialog({ title, onClose, children, testID }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View
        style={[styles.backdrop, { paddingTop: top + SPACE.xl, paddingBottom: bottom + SPACE.xl }]}
      >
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
