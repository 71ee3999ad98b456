import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { openForm, titleOf } from "~/scenes/Medical/parts";
import { useMedical } from "~/stores/medical";

/** A way back to each form that was left unsaved: those of `part`, or all. */
export default function Drafts({ part }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The forms alone, so that a screen under the form is not drawn again at every keystroke.
  const listed = useMedical(({ drafts }) =>
    JSON.stringify(Object.values(drafts).map(({ target }) => target)),
  );
  return JSON.parse(listed)
    .filter((target) => !part || target.part === part)
    .map((target) => (
      <Banner
        key={JSON.stringify(target)}
        tone="caution"
        icon="pencil-outline"
        title={t("medical.draft.title", { what: target.entry?.name ?? titleOf(target.part) })}
        message={t("medical.draft.message")}
        action={{
          label: t("medical.draft.finish"),
          onPress: () => openForm(navigation, target),
          testID: "medical-draft-finish",
        }}
        testID="medical-draft"
      />
    ));
}
