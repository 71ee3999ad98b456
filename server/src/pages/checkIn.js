import { deadlines } from "@living-alone/rules/timers";

import { findHandsFreeToken } from "../accounts/tokens.js";
import { personOf } from "../accounts/users.js";
import { recordTaps } from "../checkins/record.js";
import { transact } from "../work.js";
import { EXPIRED } from "./invitation.js";
import { sendPage } from "./sendPage.js";
import { checkInPage, notFoundPage, tagPage } from "./views/index.js";

const isUsed = ({ link, user }) => link.lastCheckInAt !== user.lastCheckInAt;

/** The user's own link, from a reminder email. It dies with the next check-in, however that is made. */
export const ownCheckIn = {
  page: "safe",

  act: (work, found, action) =>
    action === "checkin" && !found.expired && !isUsed(found)
      ? recordTaps(work, [{ userId: found.user.id, source: "notification" }])
      : undefined,

  show(services, found, { acted }) {
    if (found.expired) return EXPIRED;
    const { user } = found;
    const status = acted ? "done" : isUsed(found) ? "used" : "ready";
    const used = status === "used";
    // A dead link must not become a way to follow the user's later days.
    const person = { ...personOf(user), ...(used && { lastCheckInAt: null }) };
    return {
      status: used ? 410 : 200,
      view: checkInPage,
      model: { status, person, warningAt: used ? null : deadlines(user).warning },
    };
  },
};

/** Where an NFC tag leads on a phone without the app. */
export function tagRoutes(app, services) {
  app.route({
    method: ["GET", "POST"],
    url: "/tag/:token",
    async handler({ method, params, body }, reply) {
      const token = await findHandsFreeToken(services, params.token);
      if (token?.kind !== "nfc")
        return sendPage(services, reply, { status: 404, view: notFoundPage });
      const checksIn = method === "POST" && body?.action === "checkin";
      if (checksIn) {
        const tap = { userId: token.userId, source: "nfc", handsFreeTokenId: token.id };
        await transact(services, (work) => recordTaps(work, [tap]));
      }
      return sendPage(services, reply, {
        view: tagPage,
        model: { status: checksIn ? "done" : "ready" },
      });
    },
  });
}
