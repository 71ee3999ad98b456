import { isReviewDue } from "@living-alone/rules/medical/profile";
import { HOUR } from "@living-alone/rules/time";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useNow from "~/hooks/useNow";
import { useMedical } from "~/stores/medical";

/** For Home, since months can pass without a visit to Info. */
export default function MedicalReviewPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(HOUR);
  const due = useMedical(({ profile }) => isReviewDue(profile, now));
  if (!due) return null;
  return (
    <Banner
      icon="clipboard-check-outline"
      message={t("medical.review.home")}
      action={{
        label: t("medical.review.look"),
        onPress: () => navigation.navigate("MedicalPreview"),
        testID: "home-medical-review",
      }}
    />
  );
}
