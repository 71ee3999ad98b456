import { MAX_LENGTH, MAX_MEMOS } from "@living-alone/rules/limits";
import { BLANK_MEMO } from "@living-alone/rules/memos/delivery";
import { memoSchema } from "@living-alone/rules/schemas";
import { countCharacters, tidyParagraphs } from "@living-alone/rules/text";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import ErrorBanner from "~/components/ErrorBanner";
import FormField from "~/components/FormField";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import DeleteButton from "~/scenes/Memos/DeleteButton";
import Delivery from "~/scenes/Memos/Delivery";
import Standing from "~/scenes/Memos/Standing";
import useDraft from "~/scenes/Memos/useDraft";
import { confirm, showToast } from "~/stores/feedback";
import { useMemos } from "~/stores/memoList";
import { deleteMemo, saveMemo } from "~/stores/memos";
import { SPACE } from "~/theme";

function Counter({ text }) {
  const { t } = useTranslation();
  const [used, limit] = [countCharacters(tidyParagraphs(text)), MAX_LENGTH.memoBody];
  const figures = { used: used.toLocaleString("en"), limit: limit.toLocaleString("en") };
  return (
    <Text
      variant="caption"
      tone={used > limit ? "danger" : "muted"}
      style={styles.counter}
      testID="memo-counter"
    >
      {t(used > limit ? "memos.editor.over" : "memos.editor.counter", figures)}
    </Text>
  );
}

function DraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const { run, error } = useAction(async () => {
    const agreed = await confirm({
      title: t("memos.draft.question"),
      message: t("common.discard.message"),
      confirmLabel: t("memos.draft.discard"),
      destructive: true,
    });
    if (agreed) await onDiscard();
  });
  return (
    <>
      <Banner
        tone="caution"
        icon="pencil-outline"
        message={t("memos.draft.restored")}
        action={{ label: t("memos.draft.discard"), onPress: run, testID: "memo-discard" }}
        testID="memo-draft"
      />
      <ErrorBanner message={error} />
    </>
  );
}

function editOf(start, { title, body }, choice) {
  const text = title === start.title && body === start.body ? null : { title, body };
  const differs = text !== null || Object.keys(choice).length > 0;
  return { differs, text, choice: { ...start.pinned, ...choice }, basedOn: start.basedOn };
}

const isFull = ({ memos }) => memos?.filter(({ deleted }) => !deleted).length >= MAX_MEMOS;

/** `opened` is from `openMemo`. `memo` is its entry in the list, which follows the server. */
export default function Form({ id, memo, opened, idea }) {
  const { t } = useTranslation();
  const [start] = useState({
    ...(opened.text ?? { title: idea ? t(`memos.ideas.${idea}.title`) : "", body: "" }),
    basedOn: opened.draft?.text ? opened.draft.basedOn : opened.revision,
    // What is typed into a private memo stays private, whatever another phone decides meanwhile.
    pinned: memo?.deliver ? {} : { deliver: false },
  });
  // Only what the user changed, so that saving can't undo another phone's making it private.
  const [choice, setChoice] = useState(opened.draft?.choice ?? {});
  const unchanged = { ...(memo ?? BLANK_MEMO), ...start.pinned };
  const { deliver, contactIds } = { ...unchanged, ...choice };
  const noRoom = useMemos(isFull) && !memo;

  const form = useSchemaForm({
    schema: memoSchema,
    defaultValues: opened.draft?.text ?? start,
    async save(text) {
      const edit = editOf(start, form.getValues(), choice);
      // Saving is also how the user says that they have read a notice.
      if (edit.differs || !memo || memo.withdrawn || memo.copyOf) {
        const checked = { ...edit, text: edit.text || !memo ? text : null };
        await keeper.endWith(() => saveMemo(id, checked));
      } else await keeper.endWith(keeper.discard);
      close();
      showToast(t("common.saved"));
    },
  });

  const [title, body] = useWatch({ control: form.control, name: ["title", "body"] });
  const draft = useMemo(() => {
    const { differs, ...edit } = editOf(start, { title, body }, choice);
    return differs ? edit : null;
  }, [start, title, body, choice]);
  const keeper = useDraft(id, draft);
  const close = useLeaveGuard(keeper.failed);

  function choose(change) {
    const entries = Object.entries({ ...choice, ...change });
    setChoice(Object.fromEntries(entries.filter(([field, value]) => value !== unchanged[field])));
  }

  async function closeAfter(action) {
    await keeper.endWith(action);
    close();
  }

  const footer = (
    <>
      <ErrorBanner message={keeper.failed && !form.error && t("memos.draft.failed")} />
      <SubmitButton form={form} disabled={noRoom} testID="memo-save" />
    </>
  );
  return (
    <Screen testID="memo-screen" footer={footer}>
      <ErrorBanner message={noRoom && !form.busy && t("memos.editor.full", { limit: MAX_MEMOS })} />
      <Standing memo={memo} />
      {opened.draft && <DraftNotice onDiscard={() => closeAfter(keeper.discard)} />}
      <FormField
        control={form.control}
        name="title"
        label={t("memos.editor.name")}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("body")}
        testID="memo-title"
      />
      <View>
        <FormField
          control={form.control}
          name="body"
          label={t("memos.editor.body")}
          placeholder={idea && t(`memos.ideas.${idea}.prompt`)}
          autoComplete="off"
          multiline
          style={styles.body}
          testID="memo-body"
        />
        <Counter text={body} />
      </View>
      <Delivery deliver={deliver} contactIds={contactIds} onChange={choose} />
      {opened.text && (
        <DeleteButton memo={memo} onDelete={() => closeAfter(() => deleteMemo(id))} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200, maxHeight: 320 },
  counter: { textAlign: "right", paddingTop: SPACE.xs },
});
