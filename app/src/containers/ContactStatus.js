import { sharesMedical } from "@living-alone/rules/recipients";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import { SPACE } from "~/theme";

const BADGES = {
  verified: { tone: "safe", icon: "check-circle" },
  unverified: { tone: "caution", icon: "clock-outline" },
  declined: { tone: "danger", icon: "close-circle" },
  mailFailing: { tone: "danger", icon: "email-alert" },
  shares: { tone: "info", icon: "medical-bag" },
};

export default function ContactStatus({ contact }) {
  const { t } = useTranslation();
  const facts = [
    contact.status,
    contact.mailFailing && "mailFailing",
    sharesMedical(contact) && "shares",
  ].filter(Boolean);
  return (
    <View style={styles.badges}>
      {facts.map((fact) => (
        <Badge key={fact} {...BADGES[fact]} label={t(`contacts.status.${fact}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, marginTop: SPACE.xs },
});
