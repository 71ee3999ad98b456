/** The medical details. The phone's copy is the one shown; the server has one while a contact shares. */
import { editProfile, joinTexts, mergeProfiles, same } from "@living-alone/rules/medical/merge";
import {
  emptyProfile,
  entriesOf,
  isEmptyProfile,
  listFields,
  NONE_KNOWN_FLAGS,
} from "@living-alone/rules/medical/profile";
import { medicalSchema } from "@living-alone/rules/medical/schema";
import { sharesMedical } from "@living-alone/rules/recipients";
import { check } from "@living-alone/rules/validation";
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { deleteDraft, deleteDrafts, readDrafts, writeDraft } from "~/db/medicalDrafts";
import { now } from "~/lib/clock";
import { refreshContacts, useContacts } from "~/stores/contacts";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";

const NOTHING_KEPT = {
  profile: emptyProfile(),
  /** The phone has something that the server's copy lacks. */
  unsent: false,
  /** This phone has seen the server's copy, or that there is none. Until then a blank proves nothing. */
  fetched: false,
  /** Different answers from two devices were combined, and the user has not looked them over. */
  combined: false,
};

/**
 * `drafts` maps a form's id to what was typed in it and not saved. `failure` is why the last sync
 * did not finish, and `releases` is null until read.
 */
export const useMedical = create(() => ({
  ...NOTHING_KEPT,
  drafts: {},
  failure: null,
  releases: null,
}));

const readKept = async (db) => (await readCached(db, "medical")) ?? NOTHING_KEPT;

export async function loadMedical({ db }) {
  useMedical.setState({ ...(await readKept(db)), drafts: await readDrafts(db) });
}

export const unloadMedical = () => useMedical.setState(useMedical.getInitialState());

// Starts from the database and not from memory, which may lack another tab's edit.
async function update(db, change) {
  const kept = await db.transaction(async (tx) => {
    const before = await readKept(tx);
    const after = { ...before, ...(await change(before, tx)) };
    await writeCached(tx, "medical", after);
    return after;
  });
  useMedical.setState(kept);
  return kept;
}

/** `onServer` is null when the server holds none. */
async function takeIn(db, onServer) {
  function change({ profile, combined }) {
    if (!onServer) return { unsent: !isEmptyProfile(profile), fetched: true };
    const merged = mergeProfiles(profile, onServer);
    return {
      profile: merged.profile,
      unsent: merged.serverLacks,
      fetched: true,
      combined: combined || merged.clashed,
    };
  }
  // Most syncs bring nothing new, and need no write.
  const kept = await readKept(db);
  return same(kept, { ...kept, ...change(kept) }) ? kept : update(db, change);
}

async function exchange({ db, api }) {
  const { contacts, known } = useContacts.getState();
  if (!known) return;
  if (!contacts.some(sharesMedical)) return takeIn(db, null);

  const onServer = await api.get("/medical").catch((error) => {
    if (error.code !== "notFound") throw error;
    return null;
  });
  const { profile, unsent } = await takeIn(db, onServer);
  // Should this cross another phone's upload, that phone finds its edit missing and sends it again.
  if (unsent) await takeIn(db, await api.put("/medical", profile));
}

export const syncMedical = syncTask("medical", async (account) => {
  try {
    await exchange(account);
    useMedical.setState({ failure: null });
  } catch (failure) {
    if (!account.signal.aborted) useMedical.setState({ failure });
    if (failure.code === "nobodyShares") await refreshContacts();
    throw failure;
  }
});

/** The field that keeps the server from taking `profile`. Two copies together can pass a limit. */
export function fieldOverLimit(profile) {
  const [path] = Object.keys(check(medicalSchema, profile).problems ?? {}).sort();
  return path?.split(".")[0];
}

const forgetDraft = (id) =>
  useMedical.setState(({ drafts: { [id]: _dropped, ...drafts } }) => ({ drafts }));

/** In memory at once, so that it outlives its form even when the write fails. */
export function keepDraft(id, draft) {
  useMedical.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } }));
  return writeDraft(currentAccount().db, id, draft);
}

export function dropDraft(id) {
  forgetDraft(id);
  return deleteDraft(currentAccount().db, id);
}

// The draft goes in the same transaction, or a killed app could offer to add the same entry again.
async function edit(changesTo, draftId) {
  await update(currentAccount().db, async ({ profile }, tx) => {
    if (draftId) await deleteDraft(tx, draftId);
    return { profile: editProfile(profile, changesTo(profile), now()), unsent: true };
  });
  if (draftId) forgetDraft(draftId);
  syncMedical();
}

/** `before` is what the form held when typing began, which a sync may have changed since. */
export const saveFields = (fields, { before = {}, draftId } = {}) =>
  edit((profile) => {
    const unseen = before.history === "" && fields.history && profile.history;
    return unseen ? { ...fields, history: joinTexts(profile.history, fields.history) } : fields;
  }, draftId);

/** Puts `entry` in the place of `old`. Without `old` it adds, and without `entry` it removes. */
export const saveEntry = (listName, { old, entry, draftId }) =>
  edit((profile) => {
    const entries = entriesOf(profile, listName);
    const isOld = (other) => Object.keys(old).every((field) => other[field] === old[field]);
    // Another device may have changed the old entry since, or removed it.
    const [index = entries.length] = old
      ? [entries.findIndex(isOld), entries.findIndex(({ name }) => name === old.name)].filter(
          (found) => found >= 0,
        )
      : [];
    entries.splice(index, 1, ...(entry ? [entry] : []));
    // Removing the last allergy must not bring back an earlier "none known".
    const flag = NONE_KNOWN_FLAGS[listName];
    return { ...listFields(listName, entries), ...(flag && { [flag]: false }) };
  }, draftId);

export const setNoneKnown = (listName, noneKnown) =>
  saveFields({ [NONE_KNOWN_FLAGS[listName]]: noneKnown });

export async function markReviewed() {
  await update(currentAccount().db, ({ profile }) => ({
    profile: editProfile(profile, {}, now()),
    unsent: true,
    combined: false,
  }));
  syncMedical();
}

/** An edit like any other, so that other phones follow it instead of uploading their copy again. */
export async function clearMedical() {
  await update(currentAccount().db, async ({ profile }, tx) => {
    await deleteDrafts(tx);
    return { profile: editProfile(profile, emptyProfile(), now()), unsent: true, combined: false };
  });
  useMedical.setState({ drafts: {} });
  syncMedical();
}

export async function refreshReleases() {
  const { db, api } = currentAccount();
  useMedical.setState({ releases: await readCached(db, "medicalReleases") });
  const releases = await api.get("/medical/releases");
  useMedical.setState({ releases });
  await writeCached(db, "medicalReleases", releases);
}
