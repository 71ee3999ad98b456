import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { t } from "~/i18n";
import { confirm } from "~/stores/feedback";

/** Asks before leaving while `unsaved`. Gives a function that goes back without asking. */
export default function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const done = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      done.current ||
      (await confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    done.current = true;
    navigation.goBack();
  };
}
