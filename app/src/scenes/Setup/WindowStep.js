import { userChangeSchema } from "@living-alone/rules/schemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Heading from "~/components/Heading";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import { NameField, PhoneField } from "~/containers/ProfileFields";
import WindowPicker from "~/containers/WindowPicker";
import useAction from "~/hooks/useAction";
import useNow from "~/hooks/useNow";
import useSchemaForm from "~/hooks/useSchemaForm";
import { signOut } from "~/stores/account";
import { changeUser, useUser } from "~/stores/user";

export default function WindowStep({ onDone }) {
  const { t } = useTranslation();
  const { displayName, phone, windowHours, email } = useUser((user) => user.me);
  const now = useNow();
  const form = useSchemaForm({
    schema: userChangeSchema,
    defaultValues: { displayName, phone: phone ?? "", windowHours },
    save: (changes) => changeUser(changes).then(onDone),
  });
  const { field } = useController({ control: form.control, name: "windowHours" });
  const leave = useAction(() => signOut({ erase: false }));

  return (
    <Screen
      testID="setup-window"
      footer={<SubmitButton form={form} label={t("common.continue")} testID="setup-next" />}
    >
      <NameField control={form.control} />
      <Heading variant="title">{t("setup.window.title")}</Heading>
      <Text>{t("settings.window.explanation")}</Text>
      <WindowPicker
        hours={field.value}
        onChange={field.onChange}
        start={now}
        timesTitle={t("settings.window.fromNow")}
      />
      <PhoneField control={form.control} />
      <Button
        kind="quiet"
        label={t("setup.window.notYou", { email })}
        busy={leave.busy}
        onPress={leave.run}
        testID="setup-sign-out"
      />
    </Screen>
  );
}
