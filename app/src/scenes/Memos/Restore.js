import { MAX_BACKUP_BYTES, readBackupFile } from "@living-alone/rules/memos/backup";
import { CODE_LENGTH, readRecoveryCode } from "@living-alone/rules/memos/recoveryCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorBanner from "~/components/ErrorBanner";
import Row from "~/components/Row";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import { announce } from "~/lib/announce";
import { pickFile } from "~/lib/pickFile";
import { restoreBackup } from "~/stores/memoBackup";

const headlineOf = (count, t) =>
  t(count > 0 ? "memos.restore.done" : "memos.restore.nothing", { count });

function Done({ restored, skipped, onClose }) {
  const { t } = useTranslation();
  const details = [
    restored > 0 && t("memos.restore.arePrivate"),
    skipped > 0 && t("memos.restore.skipped", { count: skipped }),
  ];
  return (
    <Screen
      footer={<Button label={t("common.dismiss")} onPress={onClose} testID="restore-close" />}
    >
      <EmptyState
        icon="check-circle-outline"
        title={headlineOf(restored, t)}
        message={details.filter(Boolean).join("\n")}
        testID="restore-done"
      />
    </Screen>
  );
}

export default function Restore({ navigation }) {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);
  const [typed, setTyped] = useState("");
  const [outcome, setOutcome] = useState(null);

  const pick = useAction(async () => {
    const picked = await pickFile({ maxBytes: MAX_BACKUP_BYTES });
    if (!picked) return;
    const { name, bytes } = picked;
    setFile({ name, ...(bytes ? readBackupFile(bytes) : { problem: "notABackup" }) });
    setOutcome(null);
  });
  const restore = useAction(async () => {
    const read = readRecoveryCode(typed);
    const result = read.code ? await restoreBackup(file.backup, read.code) : read;
    if (result.problem === "damaged") return setFile({ name: file.name, problem: "damaged" });
    if (!result.problem) announce(headlineOf(result.restored, t));
    setOutcome(result);
  });

  if (outcome && !outcome.problem) return <Done {...outcome} onClose={navigation.goBack} />;

  const describe = ({ problem, length }) =>
    problem && t(`memos.restore.problems.${problem}`, { length, expected: CODE_LENGTH });
  const footer = file?.backup ? (
    <SubmitButton form={restore} label={t("memos.restore.action")} testID="restore-submit" />
  ) : (
    <Button
      icon="folder-open-outline"
      label={t("memos.restore.pick")}
      busy={pick.busy}
      onPress={pick.run}
      testID="restore-pick"
    />
  );
  return (
    <Screen testID="restore-screen" footer={footer}>
      <Text>{t("memos.restore.explanation")}</Text>
      {file && (
        <Card rows>
          <Row
            icon="file-lock-outline"
            title={file.name}
            detail={t("memos.restore.pickOther")}
            onPress={pick.run}
            testID="restore-file"
          />
        </Card>
      )}
      <ErrorBanner message={pick.error || (file && describe(file))} />
      {file?.backup && (
        <TextField
          label={t("memos.code")}
          help={t("memos.restore.codeHelp", { expected: CODE_LENGTH })}
          error={outcome ? describe(outcome) : undefined}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          multiline
          submitBehavior="blurAndSubmit"
          onSubmitEditing={restore.run}
          style={{ minHeight: 84 }}
          testID="restore-code"
        />
      )}
    </Screen>
  );
}
