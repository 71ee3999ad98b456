/** Memos as the editor would write them, and as another phone of the same user would. */
import { statusOf } from "@living-alone/rules/memos/delivery";

import { putMemo } from "../../server/testing/memos";

import { newId } from "~/lib/random";
import { useContacts } from "~/stores/contacts";
import { useMemos } from "~/stores/memoList";
import { listMemos, openMemo, saveMemo } from "~/stores/memos";

export async function write({ id = newId(), title = "Keys", body, ...choice }) {
  const { revision } = await openMemo(id);
  await saveMemo(id, {
    text: body === undefined ? null : { title, body },
    choice,
    basedOn: revision,
  });
  return id;
}

/** Each listed memo as "status: body", with its problem in place of a body that can't be read. */
export async function listed() {
  await listMemos();
  const lines = useMemos.getState().memos.map(async (memo) => {
    const { text, problem } = await openMemo(memo.id);
    const status = statusOf(memo, useContacts.getState().contacts);
    return `${status}: ${problem ?? text?.body ?? "deleted"}`;
  });
  return (await Promise.all(lines)).sort();
}

export const bodiesOnServer = async (user) =>
  (await user.get("/memos")).map(({ body }) => body).sort();

export async function writeElsewhere(world, user, memo) {
  await world.advance(1000);
  return (await putMemo(user, memo)).id;
}
