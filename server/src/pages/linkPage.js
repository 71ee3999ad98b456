import { lockUsers } from "../accounts/users.js";
import { transact } from "../work.js";
import { findLink } from "./links.js";
import { sendPage } from "./sendPage.js";
import { notFoundPage } from "./views/index.js";

/**
 * Serves `/<page>/:token`. `act(work, found, action)` does what a form asks, holding the account.
 * `show(services, found, { acted, viewed })` says what to render, given what `act` returned; rights
 * are judged there, from the rows as they are at that moment.
 */
export function linkPage(app, services, { page, act, show }) {
  async function respond(request, reply, acted) {
    const link = await findLink(services, page, request.params.token);
    if (!link) return sendPage(services, reply, { status: 404, view: notFoundPage });
    const found = { ...link, expired: link.link.expiresAt <= services.clock.now() };
    const shown = await show(services, found, { acted, viewed: request.method !== "HEAD" });
    return sendPage(services, reply, { locale: (found.contact ?? found.user).locale, ...shown });
  }

  app.get(`/${page}/:token`, (request, reply) => respond(request, reply));

  app.post(`/${page}/:token`, async (request, reply) => {
    const acted = await transact(services, async (work) => {
      const unlocked = await findLink(work, page, request.params.token);
      if (!unlocked) return undefined;
      await lockUsers(work, [unlocked.user.id]);
      const found = await findLink(work, page, request.params.token);
      if (!found) return undefined;
      work.changed.add(found.user.id);
      return act(
        work,
        { ...found, expired: found.link.expiresAt <= work.now },
        request.body?.action,
      );
    });
    return respond(request, reply, acted);
  });
}
