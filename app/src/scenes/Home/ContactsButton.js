import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";

export default function ContactsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="account-multiple"
      tone="onHeader"
      label={t("contacts.title")}
      onPress={() => navigation.navigate("Contacts")}
      testID="home-contacts"
    />
  );
}
