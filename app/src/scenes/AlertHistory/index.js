import { fromIso } from "@living-alone/rules/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorBanner from "~/components/ErrorBanner";
import Loading from "~/components/Loading";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import { capitalised, formatWhen } from "~/i18n/format";
import { fetchOlderAlerts, refreshAlerts, useAlerts } from "~/stores/alerts";

const ICONS = {
  reminder: "bell-ring-outline",
  warning: "alert-outline",
  emergency: "alert-octagon-outline",
  resolved: "check-circle-outline",
  test: "email-fast-outline",
};

function outcomeOf({ status, failure, attempts }) {
  if (status === "sent") return { key: "sent", tone: "safe" };
  if (status === "queued") return { key: attempts > 0 ? "retrying" : "queued", tone: "caution" };
  // A closed app is reminded by the phone itself, so a push that found none is nothing to mend.
  return { key: failure ?? "unreachable", tone: failure === "noDevice" ? "muted" : "danger" };
}

function Event({ event }) {
  const { t } = useTranslation();
  const { key, tone } = outcomeOf(event);
  const what = t(`contacts.history.kinds.${event.kind}`);
  const recipient = event.contactId ? "toContact" : `${event.channel}ToYou`;
  const name = event.contactName ?? t("contacts.history.formerContact");
  return (
    <Row
      icon={ICONS[event.kind]}
      title={t(`contacts.history.${recipient}`, { what, name })}
      detail={capitalised(formatWhen(fromIso(event.sentAt ?? event.createdAt)))}
      testID="history-event"
    >
      <Text tone={tone}>{t(`contacts.history.outcomes.${key}`)}</Text>
    </Row>
  );
}

export default function AlertHistory() {
  const { t } = useTranslation();
  const { events, hasOlder } = useAlerts();
  const refresh = useAction(refreshAlerts);
  const older = useAction(fetchOlderAlerts);
  const onOpen = useEffectEvent(refresh.run);
  useEffect(() => {
    onOpen();
  }, []);

  return (
    <Screen testID="history-screen">
      <ErrorBanner
        message={refresh.error}
        action={{ label: t("common.tryAgain"), onPress: refresh.run }}
      />
      {!events && !refresh.error && <Loading />}
      {events?.length === 0 && (
        <EmptyState
          icon="history"
          title={t("contacts.history.empty.title")}
          message={t("contacts.history.empty.message")}
        />
      )}
      {events?.length > 0 && (
        <Card rows>
          {events.map((event) => (
            <Event key={event.id} event={event} />
          ))}
        </Card>
      )}
      <ErrorBanner message={older.error} />
      {hasOlder && (
        <Button
          kind="secondary"
          label={t("contacts.history.older")}
          busy={older.busy}
          onPress={older.run}
        />
      )}
    </Screen>
  );
}
