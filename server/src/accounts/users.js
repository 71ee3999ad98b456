import { randomUUID } from "node:crypto";

import { NO_PROGRESS } from "@living-alone/rules/energy";
import { isTimeZone } from "@living-alone/rules/time";
import { NEW_WATCH } from "@living-alone/rules/timers";

import { lockRows } from "../db/rows.js";
import { unauthorized } from "../http/errors.js";
import { transact } from "../work.js";

export const newUser = ({ email, locale, now }) => ({
  id: randomUUID(),
  email,
  displayName: "",
  phone: null,
  locale,
  timeZone: "UTC",
  quietStart: null,
  quietEnd: null,
  createdAt: now,
  ...NEW_WATCH,
  dueAt: null,
  alertId: null,
  checkInCount: 0,
  progress: JSON.stringify(NO_PROGRESS),
});

export const findUser = ({ db }, id) =>
  db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();

/** Whatever changes an account locks its user's row first, so changes to one account take turns. */
export const lockUsers = ({ db }, ids) => lockRows(db, "users", ids);

/** Runs `task(work, user)` in a transaction that holds the account, and tells its devices after. */
export const changeAccount = (services, userId, task) =>
  transact(services, async (work) => {
    const [user] = await lockUsers(work, [userId]);
    if (!user) throw unauthorized();
    work.changed.add(userId);
    return task(work, user);
  });

/** The user as others hear of them. Their phone number is for verified contacts alone. */
export const personOf = (user, { withPhone = false } = {}) => ({
  name: user.displayName || user.email,
  email: user.email,
  phone: withPhone ? user.phone : null,
  // An alert must go out even if the stored zone is one that this release does not know.
  timeZone: isTimeZone(user.timeZone) ? user.timeZone : "UTC",
  lastCheckInAt: user.lastCheckInAt,
});
