import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import useAction from "~/hooks/useAction";
import { confirm, showToast } from "~/stores/feedback";

export default function DeleteButton({ memo, onDelete }) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(async () => {
    const agreed = await confirm({
      title: t("memos.remove.question"),
      message: t(memo?.deliver ? "memos.remove.deliverable" : "memos.remove.private"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    await onDelete();
    showToast(t("memos.remove.done"));
  });
  return (
    <>
      <ErrorBanner message={error} />
      <Button
        kind="quietDanger"
        icon="delete-outline"
        label={t("memos.remove.action")}
        busy={busy}
        onPress={run}
        testID="memo-delete"
      />
    </>
  );
}
