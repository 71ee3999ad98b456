import { entriesOf, listStatus } from "@living-alone/rules/medical/profile";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { spellDate } from "~/scenes/Medical/BirthDate";
import { isList, openPart, PARTS, titleOf } from "~/scenes/Medical/parts";
import { useMedical } from "~/stores/medical";

function linesOf(profile, part) {
  if (isList(part)) return entriesOf(profile, part).map(({ name }) => name);
  if (part === "bloodType") return [t(`medical.choices.bloodType.${profile.bloodType}`)];
  // The way in is left out: this screen is often open in front of others.
  const { fullName, dateOfBirth, address } = profile;
  if (part === "about") return [fullName, dateOfBirth && spellDate(dateOfBirth), address];
  return Object.keys(PARTS[part].schema.properties).map((name) => profile[name]);
}

/** A part's name and the start of what it holds. A tap opens all of it. */
export default function PartRow({ part }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useMedical((medical) => medical.profile);
  const summary = linesOf(profile, part)
    .map((line) => line?.trim().replace(/\s+/g, " "))
    .filter(Boolean)
    .join(isList(part) ? t("common.list.separator") : " · ");
  const status = isList(part) ? listStatus(profile, part) : "notFilledIn";
  return (
    <Row
      icon={PARTS[part].icon}
      title={titleOf(part)}
      onPress={() => openPart(navigation, part)}
      testID={`medical-part-${part}`}
    >
      <Text tone={summary || status === "noneKnown" ? "text" : "muted"} numberOfLines={3}>
        {summary || t(`medical.status.${status}`)}
      </Text>
    </Row>
  );
}
