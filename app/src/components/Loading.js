import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { SPACE } from "~/theme";

export default function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" aria-label={t("common.loading")} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: SPACE.xxl } });
