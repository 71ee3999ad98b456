import { useTranslation } from "react-i18next";

import DeleteButton from "~/containers/DeleteButton";
import { showToast } from "~/stores/feedback";

export default function DeleteMemo({ memo, onDelete }) {
  const { t } = useTranslation();
  async function remove() {
    await onDelete();
    showToast(t("memos.remove.done"));
  }
  return (
    <DeleteButton
      label={t("memos.remove.action")}
      question={{
        title: t("memos.remove.question"),
        message: t(memo?.deliver ? "memos.remove.deliverable" : "memos.remove.private"),
      }}
      onDelete={remove}
      testID="memo-delete"
    />
  );
}
