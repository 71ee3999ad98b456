import { isEmptyProfile } from "@living-alone/rules/medical/profile";
import {
  isVerified,
  receivesMedical,
  sharesMedical,
  takesMail,
} from "@living-alone/rules/recipients";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Row from "~/components/Row";
import SwitchRow from "~/components/SwitchRow";
import useAction from "~/hooks/useAction";
import { t } from "~/i18n";
import { formatList } from "~/i18n/format";
import { changeContact, useContacts } from "~/stores/contacts";
import { useMedical } from "~/stores/medical";

function Sharing({ contact }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(null);
  const change = useAction(async (shareMedical) => {
    setWanted(shareMedical);
    await changeContact(contact.id, { shareMedical });
  });
  return (
    <SwitchRow
      title={t("medical.sharing.switch", { name: contact.name })}
      detail={!isVerified(contact) && t("medical.sharing.unverified")}
      value={change.busy ? wanted : contact.shareMedical}
      aria-busy={change.busy}
      onChange={change.run}
      error={change.error}
      testID={`medical-share-${contact.email}`}
    />
  );
}

function standingOf(contacts, isEmpty) {
  const names = (test) => formatList(contacts.filter(test).map(({ name }) => name));
  if (contacts.some(receivesMedical)) {
    return {
      icon: "account-check-outline",
      tone: "safe",
      title: t("medical.sharing.some", { names: names(receivesMedical) }),
      detail: isEmpty && t("medical.sharing.nothingYet"),
    };
  }
  return {
    icon: "account-off-outline",
    tone: "caution",
    title: t("medical.sharing.nobody"),
    detail: contacts.some(sharesMedical)
      ? t("medical.sharing.waiting", { names: names(sharesMedical) })
      : t("medical.sharing.onPhone"),
  };
}

/** Who would get the details, each contact's switch, and what they would see. */
export default function Recipients() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts, known } = useContacts();
  const isEmpty = useMedical(({ profile }) => isEmptyProfile(profile));
  const possible = contacts.filter(takesMail);
  return (
    <Card rows>
      {known && <Row {...standingOf(contacts, isEmpty)} testID="medical-recipients" />}
      {possible.map((contact) => (
        <Sharing key={contact.id} contact={contact} />
      ))}
      {known && possible.length === 0 && (
        <Row
          icon="account-plus-outline"
          title={t("contacts.add")}
          onPress={() => navigation.navigate("NewContact")}
        />
      )}
      <Row
        icon="eye-outline"
        title={t("medical.preview.open")}
        onPress={() => navigation.navigate("MedicalPreview")}
        testID="medical-open-preview"
      />
      <Row
        icon="history"
        title={t("medical.releases.title")}
        onPress={() => navigation.navigate("MedicalReleases")}
        testID="medical-open-releases"
      />
    </Card>
  );
}
