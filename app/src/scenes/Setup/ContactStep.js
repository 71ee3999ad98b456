import { useTranslation } from "react-i18next";

import Heading from "~/components/Heading";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import ContactFields, { useContactForm } from "~/containers/ContactFields";
import { useContacts } from "~/stores/contacts";

function FirstContact({ contact, onDone }) {
  const { t } = useTranslation();
  const form = useContactForm({ contact, onSaved: onDone });
  return (
    <Screen
      testID="setup-contact"
      footer={<SubmitButton form={form} label={t("common.continue")} testID="setup-next" />}
    >
      <Heading variant="title">{t("setup.contact.title")}</Heading>
      <Text>{t("setup.contact.explanation")}</Text>
      <ContactFields control={form.control} />
    </Screen>
  );
}

/** Coming back to this step shows the contact already added, so that a typo can be mended. */
export default function ContactStep({ onDone }) {
  const contact = useContacts(({ contacts }) => contacts[0]);
  return <FirstContact key={contact?.id} contact={contact} onDone={onDone} />;
}
