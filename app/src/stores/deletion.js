/** Remembers a request to delete the account, in case its answer never comes. */
import { IN_FLIGHT } from "@living-alone/rules/memos/delivery";
import { fromIso } from "@living-alone/rules/time";

import { readCached, writeCached } from "~/db/cache";
import { now } from "~/lib/clock";
import { logUnexpected } from "~/lib/logger";
import { useUser } from "~/stores/user";

const ASKED_AT = "deletionAskedAt";

// A full disk must not keep anyone from leaving.
const report = (error) => logUnexpected(error, "deletion");

export const noteDeletionAsked = ({ db }) => writeCached(db, ASKED_AT, now()).catch(report);

/** A request does not count once the account has been seen to outlive it. */
export async function askedForDeletion({ db }) {
  const askedAt = await readCached(db, ASKED_AT).catch(report);
  const lastSeenAlive = fromIso(useUser.getState().me?.now);
  return Boolean(askedAt) && lastSeenAlive < askedAt + IN_FLIGHT;
}
