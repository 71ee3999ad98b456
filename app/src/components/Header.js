import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Heading from "~/components/Heading";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import { SPACE, themedStyles } from "~/theme";

export default function Header({ title, onBack, right }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right: rightInset } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: rightInset }]}>
      <View style={styles.bar}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            tone="onHeader"
            label={t("common.back")}
            onPress={onBack}
            testID="header-back"
          />
        ) : (
          <Icon name="shield-home" size={26} tone="onHeader" style={styles.mark} />
        )}
        <Heading level={1} tone="onHeader" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Heading>
        {right}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  mark: { marginHorizontal: 11 },
  title: { flex: 1 },
}));
