import { MAX_MEMOS } from "@living-alone/rules/limits";
import { BLANK_MEMO } from "@living-alone/rules/memos/delivery";
import { memoSchema } from "@living-alone/rules/schemas";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ErrorBanner from "~/components/ErrorBanner";
import Screen from "~/components/Screen";
import SubmitButton from "~/components/SubmitButton";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import DeleteMemo from "~/scenes/Memos/DeleteMemo";
import Delivery from "~/scenes/Memos/Delivery";
import Standing from "~/scenes/Memos/Standing";
import TextFields from "~/scenes/Memos/TextFields";
import useDraft from "~/scenes/Memos/useDraft";
import { confirm, showToast } from "~/stores/feedback";
import { useMemos } from "~/stores/memoList";
import { deleteMemo, saveMemo } from "~/stores/memos";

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
    instant: true,
    async save(text) {
      const edit = editOf(start, form.getValues(), choice);
      // Saving is also how the user says that they have read a notice.
      if (edit.differs || !memo || memo.withdrawn || memo.copyOf) {
        const checked = { ...edit, text: edit.text || !memo ? text : null };
        await keeper.endWith(() => saveMemo(id, checked));
      } else await keeper.endWith(keeper.discard);
      showToast(t("common.saved"));
      // Leaving draws the screen behind again, which the answer to the tap need not wait for.
      await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
      close();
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
      <ErrorBanner message={noRoom && t("memos.editor.full", { limit: MAX_MEMOS })} />
      <Standing memo={memo} />
      {opened.draft && <DraftNotice onDiscard={() => closeAfter(keeper.discard)} />}
      <TextFields control={form.control} setFocus={form.setFocus} idea={idea} />
      <Delivery deliver={deliver} contactIds={contactIds} onChange={choose} />
      {opened.text && <DeleteMemo memo={memo} onDelete={() => closeAfter(() => deleteMemo(id))} />}
    </Screen>
  );
}
