import { entriesOf, listStatus, NONE_KNOWN_FLAGS } from "@living-alone/rules/medical/profile";
import { MEDICAL_LIMITS } from "@living-alone/rules/medical/schema";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorBanner from "~/components/ErrorBanner";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import SwitchRow from "~/components/SwitchRow";
import useAction from "~/hooks/useAction";
import { t } from "~/i18n";
import Drafts from "~/scenes/Medical/Drafts";
import { openForm, PARTS, titleOf } from "~/scenes/Medical/parts";
import ServerCopy from "~/scenes/Medical/ServerCopy";
import useTitle from "~/scenes/Medical/useTitle";
import { setNoneKnown, useMedical } from "~/stores/medical";

const detailOf = ({ dose, schedule, reaction, severity = "unknown" }) =>
  [dose, schedule, severity !== "unknown" && t(`medical.choices.severity.${severity}`), reaction]
    .filter(Boolean)
    .join(" · ");

function Empty({ part, status }) {
  const { t } = useTranslation();
  const choose = useAction((noneKnown) => setNoneKnown(part, noneKnown));
  return (
    <>
      <EmptyState
        icon={PARTS[part].icon}
        title={t(`medical.status.${status}`)}
        message={t(`medical.parts.${part}.empty`)}
        testID="medical-empty"
      />
      {part in NONE_KNOWN_FLAGS && (
        <Card rows>
          <SwitchRow
            title={t(`medical.parts.${part}.none`)}
            detail={t(`medical.list.told.${status}`)}
            value={status === "noneKnown"}
            onChange={choose.run}
            testID="medical-none-known"
          />
        </Card>
      )}
      <ErrorBanner message={choose.error} />
    </>
  );
}

export default function List({ navigation, route }) {
  const { t } = useTranslation();
  const { part } = route.params;
  const profile = useMedical((medical) => medical.profile);
  const entries = entriesOf(profile, part);
  useTitle(titleOf(part));

  const footer =
    entries.length < MEDICAL_LIMITS.entries ? (
      <Button
        icon="plus"
        label={t(`medical.parts.${part}.add`)}
        onPress={() => openForm(navigation, { part })}
        testID="medical-add"
      />
    ) : (
      <Banner message={t("medical.list.full", { limit: MEDICAL_LIMITS.entries })} />
    );
  return (
    <Screen testID="medical-list" footer={footer}>
      <ServerCopy />
      <Drafts part={part} />
      {entries.length === 0 ? (
        <Empty part={part} status={listStatus(profile, part)} />
      ) : (
        <Card rows>
          {entries.map((entry, index) => (
            <Row
              key={index}
              title={entry.name}
              detail={detailOf(entry)}
              onPress={() => openForm(navigation, { part, entry })}
              testID={`medical-entry-${index}`}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
