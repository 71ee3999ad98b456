import { MAX_CONTACTS } from "@living-alone/rules/limits";
import { takesMail } from "@living-alone/rules/recipients";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import ContactStatus from "~/containers/ContactStatus";
import useAction from "~/hooks/useAction";
import { formatList } from "~/i18n/format";
import { refreshContacts, sendTestAlert, useContacts } from "~/stores/contacts";
import { confirm, showToast } from "~/stores/feedback";

export default function Contacts({ navigation }) {
  const { t } = useTranslation();
  const contacts = useContacts((store) => store.contacts);
  useEffect(() => {
    refreshContacts();
  }, []);

  const test = useAction(async () => {
    const agreed = await confirm({
      title: t("contacts.test.question"),
      message: t("contacts.test.explanation"),
      confirmLabel: t("contacts.test.title"),
    });
    if (!agreed) return;
    const names = formatList((await sendTestAlert()).map(({ name }) => name));
    showToast(t("contacts.test.sent", { names }));
  });

  const footer =
    contacts.length < MAX_CONTACTS ? (
      <Button
        icon="plus"
        label={t("contacts.add")}
        onPress={() => navigation.navigate("NewContact")}
        testID="contacts-add"
      />
    ) : (
      <Text center tone="muted">
        {t("common.errors.tooManyContacts")}
      </Text>
    );
  return (
    <Screen testID="contacts-screen" footer={footer}>
      {contacts.length === 0 ? (
        <EmptyState
          icon="account-heart-outline"
          title={t("contacts.empty.title")}
          message={t("contacts.empty.message")}
        />
      ) : (
        <>
          <Text>{t("contacts.explanation")}</Text>
          <Card rows>
            {contacts.map((contact) => (
              <Row
                key={contact.id}
                title={[contact.name, contact.relation].filter(Boolean).join(" · ")}
                detail={contact.email}
                onPress={() => navigation.navigate("Contact", { id: contact.id })}
                testID="contacts-row"
              >
                <ContactStatus contact={contact} />
              </Row>
            ))}
          </Card>
        </>
      )}
      <Card rows>
        {contacts.some(takesMail) && (
          <Row
            icon="email-fast-outline"
            title={t("contacts.test.title")}
            onPress={test.run}
            busy={test.busy}
            error={test.error}
            testID="contacts-test"
          />
        )}
        <Row
          icon="history"
          title={t("contacts.history.title")}
          onPress={() => navigation.navigate("AlertHistory")}
          testID="contacts-history"
        />
      </Card>
    </Screen>
  );
}
