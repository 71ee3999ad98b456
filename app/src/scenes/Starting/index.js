import { useTranslation } from "react-i18next";

import Loading from "~/components/Loading";
import Screen from "~/components/Screen";
import { describeError } from "~/i18n/errors";
import Fallback from "~/scenes/Fallback";
import { openAccount } from "~/stores/account";
import { useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { useUser } from "~/stores/user";

/** Shown until the account is open and this device has heard of it from the server once. */
export default function Starting() {
  const { t } = useTranslation();
  const { status, error } = useSession();
  const unreachable = useUser((user) => user.unreachable);

  if (status === "unavailable") {
    return (
      <Fallback
        icon="lock-outline"
        title={t("common.starting.unavailable")}
        message={describeError(error)}
        onRetry={() => openAccount().then(sync)}
        testID="starting-unavailable"
      />
    );
  }
  if (unreachable) {
    return (
      <Fallback
        icon="cloud-off-outline"
        title={t("common.starting.unreachable")}
        message={t("common.starting.unreachableHelp")}
        onRetry={sync}
        testID="starting-unreachable"
      />
    );
  }
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
