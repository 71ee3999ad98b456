import { useNavigation } from "@react-navigation/native";
import { memo as memoize } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Row from "~/components/Row";
import { LOOKS, useStatus } from "~/scenes/Memos/status";
import { SPACE } from "~/theme";

function MemoRow({ memo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, problem, isDraft, hasDraft, copyOf, deleted } = memo;
  const status = useStatus(isDraft ? null : memo);
  return (
    <Row
      icon={problem ? "lock-alert-outline" : "lock-outline"}
      title={title || t(problem ? "memos.unreadable.title" : "memos.untitled")}
      onPress={deleted ? undefined : () => navigation.navigate("Memo", { id })}
      testID="memos-row"
    >
      <View style={styles.badges}>
        {deleted && <Badge icon="delete-outline" label={t("memos.badge.deleted")} />}
        {status && (
          <Badge {...LOOKS[status]} label={t(`memos.status.${status}`)} testID="memos-status" />
        )}
        {problem && <Badge {...LOOKS.refused} label={t("memos.badge.unreadable")} />}
        {copyOf && <Badge tone="caution" icon="content-copy" label={t("memos.badge.copy")} />}
        {(isDraft || hasDraft) && (
          <Badge tone="caution" icon="pencil-outline" label={t("memos.badge.draft")} />
        )}
      </View>
    </Row>
  );
}

export default memoize(MemoRow);

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, paddingTop: 2 },
});
