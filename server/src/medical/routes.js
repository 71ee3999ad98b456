import { object } from "@living-alone/rules/fields";
import { medicalSchema } from "@living-alone/rules/medical/schema";
import { sharesMedical } from "@living-alone/rules/recipients";
import { toIso } from "@living-alone/rules/time";

import { changeAccount } from "../accounts/users.js";
import { contactsOf } from "../contacts/contacts.js";
import { notFound, Refusal } from "../http/errors.js";
import { listOf, maybeTime, noContent, text, time } from "../http/schemas.js";
import { eraseMedical, readMedical, saveMedical } from "./profiles.js";

const tags = ["Medical details"];
const response = { 200: object({ ...medicalSchema.properties, updatedAt: time }) };

async function listReleases({ db }, userId) {
  const rows = await db
    .selectFrom("recipients")
    .innerJoin("alerts", "alerts.id", "recipients.alertId")
    .select(["contactId", "name", "emergencyAt", "medicalEmailedAt", "medicalOpenedAt"])
    .where("recipients.userId", "=", userId)
    .where((eb) =>
      eb.or([eb("medicalEmailedAt", "is not", null), eb("medicalOpenedAt", "is not", null)]),
    )
    .orderBy("emergencyAt", "desc")
    .orderBy("name")
    .execute();
  return rows.map((row) => ({
    contactId: row.contactId,
    contactName: row.name,
    emergencyAt: toIso(row.emergencyAt),
    emailedAt: toIso(row.medicalEmailedAt),
    openedAt: toIso(row.medicalOpenedAt),
  }));
}

export function medicalRoutes(app, services) {
  app.get("/medical", {
    schema: { tags, summary: "The server's copy of the medical details", response },
    async handler({ token }) {
      // A damaged copy counts as none, so that the phone uploads its own again.
      const { profile } = (await readMedical(services, token.userId)) ?? {};
      if (!profile) throw notFound();
      return profile;
    },
  });

  app.put("/medical", {
    schema: { tags, summary: "Replace the medical details", body: medicalSchema, response },
    handler: ({ token, body }) =>
      changeAccount(services, token.userId, async (work, user) => {
        if (!(await contactsOf(work, user.id)).some(sharesMedical)) {
          throw new Refusal(
            409,
            "nobodyShares",
            "Medical details are held only while a contact has sharing on.",
          );
        }
        await saveMedical(work, user.id, body);
        return { ...body, updatedAt: toIso(work.now) };
      }),
  });

  app.delete("/medical", {
    schema: { tags, summary: "Erase the server's copy", response: noContent },
    async handler({ token }, reply) {
      await changeAccount(services, token.userId, (work, user) => eraseMedical(work, user.id));
      return reply.code(204).send();
    },
  });

  app.get("/medical/releases", {
    schema: {
      tags,
      summary: "Who was sent the details, and whose link was opened",
      response: {
        200: listOf({
          contactId: text,
          contactName: text,
          emergencyAt: time,
          emailedAt: maybeTime,
          openedAt: maybeTime,
        }),
      },
    },
    handler: ({ token }) => listReleases(services, token.userId),
  });
}
