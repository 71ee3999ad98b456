import { phone } from "../phone";

export function defineTask(name, executor) {
  phone.tasks = { ...phone.tasks, [name]: executor };
}
