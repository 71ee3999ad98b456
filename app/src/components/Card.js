import { Children, Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { RADIUS, SPACE, themedStyles } from "~/theme";

/** With `rows` it has no padding, and a line between its children. */
export default function Card({ rows, children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !rows && styles.padded, style]} {...props}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider bold />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
