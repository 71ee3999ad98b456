import { phone } from "../phone";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name) {
  if (!phone.tasks?.[name]) throw new Error(`Task '${name}' is not defined.`);
  phone.backgroundTask = name;
}
