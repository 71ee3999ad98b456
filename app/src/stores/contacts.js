/** Changes need the server, and reject when it can't be reached. */
import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { Failure } from "~/lib/failure";
import { currentAccount } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";

/** `known` is false until this device has had the list: an empty one then proves nothing. */
export const useContacts = create(() => ({ contacts: [], known: false }));

const held = () => useContacts.getState().contacts;

/** Whether the list differs. An equal one is left alone, since a change sets off other syncs. */
function show(contacts) {
  const same = useContacts.getState().known && JSON.stringify(contacts) === JSON.stringify(held());
  if (!same) useContacts.setState({ contacts, known: true });
  return !same;
}

async function keep(db, contacts) {
  if (show(contacts)) await writeCached(db, "contacts", contacts);
}

export async function loadContacts({ db }) {
  const before = held();
  const contacts = await readCached(db, "contacts");
  if (contacts && held() === before) show(contacts);
}

export const unloadContacts = () => useContacts.setState(useContacts.getInitialState());

export const refreshContacts = syncTask("contacts", async ({ db, api }) => {
  let before;
  let contacts;
  // An answer that crossed with a change may be from before it.
  do {
    before = held();
    contacts = await api.get("/contacts");
  } while (held() !== before);
  // Some networks answer in JSON of their own.
  if (!Array.isArray(contacts)) throw new Failure("unreachable");
  await keep(db, contacts);
});

async function keepAnswer(request) {
  const { db, api } = currentAccount();
  const contact = await request(api);
  const isNew = !held().some(({ id }) => id === contact.id);
  await keep(
    db,
    isNew ? [...held(), contact] : held().map((old) => (old.id === contact.id ? contact : old)),
  );
  return contact;
}

export const addContact = (fields) => keepAnswer((api) => api.post("/contacts", fields));

export const changeContact = (id, changes) =>
  keepAnswer((api) => api.put(`/contacts/${id}`, changes));

export async function removeContact(id) {
  const { db, api } = currentAccount();
  try {
    await api.delete(`/contacts/${id}`);
  } catch (error) {
    if (error.code !== "notFound") throw error;
  }
  await keep(
    db,
    held().filter((contact) => contact.id !== id),
  );
}

export async function inviteAgain(id) {
  await currentAccount().api.post(`/contacts/${id}/invite`, {}, { retries: 0 });
  refreshContacts();
}

/** Resolves with the contacts that it goes to. */
export async function sendTestAlert() {
  const { contactIds } = await currentAccount().api.post("/alerts/test", {}, { retries: 0 });
  return held().filter(({ id }) => contactIds.includes(id));
}
