import { fromIso } from "@living-alone/rules/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorBanner from "~/components/ErrorBanner";
import Loading from "~/components/Loading";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import { formatWhen } from "~/i18n/format";
import { refreshReleases, useMedical } from "~/stores/medical";

const when = (time) => ({ when: formatWhen(fromIso(time)) });

function Release({ release: { contactName, emailedAt, openedAt } }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={openedAt ? "email-open-outline" : "email-outline"}
      title={contactName}
      testID="medical-release"
    >
      {emailedAt && <Text>{t("medical.releases.emailed", when(emailedAt))}</Text>}
      <Text>
        {openedAt ? t("medical.releases.opened", when(openedAt)) : t("medical.releases.unopened")}
      </Text>
    </Row>
  );
}

export default function Releases() {
  const { t } = useTranslation();
  const releases = useMedical((medical) => medical.releases);
  const { run, error } = useAction(refreshReleases);
  const refresh = useEffectEvent(run);
  useEffect(() => {
    refresh();
  }, []);

  const emergencies = [...new Set(releases?.map(({ emergencyAt }) => emergencyAt))];
  return (
    <Screen testID="medical-releases">
      <ErrorBanner message={error} action={{ label: t("common.tryAgain"), onPress: run }} />
      {!releases && !error && <Loading />}
      {releases?.length === 0 && !error && (
        <EmptyState
          icon="shield-lock-outline"
          title={t("medical.releases.empty.title")}
          message={t("medical.releases.empty.message")}
          testID="medical-no-releases"
        />
      )}
      {emergencies.map((emergencyAt) => (
        <Section key={emergencyAt} title={t("medical.releases.emergency", when(emergencyAt))}>
          <Card rows>
            {releases
              .filter((release) => release.emergencyAt === emergencyAt)
              .map((release, index) => (
                <Release key={index} release={release} />
              ))}
          </Card>
        </Section>
      ))}
      {emergencies.length > 0 && (
        <Text variant="caption" tone="muted">
          {t("medical.releases.scanners")}
        </Text>
      )}
    </Screen>
  );
}
