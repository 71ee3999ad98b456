import { useTranslation } from "react-i18next";

import SubmitButton from "~/components/SubmitButton";
import useAction from "~/hooks/useAction";
import { showToast } from "~/stores/feedback";
import { resumeMonitoring } from "~/stores/user";

export default function ResumeButton({ onResumed, testID }) {
  const { t } = useTranslation();
  const resuming = useAction(async () => {
    await resumeMonitoring();
    showToast(t("home.resumed"));
    onResumed?.();
  });
  return (
    <SubmitButton
      form={resuming}
      kind="secondary"
      icon="play"
      label={t("home.resume")}
      testID={testID}
    />
  );
}
