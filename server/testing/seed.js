import { randomUUID } from "node:crypto";

import { DAY, SECOND } from "@living-alone/rules/time";
import { nextDueAt } from "@living-alone/rules/timers";
import { createSigner } from "fast-jwt";

import { newUser } from "../src/accounts/users.js";
import { insertRows } from "../src/db/rows.js";

const USERS_PER_TRANSACTION = 5000;

function account(index, now, fields) {
  const user = {
    ...newUser({ email: `user${index}@example.com`, locale: "en", now }),
    displayName: `User ${index}`,
    ...fields,
  };
  return {
    user: { ...user, dueAt: nextDueAt(user) },
    session: {
      id: randomUUID(),
      userId: user.id,
      kind: "device",
      createdAt: now,
      expiresAt: now + 180 * DAY,
    },
    contact: {
      id: randomUUID(),
      userId: user.id,
      name: `Contact ${index}`,
      email: `contact${index}@example.com`,
      locale: user.locale,
      shareMedical: 1,
      status: "verified",
      invitedAt: now,
    },
  };
}

/**
 * Writes users straight into the database, each with a session and a verified contact. `userFields`
 * gives the columns of user number `index`, such as `lastCheckInAt` and `windowHours`. Gives
 * `{ id, email, contactEmail, token }` for each index that `keep` accepts.
 */
export async function seedUsers(
  { database, keys },
  { count, first = 0, userFields = () => ({}), keep = () => true },
) {
  const now = Date.now();
  const sign = createSigner({ key: keys.signingKey, algorithm: "HS256" });
  const kept = [];
  for (let start = first; start < first + count; start += USERS_PER_TRANSACTION) {
    const length = Math.min(USERS_PER_TRANSACTION, first + count - start);
    const accounts = Array.from({ length }, (_, offset) =>
      account(start + offset, now, userFields(start + offset)),
    );
    await database.db.transaction().execute(async (db) => {
      await insertRows(
        db,
        "users",
        accounts.map(({ user }) => user),
      );
      await insertRows(
        db,
        "tokens",
        accounts.map(({ session }) => session),
      );
      await insertRows(
        db,
        "contacts",
        accounts.map(({ contact }) => contact),
      );
    });
    for (const { user, session, contact } of accounts.filter((_, offset) => keep(start + offset))) {
      const token = sign({
        sub: user.id,
        sid: session.id,
        exp: Math.floor(session.expiresAt / SECOND),
      });
      kept.push({ id: user.id, email: user.email, contactEmail: contact.email, token });
    }
  }
  return kept;
}
