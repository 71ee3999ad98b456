import { DAY, SECOND } from "@living-alone/rules/time";
import { jwtDecode } from "jwt-decode";

import { readCached, writeCached } from "~/db/cache";
import { currentLanguage } from "~/i18n";
import { now } from "~/lib/clock";
import { phoneTimeZone } from "~/lib/timeZone";
import { SECRET_KEYS } from "~/storage/keys";
import { writeSecret } from "~/storage/secrets";
import { syncCalendar } from "~/stores/calendar";
import { refreshContacts, useContacts } from "~/stores/contacts";
import { syncMedical } from "~/stores/medical";
import { syncMemos } from "~/stores/memos";
import { useSession } from "~/stores/session";
import { syncTask } from "~/stores/syncTask";
import { sendTaps } from "~/stores/taps";
import { changeUser, refreshUser } from "~/stores/user";

const RENEW_WITH_LEFT = 170 * DAY;

const renewToken = syncTask("token", async ({ api }) => {
  if (jwtDecode(useSession.getState().token).exp * SECOND - now() > RENEW_WITH_LEFT) return;
  const { token } = await api.post("/auth/refresh");
  useSession.setState({ token });
  await writeSecret(SECRET_KEYS.token, token);
});

/**
 * Tells the server this device's language and zone when they change here. Were they compared with
 * the server's instead, two devices that differ would overwrite each other for ever.
 */
export const reportDevice = syncTask("device", async ({ db }) => {
  const device = { locale: currentLanguage(), timeZone: phoneTimeZone() };
  const reported = await readCached(db, "reported");
  const changed = Object.entries(device).filter(
    ([field, value]) => value && value !== reported?.[field],
  );
  if (changed.length === 0) return;
  await changeUser(Object.fromEntries(changed));
  await writeCached(db, "reported", device);
});

// Who the contacts are decides what the server may hold.
const syncShared = () => Promise.all([syncMedical(), syncMemos()]);

useContacts.subscribe(() => {
  if (useSession.getState().status === "open") syncShared();
});

/** Brings everything up to date, taps first. Never rejects; resolves with whether all of it worked. */
export async function sync() {
  const sent = await sendTaps();
  const results = await Promise.all([
    refreshUser().then(async (fresh) => fresh && (await reportDevice()) && renewToken()),
    refreshContacts().then(async (fresh) => (await syncShared()).every(Boolean) && fresh),
    syncCalendar(),
  ]);
  return sent && results.every(Boolean);
}
