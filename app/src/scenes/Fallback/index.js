import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import CheckInButton from "~/containers/CheckInButton";
import useAction from "~/hooks/useAction";
import { useSession } from "~/stores/session";

/** Stands in for a screen that can't be shown. The check-in button needs only an open account. */
export default function Fallback({ icon, title, message, onRetry, testID }) {
  const { t } = useTranslation();
  const open = useSession((session) => session.status === "open");
  const retry = useAction(onRetry);
  return (
    <Screen testID={testID} footer={open && <CheckInButton />}>
      <EmptyState icon={icon} title={title} message={message}>
        <Button
          kind="secondary"
          label={t("common.tryAgain")}
          busy={retry.busy}
          onPress={retry.run}
          testID="fallback-retry"
        />
      </EmptyState>
    </Screen>
  );
}
