import { entriesOf } from "@living-alone/rules/medical/profile";
import { MEDICAL_LIMITS } from "@living-alone/rules/medical/schema";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import DeleteButton from "~/containers/DeleteButton";
import Form from "~/scenes/Medical/Form";
import { PARTS } from "~/scenes/Medical/parts";
import useDraftForm from "~/scenes/Medical/useDraftForm";
import useTitle from "~/scenes/Medical/useTitle";
import { showToast } from "~/stores/feedback";
import { saveEntry, useMedical } from "~/stores/medical";

const blankEntry = (part) =>
  Object.fromEntries(
    Object.entries(PARTS[part].schema.properties).map(([name, field]) => [
      name,
      field.default ?? "",
    ]),
  );

/** The form of one entry of a list: `target.entry`, or a new one. */
export default function Entry({ navigation, route: { params: target } }) {
  const { t } = useTranslation();
  const { part, entry: old } = target;
  const count = useMedical(({ profile }) => entriesOf(profile, part).length);
  const addsAnother = useRef(false);
  useTitle(t(`medical.parts.${part}.${old ? "edit" : "add"}`));

  const form = useDraftForm({
    target,
    saved: old ?? blankEntry(part),
    async save(entry, { changed, draftId }) {
      if (!old && count >= MEDICAL_LIMITS.entries) {
        const message = t("medical.list.full", { limit: MEDICAL_LIMITS.entries });
        return form.setError("name", { message }, { shouldFocus: true });
      }
      if (changed.length > 0) await saveEntry(part, { old, entry, draftId });
      showToast(t("medical.list.saved", { name: entry.name }));
      return addsAnother.current ? navigation.replace("MedicalEntry", target) : navigation.goBack();
    },
  });

  async function saveAndAddAnother() {
    addsAnother.current = true;
    await form.submit();
    addsAnother.current = false;
  }

  async function remove() {
    await saveEntry(part, { old, draftId: form.draftId });
    navigation.goBack();
  }

  return (
    <Form form={form} part={part} autoFocus={!old}>
      {old ? (
        <DeleteButton
          label={t("medical.list.remove")}
          question={{ title: t("medical.list.removeQuestion", { name: old.name }) }}
          onDelete={remove}
          testID="medical-remove"
        />
      ) : (
        <Button
          kind="secondary"
          icon="plus"
          label={t("medical.list.saveAndAdd")}
          onPress={saveAndAddAnother}
          testID="medical-save-and-add"
        />
      )}
    </Form>
  );
}
