import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { requestNotifications, usePermissions } from "~/permissions";
import { openSystemSettings } from "~/permissions/system";
import { showToast } from "~/stores/feedback";

export default function PermissionBanner() {
  const { t } = useTranslation();
  const status = usePermissions((permissions) => permissions.notifications);
  if (status === null || status === "granted") return null;

  async function openSettings() {
    if (await openSystemSettings()) return;
    showToast(t("reminders.permission.inBrowser"), { tone: "info" });
  }
  const action =
    status === "denied"
      ? { label: t("reminders.permission.openSettings"), onPress: openSettings }
      : { label: t("reminders.permission.allow"), onPress: requestNotifications };
  return (
    <Banner
      tone="caution"
      icon="bell-off-outline"
      title={t("reminders.permission.title")}
      message={t("reminders.permission.message")}
      action={action}
      testID="home-permission"
    />
  );
}
