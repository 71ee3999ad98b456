import { create } from "zustand";

import { askPermission, readPermission } from "~/permissions/system";

/** `notifications` is "granted", "denied" or "undetermined", and null until it has been read. */
export const usePermissions = create(() => ({ notifications: null }));

export async function refreshPermissions() {
  usePermissions.setState({ notifications: await readPermission() });
}

export async function requestNotifications() {
  usePermissions.setState({ notifications: await askPermission() });
}
