import { syncTask } from "~/stores/syncTask";

export async function loadCalendar() {}

export function unloadCalendar() {}

export const syncCalendar = syncTask("calendar", async () => {});
