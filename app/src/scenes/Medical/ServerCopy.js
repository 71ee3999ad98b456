import { sharesMedical } from "@living-alone/rules/recipients";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { titleOf } from "~/scenes/Medical/parts";
import { useContacts } from "~/stores/contacts";
import { fieldOverLimit, syncMedical, useMedical } from "~/stores/medical";

/** Says when the phone and the server differ, and so contacts would not get what is on screen. */
export default function ServerCopy() {
  const { t } = useTranslation();
  const maybeShared = useContacts(({ contacts, known }) => !known || contacts.some(sharesMedical));
  const profile = useMedical((medical) => medical.profile);
  const fetched = useMedical((medical) => medical.fetched);
  const unsent = useMedical((medical) => medical.unsent);
  const failure = useMedical((medical) => medical.failure);
  // While a first try is under way, a banner would only flash by and move what is under the thumb.
  if (!maybeShared || (fetched && !(unsent && failure))) return null;

  const state = unsent ? "behind" : "unfetched";
  const tooMuch = failure?.code === "invalid" && fieldOverLimit(profile);
  return (
    <Banner
      tone="caution"
      icon="cloud-off-outline"
      title={t(`medical.server.${state}.title`)}
      message={
        tooMuch
          ? t("medical.server.overLimit", { part: titleOf(tooMuch) })
          : t(`medical.server.${state}.message`)
      }
      action={!tooMuch && { label: t("common.tryAgain"), onPress: syncMedical }}
      testID={`medical-${state}`}
    />
  );
}
