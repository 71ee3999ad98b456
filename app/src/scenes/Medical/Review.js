import { isEmptyProfile, isReviewDue, lastReviewedAt } from "@living-alone/rules/medical/profile";
import { fromIso, HOUR } from "@living-alone/rules/time";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import useNow from "~/hooks/useNow";
import { formatDate } from "~/i18n/format";
import { showToast } from "~/stores/feedback";
import { markReviewed, useMedical } from "~/stores/medical";
import { SPACE } from "~/theme";

/** Asks the user to read the details through, when they are old or were combined. */
export function ReviewPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(HOUR);
  const reason = useMedical(({ profile, combined }) =>
    combined && !isEmptyProfile(profile) ? "combined" : isReviewDue(profile, now) && "due",
  );
  if (!reason) return null;
  return (
    <Banner
      icon="clipboard-check-outline"
      title={t(`medical.review.${reason}.title`)}
      message={t(`medical.review.${reason}.message`)}
      action={{
        label: t("medical.review.look"),
        onPress: () => navigation.navigate("MedicalPreview"),
      }}
      testID={`medical-review-${reason}`}
    />
  );
}

export default function Review() {
  const { t } = useTranslation();
  const profile = useMedical((medical) => medical.profile);
  const review = useAction(async () => {
    await markReviewed();
    showToast(t("medical.review.thanks"));
  });
  if (isEmptyProfile(profile)) return null;
  return (
    <>
      <View style={styles.review}>
        <Text tone="muted" style={styles.part} testID="medical-reviewed">
          {t("medical.review.last", { date: formatDate(fromIso(lastReviewedAt(profile))) })}
        </Text>
        <Button
          kind="secondary"
          icon="check"
          label={t("medical.review.stillCorrect")}
          onPress={review.run}
          style={styles.part}
          testID="medical-still-correct"
        />
      </View>
      <ErrorBanner message={review.error} />
    </>
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.md },
  part: { flexGrow: 1, maxWidth: "100%" },
});
