import { useTranslation } from "react-i18next";

import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import QuietHoursFields, { useQuietHoursForm } from "~/containers/QuietHoursFields";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import { showToast } from "~/stores/feedback";
import { useUser } from "~/stores/user";

export default function QuietHours() {
  const { t } = useTranslation();
  const form = useQuietHoursForm({
    initial: useUser((user) => user.me),
    onSaved() {
      showToast(t("common.saved"));
      close();
    },
  });
  const close = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen testID="quiet-screen" footer={<SubmitButton form={form} testID="quiet-save" />}>
      <QuietHoursFields control={form.control} />
    </Screen>
  );
}
