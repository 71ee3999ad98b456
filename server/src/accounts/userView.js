import { ACHIEVEMENT_CODES, energyOn } from "@living-alone/rules/energy";
import { nullable, object } from "@living-alone/rules/fields";
import { localDate, toIso } from "@living-alone/rules/time";

import { isHandling, recipientsOf } from "../alerts/recipients.js";
import { integer, listOf, maybeText, maybeTime, text, time } from "../http/schemas.js";

const edge = object({ at: integer, timeZone: text });

export const userFields = {
  id: text,
  email: text,
  displayName: text,
  phone: maybeText,
  locale: text,
  timeZone: text,
  windowHours: integer,
  quietStart: maybeText,
  quietEnd: maybeText,
  state: text,
  lastCheckInAt: maybeTime,
  pausedUntil: maybeTime,
  resumedAt: maybeTime,
  warnedAt: maybeTime,
  emergencyAt: maybeTime,
  emergencyNotBefore: maybeTime,
  pushToken: maybeText,
  createdAt: time,
  now: time,
  energy: object({
    total: integer,
    today: integer,
    streakDays: integer,
    bestStreak: integer,
    lastCreditedDate: maybeText,
    recentDays: listOf({ date: text, streak: integer, first: edge, last: edge }),
  }),
  achievements: listOf({ code: text, unlockedAt: maybeTime }),
  alert: nullable(
    object({
      contacts: listOf({ contactId: text, name: text, told: maybeText, handledAt: maybeTime }),
    }),
  ),
};

async function alertView(services, user) {
  if (!user.alertId) return null;
  const recipients = await recipientsOf(services, [user.alertId]);
  return {
    contacts: recipients.map((recipient) => ({
      ...recipient,
      handledAt: isHandling(recipient, user) ? toIso(recipient.handledAt) : null,
    })),
  };
}

/** The answer of `GET /me`. */
export async function userView(services, user, token) {
  const now = services.clock.now();
  const progress = JSON.parse(user.progress);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    phone: user.phone,
    locale: user.locale,
    timeZone: user.timeZone,
    windowHours: user.windowHours,
    quietStart: user.quietStart,
    quietEnd: user.quietEnd,
    state: user.state,
    lastCheckInAt: toIso(user.lastCheckInAt),
    pausedUntil: toIso(user.pausedUntil),
    resumedAt: toIso(user.resumedAt),
    warnedAt: toIso(user.warnedAt),
    emergencyAt: toIso(user.emergencyAt),
    emergencyNotBefore: toIso(user.emergencyNotBefore),
    createdAt: toIso(user.createdAt),
    pushToken: token.pushToken,
    now: toIso(now),
    energy: {
      recentDays: progress.recentDays,
      ...energyOn(progress, localDate(now, user.timeZone)),
    },
    achievements: ACHIEVEMENT_CODES.map((code) => ({
      code,
      unlockedAt: toIso(progress.unlocked[code] ?? null),
    })),
    alert: await alertView(services, user),
  };
}
