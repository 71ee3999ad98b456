/** The tokens by which a voice shortcut or an NFC tag checks in. */
import { SECOND, toIso } from "@living-alone/rules/time";
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { now } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { currentAccount, useSession } from "~/stores/session";

// Someone is standing at the tag, and one that we know counts without the answer.
const TOUCH_TIMEOUT = 3 * SECOND;

/** `tokens` is `[{ id, source, createdAt, lastUsedAt }]`, or null before they were fetched. */
export const useHandsFree = create(() => ({ tokens: null }));

useSession.subscribe(({ account }) => account || useHandsFree.setState({ tokens: null }));

const changeTokens = (change) =>
  useHandsFree.setState(({ tokens }) => ({ tokens: change(tokens ?? []) }));

/** The tags known to be this account's, as `[{ id, secret }]`, for when it is offline. */
const knownTags = async (db) => (await readCached(db, "tags")) ?? [];

async function changeKnownTags(db, change) {
  const before = await knownTags(db);
  const after = change(before);
  if (after.length !== before.length) await writeCached(db, "tags", after);
}

const rememberTag = (db, tag) =>
  changeKnownTags(db, (tags) => (tags.some(({ id }) => id === tag.id) ? tags : [...tags, tag]));

const keepTags = (db, keep) => changeKnownTags(db, (tags) => tags.filter(keep));

export async function refreshTokens() {
  const { db, api } = currentAccount();
  const before = useHandsFree.getState().tokens;
  const tokens = await api.get("/tokens");
  // An answer that crossed with a change may be from before it.
  if (useHandsFree.getState().tokens !== before) return refreshTokens();
  useHandsFree.setState({ tokens });
  return keepTags(db, (tag) => tokens.some(({ id }) => id === tag.id));
}

/** Resolves with `{ id, token, url }`. The server never gives the token again. */
export async function issueToken(source) {
  const { db, api } = currentAccount();
  const issued = await api.post("/tokens", { source }, { retries: 0 });
  const listed = { id: issued.id, source, createdAt: toIso(now()), lastUsedAt: null };
  changeTokens((tokens) => [...tokens, listed]);
  if (source === "nfc") await rememberTag(db, { id: issued.id, secret: issued.token });
  return issued;
}

export async function revokeToken(id) {
  const { db, api } = currentAccount();
  await api.delete(`/tokens/${id}`).catch((error) => {
    if (error.status !== 404) throw error;
  });
  changeTokens((tokens) => tokens.filter((token) => token.id !== id));
  await keepTags(db, (tag) => tag.id !== id);
}

export const secretOfTag = (url) =>
  /^https?:\/\/[^?#]+\/tag\/([\w-]+)$/.exec(url ?? "")?.[1] ?? null;

/** "ours"; "foreign", which includes revoked; or "unknown" while the server can't be asked. */
export async function whoseTag(secret) {
  const { db, api } = currentAccount();
  const report = (error) => logUnexpected(error, "tags");
  try {
    const options = { timeout: TOUCH_TIMEOUT, retries: 0 };
    const { id } = await api.post("/tokens/touch", { token: secret }, options);
    await rememberTag(db, { id, secret }).catch(report);
    return "ours";
  } catch (error) {
    if (error.isRefusal) {
      await keepTags(db, (tag) => tag.secret !== secret).catch(report);
      return "foreign";
    }
    return (await knownTags(db)).some((tag) => tag.secret === secret) ? "ours" : "unknown";
  }
}
