import { useTranslation } from "react-i18next";

import { readingsOf, spellDate } from "~/scenes/Medical/BirthDate";
import Form from "~/scenes/Medical/Form";
import { PARTS, titleOf } from "~/scenes/Medical/parts";
import useDraftForm from "~/scenes/Medical/useDraftForm";
import useTitle from "~/scenes/Medical/useTitle";
import { showToast } from "~/stores/feedback";
import { saveFields, useMedical } from "~/stores/medical";

const asTyped = (name, value) =>
  name === "dateOfBirth" && value ? spellDate(value) : (value ?? "");

/** The form of a part that is not a list. */
export default function Fields({ navigation, route: { params: target } }) {
  const { t } = useTranslation();
  const profile = useMedical((medical) => medical.profile);
  const names = Object.keys(PARTS[target.part].schema.properties);
  useTitle(titleOf(target.part));

  const form = useDraftForm({
    target,
    saved: Object.fromEntries(names.map((name) => [name, asTyped(name, profile[name])])),
    async save(values, { changed, ...draft }) {
      // Only what was typed in, as another device may have changed the rest meanwhile.
      const fields = Object.fromEntries(changed.map((name) => [name, values[name]]));
      if ("dateOfBirth" in fields) {
        const readings = readingsOf(fields.dateOfBirth);
        if (fields.dateOfBirth && readings.length !== 1) {
          const message = t(
            `medical.birthDate.${readings.length > 1 ? "ambiguous" : "unreadable"}`,
          );
          return form.setError("dateOfBirth", { message }, { shouldFocus: true });
        }
        fields.dateOfBirth = readings[0] ?? null;
      }
      if (changed.length > 0) await saveFields(fields, draft);
      showToast(t("common.saved"));
      return navigation.goBack();
    },
  });

  return <Form form={form} part={target.part} />;
}
