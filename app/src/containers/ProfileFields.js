import { useTranslation } from "react-i18next";

import FormField from "~/components/FormField";

export function NameField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="displayName"
      label={t("settings.profile.name")}
      help={t("settings.profile.nameHelp")}
      autoComplete="name"
      autoCapitalize="words"
      testID="profile-name"
    />
  );
}

export function PhoneField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="phone"
      label={t("settings.profile.phone")}
      help={t("settings.profile.phoneHelp")}
      inputMode="tel"
      autoComplete="tel"
      testID="profile-phone"
    />
  );
}
