import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import { describeError } from "~/i18n/errors";
import { logUnexpected } from "~/lib/logger";
import { newId } from "~/lib/random";
import DeleteMemo from "~/scenes/Memos/DeleteMemo";
import Form from "~/scenes/Memos/Form";
import Standing from "~/scenes/Memos/Standing";
import { useMemos } from "~/stores/memoList";
import { deleteMemo, openMemo } from "~/stores/memos";

export default function Editor({ route, navigation }) {
  const { t } = useTranslation();
  const [id] = useState(() => route.params?.id ?? newId());
  const [opened, setOpened] = useState(route.params?.id ? null : { revision: 0 });
  const memo = useMemos(({ memos }) => memos?.find((each) => each.id === id && !each.deleted));

  // An unreadable memo is tried again when it changes, as the server's copy may have mended it.
  const retryAt = opened?.problem ? memo?.revision : null;
  const isOpen = opened?.revision !== undefined;
  useEffect(() => {
    if (isOpen) return;
    openMemo(id).then(setOpened, (error) => {
      logUnexpected(error, "memo");
      setOpened({ error });
    });
  }, [id, isOpen, retryAt]);

  if (isOpen) return <Form id={id} memo={memo} opened={opened} idea={route.params?.idea} />;

  async function remove() {
    await deleteMemo(id);
    navigation.goBack();
  }
  return (
    <Screen>
      <ErrorBanner message={opened?.error && describeError(opened.error)} />
      {opened?.problem && (
        <>
          <Standing memo={memo} />
          <EmptyState
            icon="lock-alert-outline"
            title={t("memos.unreadable.title")}
            message={t(`memos.unreadable.${opened.problem}`)}
            testID="memo-unreadable"
          />
          <DeleteMemo memo={memo} onDelete={remove} />
        </>
      )}
    </Screen>
  );
}
