import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Loading from "~/components/Loading";
import Screen from "~/components/Screen";
import TextField from "~/components/TextField";
import MemoRow from "~/scenes/Memos/MemoRow";
import useSearch from "~/scenes/Memos/useSearch";
import { useMemos } from "~/stores/memoList";
import { SPACE } from "~/theme";

const renderRow = ({ item }) => (
  <Card rows>
    <MemoRow memo={item} />
  </Card>
);

export default function List({ navigation }) {
  const { t } = useTranslation();
  const { memos, newDrafts } = useMemos();
  const all = useMemo(() => [...newDrafts, ...(memos ?? [])], [memos, newDrafts]);
  const [query, setQuery] = useState("");
  const { found, partial } = useSearch(all, query);

  const footer = (
    <Button
      icon="plus"
      label={t("memos.write")}
      onPress={() => navigation.navigate("NewMemo")}
      testID="memos-list-write"
    />
  );
  const nothing = (
    <EmptyState
      icon="text-search"
      title={t("memos.search.none")}
      message={t(all.length > 0 ? "memos.search.tryOther" : "memos.empty")}
      testID="memos-none"
    />
  );
  return (
    <Screen scroll={false} footer={footer} testID="memos-screen">
      <View style={styles.search}>
        <TextField
          label={t("memos.search.label")}
          value={query}
          onChangeText={setQuery}
          inputMode="search"
          autoComplete="off"
          autoCorrect={false}
          testID="memos-search"
        />
      </View>
      <FlatList
        data={found}
        renderItem={renderRow}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={partial ? null : nothing}
        ListFooterComponent={partial ? <Loading /> : null}
        testID="memos-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  rows: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
