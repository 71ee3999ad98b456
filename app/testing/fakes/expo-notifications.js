import { phone } from "../phone";

/** `phone.permission` is the status now, and `phone.permissionAnswer` what the user will say. */
export async function getPermissionsAsync() {
  const status = phone.permission ?? "undetermined";
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

export async function requestPermissionsAsync() {
  phone.permission ??= phone.permissionAnswer ?? "granted";
  return getPermissionsAsync();
}
