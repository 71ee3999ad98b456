import { syncTask } from "~/stores/syncTask";

export async function loadMemos() {}

export function unloadMemos() {}

export const syncMemos = syncTask("memos", async () => {});

/** The titles of the memos that exist on this device alone. */
export async function titlesOnlyOnThisDevice() {
  return [];
}
