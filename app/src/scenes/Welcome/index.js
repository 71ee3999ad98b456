import { codeRequestSchema } from "@living-alone/rules/schemas";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import FormField, { EMAIL_INPUT } from "~/components/FormField";
import Heading from "~/components/Heading";
import Icon from "~/components/Icon";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import TrialNotice from "~/containers/TrialNotice";
import useSchemaForm from "~/hooks/useSchemaForm";
import { describeError } from "~/i18n/errors";
import { requestCode } from "~/stores/account";
import { useSession } from "~/stores/session";
import { SPACE } from "~/theme";

const POINTS = { tap: "gesture-tap", remind: "bell-ring-outline", alert: "email-alert-outline" };
const NOTICE_TONES = { expired: "caution", signedOut: "info", deleted: "safe", gone: "caution" };

export default function Welcome({ navigation }) {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: "" },
    async save({ email }) {
      try {
        await requestCode(email);
        navigation.navigate("Code", { email });
      } catch (error) {
        if (error.code !== "tooManyCodes") throw error;
        // A code that was sent a moment ago is still good.
        navigation.navigate("Code", { email, notSent: describeError(error) });
      }
    },
  });

  return (
    <Screen
      testID="welcome-screen"
      footer={<SubmitButton form={form} label={t("setup.welcome.send")} testID="welcome-send" />}
    >
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          message={t(`setup.welcome.notices.${notice}`)}
          testID="welcome-notice"
        />
      )}
      <Heading variant="title" style={styles.title}>
        {t("setup.welcome.title")}
      </Heading>
      <View style={styles.points}>
        {Object.entries(POINTS).map(([point, icon]) => (
          <View key={point} style={styles.point}>
            <Icon name={icon} size={28} tone="primary" />
            <Text style={styles.words}>{t(`setup.welcome.points.${point}`)}</Text>
          </View>
        ))}
      </View>
      <FormField
        control={form.control}
        name="email"
        label={t("setup.welcome.email")}
        help={t("setup.welcome.emailHelp")}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        testID="welcome-email"
        {...EMAIL_INPUT}
      />
      <TrialNotice />
      <Text variant="caption" tone="muted">
        {t("setup.welcome.notEmergencyService")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.sm },
  points: { gap: SPACE.md, marginBottom: SPACE.sm },
  point: { flexDirection: "row", gap: SPACE.md },
  words: { flex: 1 },
});
