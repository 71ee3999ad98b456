import { ScrollView, StyleSheet } from "react-native";

/** Words above a footer's button. In large text they scroll, so that the button stays on screen. */
export default function FooterNote({ children }) {
  return (
    <ScrollView tabIndex={0} style={styles.note}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ note: { flexGrow: 0 } });
