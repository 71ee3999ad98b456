import { takesMail } from "@living-alone/rules/recipients";
import { fromIso } from "@living-alone/rules/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import ContactFields, { useContactForm } from "~/containers/ContactFields";
import DeleteButton from "~/containers/DeleteButton";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import { formatWhen } from "~/i18n/format";
import { inviteAgain, removeContact, useContacts } from "~/stores/contacts";
import { showToast } from "~/stores/feedback";

function Standing({ contact }) {
  const { t } = useTranslation();
  const { id, name, status, mailFailing, invitedAt } = contact;
  const invite = useAction(async () => {
    await inviteAgain(id);
    showToast(t("contacts.invited"));
  });
  return (
    <>
      {mailFailing && <Banner tone="danger" message={t("contacts.standing.mailFailing")} />}
      {status === "declined" && (
        <Banner tone="danger" message={t("contacts.standing.declined", { name })} />
      )}
      {status === "unverified" && (
        <Banner
          tone="caution"
          icon="clock-outline"
          message={t("contacts.standing.unverified", {
            name,
            when: formatWhen(fromIso(invitedAt)),
          })}
          action={{ label: t("contacts.resend"), onPress: invite.run, testID: "contact-resend" }}
        />
      )}
      <ErrorBanner message={invite.error} />
    </>
  );
}

export default function Contact({ route }) {
  const { t } = useTranslation();
  const contacts = useContacts((store) => store.contacts);
  const current = contacts.find(({ id }) => id === route.params?.id);
  // Kept, so that one deleted meanwhile does not turn this into the form for a new one.
  const [opened] = useState(current);
  const contact = current ?? opened;
  const form = useContactForm({ contact, onSaved: () => close() });
  const close = useLeaveGuard(form.formState.isDirty);

  const isLast = !contacts.some((other) => other.id !== contact?.id && takesMail(other));

  return (
    <Screen testID="contact-screen" footer={<SubmitButton form={form} testID="contact-save" />}>
      {contact && <Standing contact={contact} />}
      <ContactFields control={form.control} />
      {contact && (
        <DeleteButton
          label={t("contacts.remove.action")}
          question={{
            title: t("contacts.remove.question", { name: contact.name }),
            message: t(isLast ? "contacts.remove.last" : "contacts.remove.message"),
          }}
          onDelete={() => removeContact(contact.id).then(close)}
          testID="contact-delete"
        />
      )}
    </Screen>
  );
}
