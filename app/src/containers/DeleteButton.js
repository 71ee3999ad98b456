import { useTranslation } from "react-i18next";

import SubmitButton from "~/components/SubmitButton";
import useAction from "~/hooks/useAction";
import { confirm } from "~/stores/feedback";

/** Asks `question`, which is `{ title, message?, confirmLabel? }`, before it calls `onDelete`. */
export default function DeleteButton({ question, onDelete, ...button }) {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    const agreed = await confirm({
      confirmLabel: t("common.delete"),
      destructive: true,
      ...question,
    });
    if (agreed) await onDelete();
  });
  return <SubmitButton form={deletion} kind="quietDanger" icon="delete-outline" {...button} />;
}
