import { randomInt, randomUUID } from "node:crypto";

import { SIGN_IN_CODE_DIGITS } from "@living-alone/rules/limits";
import { MINUTE } from "@living-alone/rules/time";

import { queueMail } from "../outbox/queue.js";
import { countUse, LIMITS, spend } from "../usage.js";
import { startSession } from "./tokens.js";
import { newUser } from "./users.js";

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;

const findByEmail = ({ db }, email) =>
  db.selectFrom("users").select(["id", "locale"]).where("email", "=", email).executeTakeFirst();

async function spendCode(work, email, network) {
  await spend(work, "codesPerNetwork", { network });
  const { count } = await countUse(work, "codesPerAddress", { email });
  const { most } = LIMITS.codesPerAddress;
  await spend(work, count > most ? "slowCodePace" : "codePace", { email });
  if (count === most) await countUse(work, "slowCodePace", { email });
}

export async function sendCode(work, { email, locale, network }) {
  const { db, keys, now } = work;
  await spendCode(work, email, network);
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, "0");
  const language = locale ?? (await findByEmail(work, email))?.locale ?? "en";
  const expiresAt = now + CODE_LIFETIME;
  await db
    .insertInto("signInCodes")
    .values({
      id: randomUUID(),
      addressHash: keys.hash(email),
      codeHash: keys.hash(`${email}/${code}`),
      locale: language,
      expiresAt,
    })
    .execute();
  queueMail(work, {
    template: "code",
    data: { to: email, locale: language, code },
    giveUpAt: expiresAt,
  });
}

export const forgetCodes = ({ db, keys }, email) =>
  db.deleteFrom("signInCodes").where("addressHash", "=", keys.hash(email)).execute();

/** Gives a token, or null. It does not throw, since the used try has to be committed. */
export async function redeemCode(work, { email, code }) {
  const { db, keys, now } = work;
  const live = await db
    .updateTable("signInCodes")
    .set((eb) => ({ tries: eb("tries", "+", 1) }))
    .where("addressHash", "=", keys.hash(email))
    .where("expiresAt", ">", now)
    .where("tries", "<", TRIES_PER_CODE)
    .returning(["codeHash", "locale"])
    .execute();
  const match = live.find(({ codeHash }) => codeHash === keys.hash(`${email}/${code}`));
  if (!match) return null;

  await forgetCodes(work, email);
  await db
    .insertInto("users")
    .values(newUser({ email, locale: match.locale, now }))
    .onConflict((conflict) => conflict.column("email").doNothing())
    .execute();
  return startSession(work, (await findByEmail(work, email)).id);
}
