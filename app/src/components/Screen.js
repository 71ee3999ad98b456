import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useScrollArea from "~/components/useScrollArea";
import { COLUMN, SPACE, themedStyles } from "~/theme";

/**
 * The page under a header. Children scroll, evenly spaced; `footer` holds the main action, above the
 * keyboard and the home bar. With `scroll={false}` the child brings its own list, and its padding.
 * When `news` changes, the page goes back to its top, where the news is.
 */
export default function Screen({ children, footer, scroll = true, news, testID }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const page = useRef(null);
  const [scrollArea, overflows] = useScrollArea(news);
  // KeyboardAvoidingView takes itself to be at the top of the window, and the header's height varies.
  const [top, setTop] = useState(0);

  const clearOfEdges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View
      ref={page}
      testID={testID}
      style={[styles.page, clearOfEdges]}
      onLayout={() => page.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {scroll ? (
          <ScrollView
            {...scrollArea}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, COLUMN]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, (overflows || !scroll) && styles.edge]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.lg },
  footer: {
    ...COLUMN,
    maxHeight: "75%",
    padding: SPACE.lg,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: "transparent",
  },
  // Shows that the page goes on beneath the footer.
  edge: { borderColor: colors.divider },
}));
