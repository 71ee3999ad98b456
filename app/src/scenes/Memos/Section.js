import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ErrorBanner from "~/components/ErrorBanner";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { describeError } from "~/i18n/errors";
import { formatWhen } from "~/i18n/format";
import MemoRow from "~/scenes/Memos/MemoRow";
import { useMemos } from "~/stores/memoList";
import { listMemos } from "~/stores/memos";

const SHOWN = 3;
const IDEAS = { pets: "paw", papers: "file-document-outline", keys: "key-outline" };

function Ideas() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text testID="memos-empty">{t("memos.empty")}</Text>
      <Card rows>
        {Object.entries(IDEAS).map(([idea, icon]) => (
          <Row
            key={idea}
            icon={icon}
            title={t(`memos.ideas.${idea}.title`)}
            detail={t(`memos.ideas.${idea}.prompt`)}
            onPress={() => navigation.navigate("NewMemo", { idea })}
            testID={`memos-idea-${idea}`}
          />
        ))}
      </Card>
    </>
  );
}

function BackupRows({ memos, backup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kept = memos.filter(({ deleted }) => !deleted);
  const { length: count } = kept.filter(
    (memo) => !memo.deliver && memo.revision > (backup?.revision ?? 0),
  );
  const last = backup && t("memos.backup.last", { when: formatWhen(backup.at) });
  return (
    <Card rows>
      {kept.length > 0 && (
        <Row
          icon="shield-key-outline"
          title={t("memos.backup.title")}
          detail={count > 0 ? t("memos.backup.due", { count }) : last}
          onPress={() => navigation.navigate("MemoBackup")}
          testID="memos-backup"
        />
      )}
      <Row
        icon="backup-restore"
        title={t("memos.restore.title")}
        onPress={() => navigation.navigate("MemoRestore")}
        testID="memos-restore"
      />
    </Card>
  );
}

function Overview({ memos, newDrafts, backup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const all = [...newDrafts, ...memos];
  return (
    <>
      {all.length === 0 ? (
        <Ideas />
      ) : (
        <Card rows>
          {all.slice(0, SHOWN).map((memo) => (
            <MemoRow key={memo.id} memo={memo} />
          ))}
          <Row
            icon="magnify"
            title={t("memos.all", { count: all.length })}
            onPress={() => navigation.navigate("Memos")}
            testID="memos-all"
          />
        </Card>
      )}
      <Button
        icon="plus"
        label={t("memos.write")}
        onPress={() => navigation.navigate("NewMemo")}
        testID="memos-write"
      />
      <BackupRows memos={memos} backup={backup} />
    </>
  );
}

export default function MemosSection() {
  const { t } = useTranslation();
  const { error, ...list } = useMemos();
  const navigation = useNavigation();
  useEffect(() => {
    listMemos();
    // The tab is drawn before it is opened, and the keystore may have been locked then.
    return navigation.addListener("focus", () => useMemos.getState().error && listMemos());
  }, [navigation]);
  return (
    <Section icon="notebook-outline" title={t("memos.title")} testID="memos-section">
      <ErrorBanner
        message={error && describeError(error)}
        action={{ label: t("common.tryAgain"), onPress: listMemos }}
      />
      {list.memos && <Overview {...list} />}
    </Section>
  );
}
