/** What taps do to their users: the rows to store, the progress and the timers. It writes nothing. */
import { randomUUID } from "node:crypto";

import { acceptTap, MERGE_WITHIN, mergeTarget } from "@living-alone/rules/checkIns";
import { canCredit, credit, recount, unlock } from "@living-alone/rules/energy";
import { checkIn as applyToTimers } from "@living-alone/rules/timers";

import { selectRows } from "../db/rows.js";
import { groupBy, pluck } from "../lib/collections.js";

export const storedCheckIns = ({ db }) =>
  db.selectFrom("checkIns").selectAll().where("cursor", "is not", null);

// It has every column from the start, because V8 is slow to add properties to a spread copy.
function unplacedRow(tap, user, now) {
  const { id = null, userId, source } = tap;
  const { at, tappedAt, timeZone, localDate } = acceptTap(
    { at: tap.at, timeZone: tap.timeZone ?? user.timeZone },
    now,
  );
  return { id, userId, source, at, tappedAt, timeZone, localDate, cursor: null, mergedInto: null };
}

/** The rows that these taps repeat, with those that they were merged into. */
export async function findRepeated({ db }, taps) {
  const sameId = await selectRows(db, "checkIns", "id", pluck(taps, "id"));
  return [...sameId, ...(await selectRows(db, "checkIns", "id", pluck(sameId, "mergedInto")))];
}

/** The rows that these check-ins may be merged into. */
async function findNear(work, checkIns, users) {
  // Nothing stored is later than the last check-in, so the usual tap needs no search.
  const crowded = checkIns.filter(({ userId, at }) => {
    const { lastCheckInAt } = users.get(userId);
    return lastCheckInAt !== null && at <= lastCheckInAt + MERGE_WITHIN;
  });
  if (crowded.length === 0) return [];
  const isNear = (eb, { userId, localDate, at }) =>
    eb.and([eb.and({ userId, localDate }), eb.between("at", at - MERGE_WITHIN, at + MERGE_WITHIN)]);
  return storedCheckIns(work)
    .where((eb) => eb.or(crowded.map((checkIn) => isNear(eb, checkIn))))
    .execute();
}

async function progressWith(work, user, row, unsaved) {
  const progress = JSON.parse(user.progress);
  if (row.mergedInto) return unlock(progress, row);
  if (canCredit(progress, row)) return credit(progress, row);
  const stored = await storedCheckIns(work).where("userId", "=", user.id).execute();
  return recount([...stored, ...unsaved.filter(({ cursor }) => cursor), row], progress.unlocked);
}

/** Takes one user's check-ins in turn. Gives the change to them, the new rows, and each one's record. */
async function admit(work, before, checkIns, relatives) {
  let user = before;
  let newest = null;
  const [rows, records] = [[], []];
  for (const checkIn of checkIns) {
    const known = [...relatives, ...rows];
    let row = known.find(({ id }) => id === checkIn.id);
    if (!row) {
      const stored = known.filter(({ cursor }) => cursor);
      const mergedInto = mergeTarget(checkIn, stored)?.id ?? null;
      const cursor = mergedInto ? null : user.checkInCount + 1;
      row = { ...checkIn, id: checkIn.id ?? randomUUID(), cursor, mergedInto };
      const progress = JSON.stringify(await progressWith(work, user, row, rows));
      user = { ...user, progress, checkInCount: cursor ?? user.checkInCount };
      if (!newest || (row.at - newest.at || row.tappedAt - newest.tappedAt) > 0) newest = row;
      if (checkIn.id || !mergedInto) rows.push(row);
    }
    records.push(known.find(({ id }) => id === row.mergedInto) ?? row);
  }
  // Only the newest moves the timers, or an older one's reminder would outlive its cycle.
  const change = newest ? applyToTimers(user, newest, work.now) : { watch: user, steps: [] };
  return { watch: change.watch, steps: change.steps, rows, records };
}

/** `users` is a map by id. Gives `{ watch, steps, rows, records }` for each of them. */
export async function admitTaps(work, users, taps, repeated) {
  const checkIns = taps
    .filter(({ userId }) => users.has(userId))
    .map((tap) => unplacedRow(tap, users.get(tap.userId), work.now));
  const checkInsOf = groupBy(checkIns, "userId");
  const relativesOf = groupBy([...repeated, ...(await findNear(work, checkIns, users))], "userId");
  const outcomes = [];
  for (const [id, user] of users) {
    outcomes.push(await admit(work, user, checkInsOf(id), relativesOf(id)));
  }
  return outcomes;
}
