import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import useAction from "~/hooks/useAction";
import Input from "~/scenes/Medical/Input";
import { PARTS } from "~/scenes/Medical/parts";

/** The screen of a `useDraftForm`. `children` are further buttons. */
export default function Form({ form, part, autoFocus, children }) {
  const { t } = useTranslation();
  const discard = useAction(form.discard);
  const names = Object.keys(PARTS[part].schema.properties);
  return (
    <Screen testID="medical-form" footer={<SubmitButton form={form} testID="medical-save" />}>
      {form.restored && (
        <Banner
          tone="caution"
          icon="pencil-outline"
          message={t("medical.draft.restored")}
          testID="medical-restored"
        />
      )}
      {names.map((name, index) => (
        <Input
          key={name}
          form={form}
          part={part}
          name={name}
          next={names[index + 1]}
          autoFocus={autoFocus && index === 0}
        />
      ))}
      {children}
      <ErrorBanner message={discard.error} />
      {form.hasDraft && (
        <Button
          kind="quiet"
          icon="undo"
          label={t("common.discard.confirm")}
          onPress={discard.run}
          testID="medical-discard"
        />
      )}
    </Screen>
  );
}
