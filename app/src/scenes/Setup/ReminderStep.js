import { NIGHT } from "@living-alone/rules/quietHours";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Heading from "~/components/Heading";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import { checkInWithFeedback } from "~/containers/CheckInButton";
import QuietHoursFields, { useQuietHoursForm } from "~/containers/QuietHoursFields";
import useAction from "~/hooks/useAction";
import { requestNotifications, usePermissions } from "~/permissions";
import { useUser } from "~/stores/user";

export default function ReminderStep() {
  const { t } = useTranslation();
  const me = useUser((user) => user.me);
  const permission = usePermissions((permissions) => permissions.notifications);
  const allow = useAction(requestNotifications);
  const form = useQuietHoursForm({
    initial: me.quietStart ? me : NIGHT,
    onSaved: () => checkInWithFeedback("button"),
  });
  const unasked = permission === "undetermined";

  const footer = (
    <>
      {unasked && (
        <Button
          icon="bell-ring-outline"
          label={t("setup.reminders.allow")}
          busy={allow.busy}
          onPress={allow.run}
          testID="setup-allow"
        />
      )}
      <SubmitButton
        form={form}
        kind={unasked ? "quiet" : "primary"}
        icon={unasked ? undefined : "shield-check"}
        label={t(unasked ? "setup.reminders.skip" : "setup.reminders.finish")}
        testID="setup-finish"
      />
    </>
  );
  return (
    <Screen testID="setup-reminders" footer={footer}>
      <Heading variant="title">{t("setup.reminders.title")}</Heading>
      <Text>{t("setup.reminders.explanation")}</Text>
      {permission === "granted" && <Banner tone="safe" message={t("setup.reminders.granted")} />}
      {permission === "denied" && <Banner tone="caution" message={t("setup.reminders.denied")} />}
      <QuietHoursFields control={form.control} />
    </Screen>
  );
}
