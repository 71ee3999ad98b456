import { personOf } from "../accounts/users.js";
import { confirm, decline } from "../contacts/answers.js";
import { expiredPage, invitePage } from "./views/index.js";

export const EXPIRED = {
  status: 410,
  view: expiredPage,
  model: { canRenew: false, renewed: false, renewWaitSeconds: null },
};

export const invitation = {
  page: "invite",

  async act(work, { user, contact, expired }, action) {
    if (expired) return;
    if (action === "confirm") await confirm(work, user, contact);
    if (action === "decline") await decline(work, user, contact);
  },

  show(services, { user, contact, expired }) {
    if (expired) return EXPIRED;
    const { name, email } = personOf(user);
    return {
      view: invitePage,
      model: { person: { name, email }, contactName: contact.name, status: contact.status },
    };
  },
};
