import { isVerified, takesMail } from "@living-alone/rules/recipients";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { formatList } from "~/i18n/format";
import { useContacts } from "~/stores/contacts";

/** Why nobody would get the emergency email, and whom that concerns. Null when someone would. */
export function useCoverageGap() {
  const { contacts, known } = useContacts();
  const verified = contacts.filter(isVerified);
  if (!known || verified.some(({ mailFailing }) => !mailFailing)) return null;
  const invited = contacts.filter(takesMail);
  if (invited.length === 0) return { cause: "noContacts", contacts: [] };
  if (verified.length > 0) return { cause: "mailFailing", contacts: verified };
  const failing = invited.every(({ mailFailing }) => mailFailing);
  return { cause: failing ? "mailFailing" : "unconfirmed", contacts: invited };
}

export default function Coverage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gap = useCoverageGap();
  if (!gap) return null;
  const names = formatList(gap.contacts.map(({ name }) => name));
  return (
    <Banner
      tone="caution"
      icon="account-alert-outline"
      message={t(`home.coverage.${gap.cause}`, { names })}
      action={{ label: t("home.coverage.fix"), onPress: () => navigation.navigate("Contacts") }}
      testID="home-coverage"
    />
  );
}
