import { takesMail } from "@living-alone/rules/recipients";

import { changeAccount } from "../accounts/users.js";
import { cutOff, queueInvitation } from "../contacts/contacts.js";
import { updateRows } from "../db/rows.js";

/** No contact has seen what went to the trial inbox, so each is invited in earnest. */
export async function inviteTrialContacts(services) {
  const fromTrial = (db) =>
    db.selectFrom("contacts").selectAll().where("trialSince", "is not", null);
  for (const { id, userId } of await fromTrial(services.db).execute()) {
    await changeAccount(services, userId, async (work) => {
      // Another server may have started at the same moment.
      const contact = await fromTrial(work.db).where("id", "=", id).executeTakeFirst();
      if (!contact) return;
      await cutOff(work, contact);
      if (takesMail(contact)) await queueInvitation(work, contact);
      else await updateRows(work.db, "contacts", [id], { trialSince: null });
    });
  }
}
