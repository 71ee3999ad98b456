import { phone } from "../phone";

export async function openSettings() {
  phone.settingsOpened = true;
}
