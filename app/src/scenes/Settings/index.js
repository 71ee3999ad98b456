import { isVerified } from "@living-alone/rules/recipients";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import Section from "~/components/Section";
import useAction from "~/hooks/useAction";
import useWatch from "~/hooks/useWatch";
import { formatClockTime, formatWhen } from "~/i18n/format";
import HandsFreeSection from "~/scenes/HandsFree/Section";
import { signOutOtherDevices } from "~/stores/account";
import { useContacts } from "~/stores/contacts";
import { confirm, showToast } from "~/stores/feedback";

export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const { me, watch } = useWatch();
  const contacts = useContacts((store) => store.contacts);
  const leadsTo = (screen, id) => ({
    onPress: () => navigation.navigate(screen),
    testID: `settings-${id}`,
  });

  const signOutOthers = useAction(async () => {
    const agreed = await confirm({
      title: t("settings.others.question"),
      message: t("settings.others.message"),
      confirmLabel: t("settings.others.title"),
    });
    if (!agreed) return;
    await signOutOtherDevices();
    showToast(t("settings.others.done"));
  });

  const quietHours = me.quietStart
    ? t("settings.quiet.range", {
        start: formatClockTime(me.quietStart),
        end: formatClockTime(me.quietEnd),
      })
    : t("common.off");
  const pause =
    watch.state === "paused"
      ? t("settings.pause.until", { when: formatWhen(watch.pausedUntil) })
      : t("settings.pause.summary");

  return (
    <Screen testID="settings-screen">
      <Section title={t("settings.sections.monitoring")}>
        <Card rows>
          <Row
            icon="timer-sand"
            title={t("settings.window.title")}
            detail={t("settings.window.hours", { count: me.windowHours })}
            {...leadsTo("Window", "window")}
          />
          <Row
            icon="account-multiple-outline"
            title={t("contacts.title")}
            detail={t(contacts.length > 0 ? "contacts.summary" : "contacts.empty.title", {
              verified: contacts.filter(isVerified).length,
              total: contacts.length,
            })}
            {...leadsTo("Contacts", "contacts")}
          />
          <Row
            icon="weather-night"
            title={t("settings.quiet.title")}
            detail={quietHours}
            {...leadsTo("QuietHours", "quiet-hours")}
          />
          <Row
            icon="pause-circle-outline"
            title={t("settings.pause.title")}
            detail={pause}
            {...leadsTo("Pause", "pause")}
          />
          <Row
            icon="history"
            title={t("contacts.history.title")}
            {...leadsTo("AlertHistory", "history")}
          />
        </Card>
      </Section>
      <HandsFreeSection />
      <Section title={t("settings.sections.account")}>
        <Card rows>
          <Row
            icon="account-outline"
            title={me.displayName || t("settings.profile.title")}
            detail={me.email}
            {...leadsTo("Profile", "profile")}
          />
          <Row
            icon="web"
            title={t("settings.language.title")}
            detail={t("common.languageName")}
            {...leadsTo("Language", "language")}
          />
          <Row
            icon="logout"
            title={t("settings.signOut.title")}
            {...leadsTo("SignOut", "sign-out")}
          />
          <Row
            icon="cellphone-remove"
            title={t("settings.others.title")}
            onPress={signOutOthers.run}
            busy={signOutOthers.busy}
            error={signOutOthers.error}
            testID="settings-sign-out-others"
          />
          <Row
            icon="delete-outline"
            tone="danger"
            title={t("settings.delete.title")}
            {...leadsTo("DeleteAccount", "delete")}
          />
        </Card>
      </Section>
    </Screen>
  );
}
