import { codeAnswerSchema } from "@living-alone/rules/schemas";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ErrorBanner from "~/components/ErrorBanner";
import FormField from "~/components/FormField";
import Heading from "~/components/Heading";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import TrialNotice from "~/containers/TrialNotice";
import useAction from "~/hooks/useAction";
import useSchemaForm from "~/hooks/useSchemaForm";
import { requestCode, signIn } from "~/stores/account";
import { showToast } from "~/stores/feedback";

export default function Code({ navigation, route }) {
  const { t } = useTranslation();
  const { email, notSent } = route.params;
  const form = useSchemaForm({
    schema: codeAnswerSchema,
    defaultValues: { email, code: "" },
    fieldOf: { wrongCode: "code" },
    save: signIn,
  });
  const resend = useAction(async () => {
    navigation.setParams({ notSent: undefined });
    await requestCode(email);
    showToast(t("setup.code.resent"));
  });

  return (
    <Screen
      testID="code-screen"
      footer={<SubmitButton form={form} label={t("setup.code.submit")} testID="code-submit" />}
    >
      <Heading variant="title">{t("setup.code.heading")}</Heading>
      {notSent ? (
        <Banner tone="caution" message={notSent} />
      ) : (
        <Text>{t("setup.code.sentTo", { email })}</Text>
      )}
      <FormField
        control={form.control}
        name="code"
        label={t("setup.code.label")}
        help={t("setup.code.help")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        style={styles.code}
        testID="code-input"
      />
      <TrialNotice />
      <Button
        kind="quiet"
        label={t("setup.code.resend")}
        busy={resend.busy}
        onPress={resend.run}
        testID="code-resend"
      />
      <ErrorBanner message={resend.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 28, letterSpacing: 6, textAlign: "center" } });
