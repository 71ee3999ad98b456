import { isVerified, receivesMemo, takesMail } from "@living-alone/rules/recipients";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import ChoiceList from "~/components/ChoiceList";
import Heading from "~/components/Heading";
import Icon from "~/components/Icon";
import Row from "~/components/Row";
import SwitchRow from "~/components/SwitchRow";
import { formatList } from "~/i18n/format";
import { useContacts } from "~/stores/contacts";

function Picker({ contacts, contactIds, onChange }) {
  const { t } = useTranslation();
  const choices = contacts.filter(
    (contact) => takesMail(contact) || contactIds.includes(contact.id),
  );
  // Made from today's contacts, which drops the deleted ones.
  const toggle = (toggled) =>
    onChange(
      choices.map(({ id }) => id).filter((id) => contactIds.includes(id) !== (id === toggled)),
    );
  if (choices.length === 0) return null;
  return (
    <Card rows role="group" aria-label={t("memos.delivery.chosen")}>
      {choices.map((contact) => {
        const chosen = contactIds.includes(contact.id);
        return (
          <Row
            key={contact.id}
            role="checkbox"
            aria-checked={chosen}
            title={contact.name}
            detail={isVerified(contact) ? contact.email : t("memos.delivery.unconfirmed")}
            onPress={() => toggle(contact.id)}
            trailing={
              <Icon
                name={chosen ? "checkbox-marked" : "checkbox-blank-outline"}
                tone={chosen ? "primary" : "outline"}
                size={28}
              />
            }
            testID="memo-recipient"
          />
        );
      })}
    </Card>
  );
}

function Recipients({ contactIds, onChange }) {
  const { t } = useTranslation();
  const { contacts, known } = useContacts();
  const names = contacts
    .filter((contact) => receivesMemo(contact, { contactIds }))
    .map(({ name }) => name);
  const whyNobody = contacts.some(isVerified) ? "nobodyChosen" : "nobodyConfirmed";
  const summary =
    names.length > 0
      ? { tone: "safe", message: t("memos.delivery.goesTo", { names: formatList(names) }) }
      : { tone: "caution", message: t(`memos.delivery.${whyNobody}`) };
  return (
    <>
      <Heading>{t("memos.delivery.who")}</Heading>
      <ChoiceList
        label={t("memos.delivery.who")}
        choices={["all", "chosen"].map((value) => ({ value, label: t(`memos.delivery.${value}`) }))}
        value={contactIds ? "chosen" : "all"}
        onChange={(value) => onChange(value === "all" ? null : (contactIds ?? []))}
        testID="memo-audience"
      />
      {contactIds && <Picker contacts={contacts} contactIds={contactIds} onChange={onChange} />}
      {known && <Banner {...summary} aria-live="polite" testID="memo-recipients" />}
    </>
  );
}

/** `onChange` gets the field that changed. */
export default function Delivery({ deliver, contactIds, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <Card rows>
        <SwitchRow
          title={t("memos.delivery.title")}
          detail={t("memos.delivery.tradeOff")}
          value={deliver}
          onChange={(value) => onChange({ deliver: value })}
          testID="memo-deliver"
        />
      </Card>
      {deliver && (
        <Recipients contactIds={contactIds} onChange={(ids) => onChange({ contactIds: ids })} />
      )}
    </>
  );
}
