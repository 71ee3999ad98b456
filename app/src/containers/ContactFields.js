import { newContactSchema } from "@living-alone/rules/schemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ChoiceList from "~/components/ChoiceList";
import Field from "~/components/Field";
import FormField, { EMAIL_INPUT } from "~/components/FormField";
import SwitchRow from "~/components/SwitchRow";
import useSchemaForm from "~/hooks/useSchemaForm";
import { currentLanguage, LANGUAGE_CHOICES, t } from "~/i18n";
import { addContact, changeContact } from "~/stores/contacts";
import { showToast } from "~/stores/feedback";

/** The form that adds a contact, or changes `contact`. */
export function useContactForm({ contact, onSaved }) {
  const defaultValues = {
    name: contact?.name ?? "",
    email: contact?.email ?? "",
    relation: contact?.relation ?? "",
    shareMedical: contact?.shareMedical ?? false,
    locale: contact?.locale ?? currentLanguage(),
  };
  return useSchemaForm({
    schema: newContactSchema,
    defaultValues,
    fieldOf: { duplicateContact: "email", contactDeclined: "email", tooManyToAddress: "email" },
    async save(fields) {
      const saved = await (contact ? changeContact(contact.id, fields) : addContact(fields));
      const invited = saved.email !== contact?.email;
      showToast(t(invited ? "contacts.invited" : "common.saved"));
      onSaved();
    },
  });
}

export default function ContactFields({ control }) {
  const { t } = useTranslation();
  const { field: sharing } = useController({ control, name: "shareMedical" });
  const { field: locale } = useController({ control, name: "locale" });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("contacts.form.name")}
        autoCapitalize="words"
        autoComplete="off"
        testID="contact-name"
      />
      <FormField
        control={control}
        name="email"
        label={t("contacts.form.email")}
        help={t("contacts.form.emailHelp")}
        autoComplete="off"
        testID="contact-email"
        {...EMAIL_INPUT}
      />
      <FormField
        control={control}
        name="relation"
        label={t("contacts.form.relation")}
        placeholder={t("contacts.form.relationExample")}
        autoComplete="off"
        testID="contact-relation"
      />
      <Card rows>
        <SwitchRow
          title={t("contacts.form.share")}
          detail={t("contacts.form.shareHelp")}
          value={sharing.value}
          onChange={sharing.onChange}
          testID="contact-share-medical"
        />
      </Card>
      <Field label={t("contacts.form.language")}>
        <ChoiceList
          label={t("contacts.form.language")}
          choices={LANGUAGE_CHOICES}
          value={locale.value}
          onChange={locale.onChange}
          testID="contact-locale"
        />
      </Field>
    </>
  );
}
