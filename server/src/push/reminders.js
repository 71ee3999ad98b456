import { deadlines } from "@living-alone/rules/timers";

import { changeAccount } from "../accounts/users.js";
import { updateRows } from "../db/rows.js";

/** The time of the reminder that a device should still be shown, or null. */
export const heldReminderAt = (user, now) =>
  user?.state === "reminded" && now >= deadlines(user).reminder ? user.remindedAt : null;

export const recordReceipt = (services, session, remindedAt) =>
  changeAccount(services, session.userId, async ({ db, now }) => {
    await updateRows(db, "tokens", [session.id], { lastReminderAt: remindedAt });
    await db
      .updateTable("alertEvents")
      .set({ status: "sent", sentAt: now, attempts: 1 })
      .where((eb) =>
        eb.and({
          userId: session.userId,
          channel: "push",
          status: "queued",
          createdAt: remindedAt,
        }),
      )
      .execute();
  });
