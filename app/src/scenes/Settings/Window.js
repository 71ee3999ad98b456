import { contactsToAlert } from "@living-alone/rules/recipients";
import { advance, changeWindow, cycleStart, isAlert, watchOf } from "@living-alone/rules/timers";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import WindowPicker from "~/containers/WindowPicker";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useWatch from "~/hooks/useWatch";
import { t } from "~/i18n";
import { formatList } from "~/i18n/format";
import { now } from "~/lib/clock";
import { Failure } from "~/lib/failure";
import { checkIn } from "~/stores/checkIn";
import { useContacts } from "~/stores/contacts";
import { ask, showToast } from "~/stores/feedback";
import { changeUser, useUser } from "~/stores/user";

/** Whether to go on. A window that has already run out would alert people the moment it is saved. */
async function guardAgainstAlert(hours) {
  const { watch: before } = advance(watchOf(useUser.getState().me), now());
  const { state } = changeWindow(before, hours, now()).watch;
  if (!isAlert(state) || state === before.state) return true;

  const alerted = contactsToAlert(useContacts.getState().contacts, {
    opening: !isAlert(before.state),
  });
  const choice = await ask({
    title: t("settings.window.guard.title"),
    message: t(`settings.window.guard.${alerted.length > 0 ? state : "nobody"}`, {
      hours: state === "emergency" ? 2 * hours : hours,
      names: formatList(alerted.map(({ name }) => name)),
    }),
    choices: [
      { value: "check-in", label: t("settings.window.guard.checkInFirst") },
      { value: "save", label: t("settings.window.guard.saveAnyway"), kind: "quietDanger" },
    ],
  });
  if (choice === "check-in" && (await checkIn("button")) !== "sent") {
    throw new Failure("unreachable");
  }
  return choice !== null;
}

export default function Window() {
  const { t } = useTranslation();
  const { watch, now } = useWatch();
  const [hours, setHours] = useState(watch.windowHours);
  const close = useLeaveGuard(hours !== watch.windowHours);
  const saving = useAction(async () => {
    if (!(await guardAgainstAlert(hours))) return;
    await changeUser({ windowHours: hours });
    showToast(t("common.saved"));
    close();
  });

  const paused = watch.state === "paused";
  return (
    <Screen testID="window-screen" footer={<SubmitButton form={saving} testID="window-save" />}>
      <Text>{t("settings.window.explanation")}</Text>
      <WindowPicker
        hours={hours}
        onChange={setHours}
        start={cycleStart(watch) ?? now}
        timesTitle={t(paused ? "settings.window.afterPause" : "settings.window.thisCycle")}
      />
    </Screen>
  );
}
