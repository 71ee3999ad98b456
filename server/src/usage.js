/** Rate limits. They are counted in the database, so they hold across servers and restarts. */
import { DAY, HOUR, MINUTE, SECOND } from "@living-alone/rules/time";

import { Refusal } from "./http/errors.js";

export const LIMITS = {
  codesPerNetwork: {
    most: 100,
    per: HOUR,
    code: "tooManyCodes",
    says: "100 sign-in codes an hour from one network",
  },
  codesPerAddress: { most: 10, per: DAY },
  codePace: { most: 1, per: MINUTE, code: "tooManyCodes", says: "one sign-in code a minute" },
  slowCodePace: {
    most: 1,
    per: HOUR,
    code: "tooManyCodes",
    says: "one sign-in code an hour, after 10 in a day",
  },
  invitations: { most: 20, per: DAY, code: "tooManyInvitations", says: "20 invitations a day" },
  tests: { most: 3, per: DAY, code: "tooManyTests", says: "3 test alerts a day" },
  unverifiedMail: {
    most: 6,
    per: DAY,
    code: "tooManyToAddress",
    says: "6 emails a day to an unconfirmed address",
  },
  notices: { most: 6, per: DAY },
  renewals: { most: 1, per: HOUR },
  declines: { most: 0, per: 30 * DAY },
};

/** A limit's subject is `{ userId?, email?, network? }`. Counts with a `userId` go with the account. */
const usageId = ({ keys }, name, { userId, email, network }) =>
  keys.hash(JSON.stringify(["usage", name, userId, email, network]));

/** Counts one use. Gives the count, and how long until the limit lifts if it is now exceeded. */
export async function countUse(work, name, subject) {
  const { db, now } = work;
  const { most, per } = LIMITS[name];
  const whileRunning = (eb, running, fresh) =>
    eb.case().when("usage.expiresAt", ">", now).then(running).else(eb.ref(fresh)).end();
  const { count, expiresAt } = await db
    .insertInto("usage")
    .values({
      id: usageId(work, name, subject),
      userId: subject.userId,
      count: 1,
      expiresAt: now + per,
    })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        count: whileRunning(eb, eb("usage.count", "+", 1), "excluded.count"),
        expiresAt: whileRunning(eb, eb.ref("usage.expiresAt"), "excluded.expiresAt"),
      })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  return { count, wait: count > most ? expiresAt - now : 0 };
}

/** Counts one use, or refuses. The refusal rolls back the transaction, and the count with it. */
export async function spend(work, name, subject) {
  const { wait } = await countUse(work, name, subject);
  if (wait === 0) return;
  const { code, says } = LIMITS[name];
  const retryAfterSeconds = Math.ceil(wait / SECOND);
  throw new Refusal(429, code, `The limit is ${says}.`, { retryAfterSeconds });
}

export const isCounted = async (work, name, subject) =>
  Boolean(
    await work.db
      .selectFrom("usage")
      .select("id")
      .where("id", "=", usageId(work, name, subject))
      .where("expiresAt", ">", work.now)
      .executeTakeFirst(),
  );

export const forgetUses = (work, name, subject) =>
  work.db
    .deleteFrom("usage")
    .where("id", "=", usageId(work, name, subject))
    .execute();
