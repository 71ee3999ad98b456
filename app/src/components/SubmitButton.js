import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";

/** A screen's footer for a form of `useSchemaForm`: why saving failed, and the button. */
export default function SubmitButton({ form: { submit, busy, error }, ...button }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner message={error} />
      <Button label={t("common.save")} busy={busy} onPress={submit} {...button} />
    </>
  );
}
