import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ChoiceList from "~/components/ChoiceList";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import { chooseLanguage, LANGUAGE_CHOICES } from "~/i18n";
import { reportDevice } from "~/stores/sync";
import { useUser } from "~/stores/user";

export default function Language() {
  const { t, i18n } = useTranslation();
  const emailLanguage = useUser((user) => user.me.locale);
  const [reported, setReported] = useState(true);

  async function choose(language) {
    await chooseLanguage(language);
    setReported(await reportDevice());
  }

  return (
    <Screen testID="language-screen">
      <ChoiceList
        label={t("settings.language.title")}
        choices={LANGUAGE_CHOICES}
        value={i18n.language}
        onChange={choose}
        testID="language"
      />
      <Text tone="muted">{t("settings.language.explanation")}</Text>
      {!reported && emailLanguage !== i18n.language && (
        <Banner tone="caution" icon="cloud-off-outline" message={t("settings.language.behind")} />
      )}
    </Screen>
  );
}
