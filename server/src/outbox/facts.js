import { recipientsOf } from "../alerts/recipients.js";
import { selectRows } from "../db/rows.js";
import { groupBy, indexBy, pluck } from "../lib/collections.js";
import { medicalReader } from "../medical/profiles.js";
import { memoVersions } from "../memos/memos.js";

/** Loads what the writers in letters.js need for a batch, and gives a function from a row to its part. */
export async function loadFacts(work, rows) {
  const byId = async (table, ids) => indexBy(await selectRows(work.db, table, "id", ids), "id");
  const owners = (wanted) =>
    pluck(
      rows.filter(({ template }) => template === wanted),
      "userId",
    );

  const users = await byId("users", pluck(rows, "userId"));
  const contacts = await byId("contacts", pluck(rows, "contactId"));
  const recipients = await byId("recipients", pluck(rows, "recipientId"));
  const alerts = await byId(
    "alerts",
    pluck([...users.values(), ...recipients.values()], "alertId"),
  );
  const needingOpenRecipients = owners("resolved").map((id) => users.get(id));
  const openRecipients = groupBy(
    await recipientsOf(work, pluck(needingOpenRecipients, "alertId")),
    "userId",
  );
  const readMedical = await medicalReader(work, owners("emergency"));
  const memos = groupBy(await memoVersions(work, owners("emergency")), "userId");

  return ({ userId, contactId, recipientId }) => {
    const [user, recipient] = [users.get(userId), recipients.get(recipientId)];
    return {
      user,
      contact: contacts.get(contactId),
      recipient,
      alert: alerts.get(recipient?.alertId),
      openAlert: alerts.get(user?.alertId),
      openRecipients: openRecipients(userId),
      readMedical: () => readMedical(userId),
      memos: memos(userId),
    };
  };
}
