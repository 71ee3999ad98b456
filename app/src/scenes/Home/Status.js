import { MINUTE } from "@living-alone/rules/time";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import Text from "~/components/Text";
import ResumeButton from "~/containers/ResumeButton";
import { capitalised, formatDuration, formatWhen } from "~/i18n/format";
import { announce } from "~/lib/announce";
import { useCoverageGap } from "~/scenes/Home/Coverage";
import { SPACE } from "~/theme";

const BADGES = {
  safe: { tone: "safe", icon: "check-circle" },
  reminded: { tone: "caution", icon: "bell-ring" },
  warning: { tone: "danger", icon: "alert" },
  emergency: { tone: "danger", icon: "alert-octagon" },
  paused: { tone: "info", icon: "pause-circle" },
};

function Figure({ above, figure, below, variant = "display" }) {
  return (
    <View>
      <Text center tone="muted">
        {above}
      </Text>
      <Text center variant={variant} testID="home-countdown">
        {figure}
      </Text>
      {below && (
        <Text center tone="muted" testID="home-deadline">
          {below}
        </Text>
      )}
    </View>
  );
}

function Paused({ until }) {
  const { t } = useTranslation();
  return (
    <>
      <Figure
        variant="title"
        above={t("home.pausedUntil")}
        figure={capitalised(formatWhen(until))}
      />
      <ResumeButton testID="home-resume" />
    </>
  );
}

function NextStep({ watch, due, now }) {
  const { t } = useTranslation();
  if (watch.state === "paused") return <Paused until={watch.pausedUntil} />;
  if (!due) return <Text center>{t("home.notStarted")}</Text>;
  if (watch.state === "emergency") {
    return (
      <Text center variant="heading">
        {t("home.emergencySince", { when: formatWhen(watch.emergencyAt) })}
      </Text>
    );
  }
  const step = watch.state === "warning" ? "emergency" : "warning";
  // `now` can be a few seconds older than a check-in that has just come back.
  const left = due[step] - Math.max(now, watch.lastCheckInAt);
  return (
    <Figure
      above={t(`home.countdown.${step}`)}
      figure={formatDuration(Math.ceil(left / MINUTE) * MINUTE)}
      below={capitalised(formatWhen(due[step]))}
    />
  );
}

function useAnnouncedChange(words) {
  const spoken = useRef(words);
  useEffect(() => {
    if (words !== spoken.current) announce(words);
    spoken.current = words;
  }, [words]);
}

export default function Status({ watch, due, now }) {
  const { t } = useTranslation();
  const gap = useCoverageGap();
  const label = t(`home.states.${watch.state}`);
  useAnnouncedChange(t("home.stateNow", { state: label }));
  const since = now - watch.lastCheckInAt;

  return (
    <Card style={styles.card}>
      {due && (
        <View style={styles.top}>
          <Badge
            large
            {...BADGES[watch.state]}
            label={label}
            style={styles.badge}
            testID="home-state"
          />
          {gap && (
            <Text center variant="label" tone="caution" testID="home-uncovered">
              {t("home.coverage.short")}
            </Text>
          )}
          <Text center testID="home-last-check-in">
            {since < MINUTE
              ? t("home.lastCheckInNow")
              : t("home.lastCheckIn", { duration: formatDuration(since) })}
          </Text>
        </View>
      )}
      <NextStep watch={watch} due={due} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACE.lg },
  top: { gap: SPACE.sm },
  badge: { alignSelf: "center" },
});
