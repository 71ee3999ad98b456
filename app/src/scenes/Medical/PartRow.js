import { entriesOf, listStatus } from "@living-alone/rules/medical/profile";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { spellDate } from "~/scenes/Medical/BirthDate";
import { isList, openPart, PARTS, titleOf } from "~/scenes/Medical/parts";
import { useMedical } from "~/stores/medical";

const NAMES_SHOWN = 8;

function namesIn(profile, part) {
  const all = entriesOf(profile, part).map(({ name }) => name);
  const names = all.slice(0, NAMES_SHOWN).join(t("common.list.separator"));
  const more = all.length - NAMES_SHOWN;
  return more > 0 ? t("medical.list.andMore", { names, more }) : names;
}

function summaryOf(profile, part) {
  if (isList(part)) return namesIn(profile, part);
  if (part === "bloodType") return t(`medical.choices.bloodType.${profile.bloodType}`);
  // The way in is left out: this screen is often open in front of others.
  const { fullName, dateOfBirth, address } = profile;
  const lines =
    part === "about"
      ? [fullName, dateOfBirth && spellDate(dateOfBirth), address]
      : Object.keys(PARTS[part].schema.properties).map((name) => profile[name]);
  return lines
    .map((line) => line?.trim())
    .filter(Boolean)
    .join("\n");
}

/** A part's name and the start of what it holds. A tap opens all of it. */
export default function PartRow({ part }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useMedical((medical) => medical.profile);
  const summary = summaryOf(profile, part);
  const status = isList(part) ? listStatus(profile, part) : "notFilledIn";
  return (
    <Row
      icon={PARTS[part].icon}
      title={titleOf(part)}
      onPress={() => openPart(navigation, part)}
      testID={`medical-part-${part}`}
    >
      <Text
        tone={summary || status === "noneKnown" ? "text" : "muted"}
        numberOfLines={part === "history" ? 4 : undefined}
      >
        {summary || t(`medical.status.${status}`)}
      </Text>
    </Row>
  );
}
