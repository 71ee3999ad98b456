import { randomUUID } from "node:crypto";

import { DAY, SECOND } from "@living-alone/rules/time";
import { createSigner, createVerifier } from "fast-jwt";

import { selectRows, updateRows } from "../db/rows.js";
import { batched } from "../lib/batch.js";
import { indexBy } from "../lib/collections.js";
import { findUser } from "./users.js";

const SESSION_LIFETIME = 180 * DAY;

function signSession({ keys }, { id, userId }, now) {
  const sign = createSigner({ key: keys.signingKey, algorithm: "HS256", clockTimestamp: now });
  return sign({ sub: userId, sid: id, exp: Math.floor((now + SESSION_LIFETIME) / SECOND) });
}

export async function startSession(work, userId) {
  const { db, now } = work;
  const session = { id: randomUUID(), userId, kind: "device", createdAt: now };
  await db
    .insertInto("tokens")
    .values({ ...session, expiresAt: now + SESSION_LIFETIME })
    .execute();
  return signSession(work, session, now);
}

export async function renewSession(services, session) {
  const now = services.clock.now();
  await updateRows(services.db, "tokens", [session.id], {
    lastUsedAt: now,
    expiresAt: now + SESSION_LIFETIME,
  });
  return signSession(services, session, now);
}

/** The row of a voice or NFC token. Those are random, where a device's is a JWT. */
export const findHandsFreeToken = ({ db, keys }, token) =>
  db.selectFrom("tokens").selectAll().where("hash", "=", keys.hash(token)).executeTakeFirst();

export function createTokenReader(services) {
  const { db, database, keys, clock } = services;
  // Expiry is judged below, by the server's own clock.
  const verify = createVerifier({
    key: keys.signingKey,
    algorithms: ["HS256"],
    ignoreExpiration: true,
  });
  const findSessions =
    database.plainTaps?.findSessions ?? ((ids) => selectRows(db, "tokens", "id", ids));
  const findSession = batched(async (ids) => {
    const sessions = indexBy(await findSessions(ids), "id");
    return ids.map((id) => sessions.get(id));
  });
  const claimsOf = (token) => {
    try {
      return verify(token);
    } catch {
      return null;
    }
  };

  return {
    /** The row of a token of any kind, or undefined if it is not valid now. */
    async findToken(token) {
      if (!token.includes(".")) return findHandsFreeToken(services, token);
      const claims = claimsOf(token);
      return claims && claims.exp * SECOND > clock.now() ? findSession(claims.sid) : undefined;
    },
    async outlivedAccount(token) {
      const claims = claimsOf(token);
      return claims !== null && !(await findUser(services, claims.sub));
    },
  };
}
