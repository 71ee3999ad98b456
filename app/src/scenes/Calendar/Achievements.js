import { ACHIEVEMENT_CODES, progressOf, STREAK_GOALS } from "@living-alone/rules/energy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Row from "~/components/Row";
import Section from "~/components/Section";
import useEnergy from "~/hooks/useEnergy";
import useOnScreen from "~/hooks/useOnScreen";
import { formatDate } from "~/i18n/format";
import { useAchievements } from "~/stores/achievements";
import { useUser } from "~/stores/user";
import { RADIUS, SPACE, themedStyles } from "~/theme";

const ICONS = {
  streak3: "sprout",
  streak7: "flower",
  streak30: "tree",
  streak100: "forest",
  firstNfc: "nfc",
};

function Achievement({ code, unlockedAt, awaitsSync, streakDays }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goal = STREAK_GOALS[code];

  function detail() {
    if (unlockedAt) return t("calendar.achievements.unlocked", { date: formatDate(unlockedAt) });
    if (awaitsSync) return t("calendar.achievements.awaitsSync");
    if (!goal) return t("calendar.achievements.nfcHint");
    return t("calendar.achievements.progress", { days: streakDays, goal });
  }

  return (
    <Row
      accessible
      icon={ICONS[code]}
      tone={unlockedAt ? "safe" : "muted"}
      title={t(`calendar.achievements.names.${code}`)}
      detail={detail()}
      trailing={
        unlockedAt ? (
          <Icon name="check-decagram" tone="safe" />
        ) : (
          <Icon name="lock-outline" tone="muted" />
        )
      }
      testID={`achievement-${code}`}
    >
      {!unlockedAt && goal && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${Math.min(streakDays / goal, 1) * 100}%` }]} />
        </View>
      )}
    </Row>
  );
}

/** One shows as unlocked only once the server agrees, so that it never has to be taken back. */
export default function Achievements() {
  const { t } = useTranslation();
  const me = useOnScreen(useUser, (user) => user.me);
  const seen = useAchievements((achievements) => achievements.seen);
  const { streakDays, unlocked: expected } = useEnergy();
  const unlocked = { ...progressOf(me).unlocked, ...seen };
  return (
    <Section title={t("calendar.achievements.title")} icon="medal-outline">
      <Card rows>
        {ACHIEVEMENT_CODES.map((code) => (
          <Achievement
            key={code}
            code={code}
            unlockedAt={unlocked[code]}
            awaitsSync={code in expected}
            streakDays={streakDays}
          />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 8,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
  },
  bar: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
