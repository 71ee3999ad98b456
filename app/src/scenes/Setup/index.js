import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Header from "~/components/Header";
import { announce } from "~/lib/announce";
import { useBackInSteps } from "~/navigation/systemBack";
import ContactStep from "~/scenes/Setup/ContactStep";
import ReminderStep from "~/scenes/Setup/ReminderStep";
import WindowStep from "~/scenes/Setup/WindowStep";
import { useContacts } from "~/stores/contacts";
import { useUser } from "~/stores/user";

const STEPS = [WindowStep, ContactStep, ReminderStep];

// Each step saves to the server, so Setup resumes wherever it was left, on any device.
function firstOpenStep() {
  if (!useUser.getState().me.displayName) return 0;
  return useContacts.getState().contacts.length === 0 ? 1 : 2;
}

export default function Setup() {
  const { t } = useTranslation();
  const [step, setStep] = useState(firstOpenStep);
  const stepBack = () => setStep(step - 1);
  useBackInSteps(step, stepBack);

  // The steps share a screen, so nothing else tells a screen reader that the next has come.
  const title = t("setup.step", { step: step + 1, steps: STEPS.length });
  useEffect(() => {
    announce(title);
  }, [title]);

  const Step = STEPS[step];
  return (
    <>
      <Header title={title} onBack={step > 0 ? stepBack : undefined} />
      <Step onDone={() => setStep(step + 1)} />
    </>
  );
}
