import assert from "node:assert/strict";

import { linkIn } from "./remote.js";

/** Steps that users and contacts take, through the API and the emails, against any `clientFor`. */
export function peopleOf(server) {
  const mailTo = async (address, kind) =>
    (await server.mail()).filter((email) => email.to === address && (!kind || email.kind === kind));

  const press = (url, action) => server.call("POST", url, { form: { action } });

  const open = (url) => server.call("GET", url);

  async function addContact(user, { email, confirmed = true, ...fields }) {
    const added = await user.call("POST", "/contacts", {
      name: email.split("@")[0],
      email,
      ...fields,
    });
    assert.equal(added.status, 201, added.body.error?.message);
    const inviteUrl = linkIn((await mailTo(email, "invite")).at(-1), "invite");
    if (confirmed) {
      await press(inviteUrl, "confirm");
      // Left in the outbox, the user's notice of this would turn up among a test's later mail.
      await server.mail();
    }
    return {
      ...added.body,
      inviteUrl,
      mail: (kind) => mailTo(email, kind),
      /** The kinds of all their emails but invitations, in order. */
      heard: async () =>
        (await mailTo(email)).map(({ kind }) => kind).filter((kind) => kind !== "invite"),
      alertUrl: async (kind) => linkIn((await mailTo(email, kind)).at(-1), "alert"),
    };
  }

  /** One way into an account: a device's token, or a voice or NFC token. */
  function holderOf(token) {
    const call = (method, route, body) => server.call(method, route, { token, body });
    return {
      token,
      call,
      get: async (route) => (await call("GET", route)).body,
      checkIn: (fields) => call("POST", "/checkins", { source: "button", ...fields }),
    };
  }

  /** Signs a user up, with a 6 h window unless told otherwise. They have not checked in yet. */
  async function signUp(email = "mei@example.com", settings = {}) {
    const user = {
      email,
      ...holderOf(await server.signIn(email)),
      addContact: (fields) => addContact(user, fields),
      mail: (kind) => mailTo(email, kind),
    };
    const { body } = await user.call("PUT", "/me", {
      displayName: "Mei Lin",
      windowHours: 6,
      ...settings,
    });
    return Object.assign(user, { id: body.id });
  }

  /** A user who has just checked in, and their one verified contact. */
  async function watchedUser(contactFields = {}, settings = {}) {
    const user = await signUp(undefined, settings);
    const contact = await user.addContact({ email: "tom@example.com", ...contactFields });
    await user.checkIn();
    return { user, contact };
  }

  return { signUp, watchedUser, holderOf, mailTo, open, press };
}

/** An answer as "status code", such as "409 tooManyContacts", or as its status if it is no error. */
export const outcomeOf = ({ status, body }) =>
  body.error ? `${status} ${body.error.code}` : status;

/** Sends `count` requests at once, and counts each outcome. */
export async function atOnce(count, send) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const counts = {};
  for (const outcome of answers.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
