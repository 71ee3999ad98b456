import { DAY } from "@living-alone/rules/time";

import { randomToken, TOKEN_LENGTH } from "../keys.js";

const LINK_LIFETIME = 7 * DAY;
// Until then a dead link can still say why it is dead.
const KEPT_AFTER_EXPIRY = 30 * DAY;

const PAGE_OF = { invite: "invite", warning: "alert", emergency: "alert", safe: "safe" };

/** A link's address, for an email, and the row to store. The row holds only a hash of the token. */
export function newLink({ keys, now, urlOf }, kind, { user, contact }) {
  const token = randomToken();
  const page = PAGE_OF[kind];
  const expiresAt = now + LINK_LIFETIME;
  return {
    url: urlOf(`/${page}/${token}`),
    linkRow: {
      id: keys.hash(token),
      userId: user.id,
      kind,
      contactId: contact?.id ?? null,
      alertId: page === "alert" ? user.alertId : null,
      lastCheckInAt: user.lastCheckInAt,
      expiresAt,
      pruneAt: page === "alert" ? null : expiresAt + KEPT_AFTER_EXPIRY,
    },
  };
}

/** The link with its user and contact as they are now, or undefined. */
export async function findLink({ db, keys }, page, token) {
  const byId = (table, id) =>
    db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();
  // Chat and mail programs take the punctuation or the Chinese words after a link for part of it.
  const link = await byId("links", keys.hash(token.slice(0, TOKEN_LENGTH)));
  if (PAGE_OF[link?.kind] !== page) return undefined;
  const user = await byId("users", link.userId);
  const contact = link.contactId && (await byId("contacts", link.contactId));
  return user && contact !== undefined ? { link, user, contact } : undefined;
}

export const killLinks = ({ db }, contactId) =>
  db.deleteFrom("links").where("contactId", "=", contactId).execute();

/** Lets the links of these users' alerts be pruned, now that the alerts are over. */
export const releaseAlertLinks = ({ db }, userIds) =>
  db
    .updateTable("links")
    .set((eb) => ({ pruneAt: eb("expiresAt", "+", KEPT_AFTER_EXPIRY) }))
    .where("userId", "in", userIds)
    .where("pruneAt", "is", null)
    .execute();
