import { groupsOf } from "@living-alone/rules/memos/recoveryCode";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import ErrorBanner from "~/components/ErrorBanner";
import Loading from "~/components/Loading";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import { describeError } from "~/i18n/errors";
import { momentAt } from "~/i18n/format";
import { now } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { saveFile } from "~/lib/saveFile";
import { confirm } from "~/stores/feedback";
import { makeBackup, recoveryCode } from "~/stores/memoBackup";

const spaced = (code) => groupsOf(code).join(" ");

function CodeCard({ code }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="label">{t("memos.code")}</Text>
      <Text variant="title" center selectable style={styles.code} testID="backup-code">
        {spaced(code)}
      </Text>
      <Text tone="muted">{t("memos.backup.keepCode")}</Text>
    </Card>
  );
}

function Steps({ code, used, onRenewed }) {
  const { t } = useTranslation();

  const [made, setMade] = useState(null);

  const isWrittenDown = async () =>
    used ||
    made ||
    confirm({
      title: t("memos.backup.writtenQuestion"),
      message: `${spaced(code)}\n\n${t("memos.backup.keepCode")}`,
      confirmLabel: t("memos.backup.written"),
      cancelLabel: t("memos.backup.notYet"),
    });

  const saving = useAction(async () => {
    if (!(await isWrittenDown())) return;
    const name = `memo-backup-${momentAt(now()).format("YYYY-MM-DD")}.txt`;
    const keep = (text) => saveFile({ name, mimeType: "text/plain", text });
    setMade({ name, ...(await makeBackup({ code, note: t("memos.backup.note"), keep })) });
  });
  const renew = useAction(async () => {
    const agreed = await confirm({
      title: t("memos.backup.renew.question"),
      message: t("memos.backup.renew.message"),
      confirmLabel: t("memos.backup.renew.action"),
    });
    if (agreed) onRenewed(await recoveryCode({ renew: true }));
  });

  const footer = (
    <SubmitButton
      form={saving}
      icon="content-save-outline"
      label={t("memos.backup.save")}

      testID="backup-save"
    />
  );
  return (
    <Screen news={made} testID="backup-screen" footer={footer}>
      {made && (
        <Banner
          tone={made.unreadable > 0 ? "caution" : "safe"}
          role="alert"
          title={t("memos.backup.made", { count: made.count })}
          message={t(made.unreadable > 0 ? "memos.backup.leftOut" : "memos.backup.keepFile", made)}
          testID="backup-made"
        />
      )}
      <Text>{t("memos.backup.explanation")}</Text>
      <CodeCard code={code} />
      {used && <Button kind="quiet" label={t("memos.backup.renew.action")} onPress={renew.run} />}
      <ErrorBanner message={renew.error} />
    </Screen>
  );
}

export default function Backup() {
  const [recovery, setRecovery] = useState(null);
  useEffect(() => {
    recoveryCode().then(setRecovery, (error) => {
      logUnexpected(error, "backup");
      setRecovery({ error });
    });
  }, []);
  if (recovery?.code) return <Steps key={recovery.code} {...recovery} onRenewed={setRecovery} />;
  return (
    <Screen>
      {recovery ? <ErrorBanner message={describeError(recovery.error)} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2, lineHeight: 40 } });
