import { formatted, list, object } from "@living-alone/rules/fields";
import { checkInSchema } from "@living-alone/rules/schemas";
import { fromIso, toIso } from "@living-alone/rules/time";

import { userFields, userView } from "../accounts/userView.js";
import { selectRows } from "../db/rows.js";
import { unauthorized } from "../http/errors.js";
import { digits, integer, listOf, maybeTime, pageSize, text, time } from "../http/schemas.js";
import { wordsFor } from "../locales/index.js";
import { storedCheckIns } from "./admit.js";
import { createTapRecorder } from "./record.js";

const tags = ["Check-ins"];
const PAGE_SIZE = 1000;

const record = object({
  id: text,
  at: time,
  tappedAt: time,
  source: text,
  localDate: text,
  timeZone: text,
  cursor: integer,
});

const recordView = (row) => ({ ...row, at: toIso(row.at), tappedAt: toIso(row.tappedAt) });

function findCheckIns(services, userId, { from, to, after, limit }) {
  let query = storedCheckIns(services).where("userId", "=", userId);
  if (from) query = query.where("localDate", ">=", from);
  if (to) query = query.where("localDate", "<=", to);
  if (after === undefined) return query.orderBy("at").execute();
  return query
    .where("cursor", ">", Number(after))
    .orderBy("cursor")
    .limit(pageSize(limit, PAGE_SIZE))
    .execute();
}

async function historyOf({ db }, userId) {
  const inOrder = async (table, start) =>
    (await selectRows(db, table, "userId", [userId])).sort((a, b) => a[start] - b[start]);
  return {
    pauses: (await inOrder("pauses", "startedAt")).map(({ id, startedAt, endedAt }) => ({
      id,
      startedAt: toIso(startedAt),
      endedAt: toIso(endedAt),
    })),
    alerts: (await inOrder("alerts", "warnedAt")).map(({ id, warnedAt, emergencyAt, endedAt }) => ({
      id,
      warnedAt: toIso(warnedAt),
      emergencyAt: toIso(emergencyAt),
      endedAt: toIso(endedAt),
    })),
  };
}

export function checkInRoutes(app, services) {
  const recordTap = createTapRecorder(services);

  app.post("/checkins", {
    config: { handsFree: true },
    schema: {
      tags,
      summary: "Check in. A voice or NFC token gets the message alone",
      body: checkInSchema,
      response: { 200: object({ ...userFields, checkIn: record, message: text }) },
    },
    async handler({ token, body }) {
      const handsFree = token.kind !== "device";
      const done = await recordTap({
        userId: token.userId,
        seenUser: token.user,
        id: body.id,
        at: fromIso(body.at),
        timeZone: body.timeZone,
        source: handsFree ? token.kind : body.source,
        handsFreeTokenId: handsFree ? token.id : null,
      });
      if (!done) throw unauthorized();
      const message = wordsFor(done.user.locale).checkIn.done;
      if (handsFree) return { message };
      return Object.assign(await userView(services, done.user, token), {
        checkIn: recordView(done.record),
        message,
      });
    },
  });

  app.get("/checkins", {
    schema: {
      tags,
      summary: "Check-ins by local date, or in order of arrival",
      querystring: object({
        from: formatted("date"),
        to: formatted("date"),
        after: digits,
        limit: digits,
      }),
      response: { 200: list(record) },
    },
    handler: async ({ token, query }) =>
      (await findCheckIns(services, token.userId, query)).map(recordView),
  });

  app.get("/history", {
    schema: {
      tags,
      summary: "Pauses and alerts, for the calendar",
      response: {
        200: object({
          pauses: listOf({ id: text, startedAt: time, endedAt: time }),
          alerts: listOf({ id: text, warnedAt: time, emergencyAt: maybeTime, endedAt: maybeTime }),
        }),
      },
    },
    handler: ({ token }) => historyOf(services, token.userId),
  });
}
