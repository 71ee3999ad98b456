import { toIso } from "@living-alone/rules/time";

import { selectRows, upsertRow } from "../db/rows.js";
import { indexBy } from "../lib/collections.js";

const boundTo = (userId) => `medical/${userId}`;

export const saveMedical = ({ db, keys, now }, userId, profile) =>
  upsertRow(
    db,
    "medicalProfiles",
    { userId },
    { sealed: keys.seal(profile, boundTo(userId)), updatedAt: now },
  );

export const eraseMedical = ({ db }, userId) =>
  db.deleteFrom("medicalProfiles").where("userId", "=", userId).execute();

/**
 * Loads some users' sealed profiles, and gives a function that opens one: `{ profile }`,
 * null when none is held, or `{ unavailable: true }` when it is damaged. An alert must go either way.
 */
export async function medicalReader({ db, keys, log }, userIds) {
  const rows = indexBy(await selectRows(db, "medicalProfiles", "userId", userIds), "userId");
  return (userId) => {
    const row = rows.get(userId);
    if (!row) return null;
    try {
      const profile = keys.unseal(row.sealed, boundTo(userId));
      return { profile: { ...profile, updatedAt: toIso(row.updatedAt) } };
    } catch (err) {
      log.error({ err, userId }, "medical details could not be opened");
      return { unavailable: true };
    }
  };
}

export const readMedical = async (services, userId) =>
  (await medicalReader(services, [userId]))(userId);
