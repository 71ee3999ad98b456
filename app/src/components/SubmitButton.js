import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import FooterNote from "~/components/FooterNote";

/** Why it failed, and the button. `form` is from `useSchemaForm` or `useAction`. */
export default function SubmitButton({ form, errorTitle, ...button }) {
  const { t } = useTranslation();
  const { run, submit = run, busy, error } = form;
  return (
    <>
      {Boolean(error) && (
        <FooterNote>
          <ErrorBanner title={errorTitle} message={error} />
        </FooterNote>
      )}
      <Button label={t("common.save")} busy={busy} onPress={submit} {...button} />
    </>
  );
}
