import { create } from "zustand";

import { readCached, writeCached } from "~/db/cache";
import { currentAccount } from "~/stores/session";

const PAGE = 50;

/** Alert events, newest first, or null before any were read. The newest page is kept for offline. */
export const useAlerts = create(() => ({ events: null, hasOlder: false }));

export const unloadAlerts = () => useAlerts.setState(useAlerts.getInitialState());

export async function refreshAlerts() {
  const { db, api } = currentAccount();
  if (!useAlerts.getState().events) useAlerts.setState({ events: await readCached(db, "alerts") });
  const events = await api.get("/alerts", { params: { limit: PAGE } });
  useAlerts.setState({ events, hasOlder: events.length === PAGE });
  await writeCached(db, "alerts", events);
}

export async function fetchOlderAlerts() {
  const { events } = useAlerts.getState();
  const params = { limit: PAGE, before: events[events.length - 1].cursor };
  const older = await currentAccount().api.get("/alerts", { params });
  useAlerts.setState({ events: [...events, ...older], hasOlder: older.length === PAGE });
}
