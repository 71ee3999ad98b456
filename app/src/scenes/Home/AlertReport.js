import { fromIso } from "@living-alone/rules/time";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { formatList, formatWhen } from "~/i18n/format";

/** Who has been told, and who is handling it. `alert` is null until the server has been heard. */
export default function AlertReport({ alert, tapWaits }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = alert?.contacts ?? [];

  const told = ["emergency", "warning"].flatMap((kind) => {
    const names = contacts.filter((contact) => contact.told === kind).map(({ name }) => name);
    return names.length > 0 ? t(`home.alert.${kind}`, { names: formatList(names) }) : [];
  });
  const handling = contacts
    .filter(({ handledAt }) => handledAt)
    .map(({ name, handledAt }) =>
      t("home.alert.handling", { name, when: formatWhen(fromIso(handledAt)) }),
    );
  const lines =
    told.length > 0
      ? [...told, ...handling]
      : [t(alert ? "home.alert.nobodyYet" : "home.alert.unknown")];

  return (
    <Banner
      tone="danger"
      icon="email-alert-outline"
      title={!tapWaits && t("home.alert.title")}
      message={lines.join("\n")}
      action={{
        label: t("contacts.history.title"),
        onPress: () => navigation.navigate("AlertHistory"),
      }}
      testID="home-alert"
    />
  );
}
