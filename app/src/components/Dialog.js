import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Heading from "~/components/Heading";
import { RADIUS, SPACE, themedStyles } from "~/theme";

/**
 * Shown while it is mounted. `actions` are its buttons, which stay in view while the rest scrolls.
 * Escape and Android's back button call `onClose`.
 */
export default function Dialog({ title, onClose, actions, children, testID }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View
        style={[styles.backdrop, { paddingTop: top + SPACE.xl, paddingBottom: bottom + SPACE.xl }]}
      >
        <View style={styles.dialog} testID={testID}>
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.content}>
            <Heading variant="title">{title}</Heading>
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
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
    flexShrink: 1,
    overflow: "hidden",
    width: "100%",
    maxWidth: 440,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  words: { flexGrow: 0, outlineOffset: -SPACE.sm },
  actions: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
  content: { padding: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.md },
}));
