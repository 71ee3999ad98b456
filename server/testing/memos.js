import { randomBytes, randomUUID } from "node:crypto";

import { sealEnvelope } from "@living-alone/rules/memos/envelope";

export const envelopeFor = async (user, memoId, { title = "Keys", body = "" } = {}) =>
  sealEnvelope(
    { title, body },
    { serverKey: await user.get("/memos/key"), userId: user.id, memoId, randomBytes },
  );

/** Seals and uploads a deliverable memo as the app does. Gives the answer, and the memo's `id`. */
export async function putMemo(user, { id = randomUUID(), contactIds, replaces, ...content } = {}) {
  const envelope = await envelopeFor(user, id, content);
  return { id, ...(await user.call("PUT", `/memos/${id}`, { ...envelope, contactIds, replaces })) };
}
