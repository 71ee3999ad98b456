import { syncTask } from "~/stores/syncTask";

export async function loadMedical() {}

export function unloadMedical() {}

export const syncMedical = syncTask("medical", async () => {});
