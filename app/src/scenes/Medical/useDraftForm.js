import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import useSchemaForm from "~/hooks/useSchemaForm";
import { t } from "~/i18n";
import { logUnexpected } from "~/lib/logger";
import { draftIdOf, PARTS } from "~/scenes/Medical/parts";
import { confirm, showToast } from "~/stores/feedback";
import { dropDraft, keepDraft, useMedical } from "~/stores/medical";

const changedIn = (values, before) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== before[name]));

/**
 * A form of `useSchemaForm` whose every keystroke is kept as a draft, and put back when it is opened
 * again. A draft is never sent: half a dose would be worse than none.
 *
 * `target` is `{ part, entry? }` and `saved` its values. `save(values, { changed, before, draftId })`
 * also gets the names of the fields that were typed in, and what those held before.
 */
export default function useDraftForm({ target, saved, save }) {
  const navigation = useNavigation();
  const draftId = draftIdOf(target);
  const hasDraft = useMedical(({ drafts }) => draftId in drafts);
  const [unkept, setUnkept] = useState(false);
  const [{ before, typed }] = useState(() => {
    const draft = useMedical.getState().drafts[draftId];
    return { before: { ...saved, ...draft?.before }, typed: draft?.typed };
  });

  const form = useSchemaForm({
    schema: PARTS[target.part].schema,
    defaultValues: { ...before, ...typed },
    save(values) {
      const changed = Object.keys(changedIn(form.getValues(), before));
      return save(values, { changed, before, draftId });
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    let last = JSON.stringify(typed ?? {});
    async function keep({ values }) {
      const changes = changedIn(values, before);
      const names = Object.keys(changes);
      const was = Object.fromEntries(names.map((name) => [name, before[name]]));
      // The form also reports its own submission, which must not bring the draft back.
      if (JSON.stringify(changes) === last) return;
      last = JSON.stringify(changes);
      try {
        if (names.length === 0) await dropDraft(draftId);
        else await keepDraft(draftId, { target, before: was, typed: changes });
        setUnkept(false);
      } catch (error) {
        logUnexpected(error, "medical");
        setUnkept(true);
      }
    }
    return subscribe({ formState: { values: true }, callback: keep });
  }, [subscribe, before, typed, draftId, target]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (draftId in useMedical.getState().drafts) {
          showToast(t("medical.draft.left"), { tone: "caution" });
        }
      }),
    [navigation, draftId],
  );

  async function discard() {
    const agreed = await confirm({
      title: t("medical.draft.discardQuestion"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      destructive: true,
    });
    if (!agreed) return;
    await dropDraft(draftId);
    navigation.goBack();
  }

  return {
    ...form,
    error: form.error ?? (unkept ? t("medical.draft.unkept") : null),
    restored: hasDraft && Boolean(typed),
    hasDraft,
    draftId,
    discard,
  };
}
