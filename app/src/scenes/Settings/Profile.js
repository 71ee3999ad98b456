import { userChangeSchema } from "@living-alone/rules/schemas";
import { useTranslation } from "react-i18next";

import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import { NameField, PhoneField } from "~/containers/ProfileFields";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import { showToast } from "~/stores/feedback";
import { changeUser, useUser } from "~/stores/user";

export default function Profile() {
  const { t } = useTranslation();
  const { displayName, phone } = useUser((user) => user.me);
  const form = useSchemaForm({
    schema: userChangeSchema,
    defaultValues: { displayName, phone: phone ?? "" },
    async save(changes) {
      await changeUser(changes);
      showToast(t("common.saved"));
      close();
    },
  });
  const close = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen testID="profile-screen" footer={<SubmitButton form={form} testID="profile-save" />}>
      <NameField control={form.control} />
      <PhoneField control={form.control} />
    </Screen>
  );
}
