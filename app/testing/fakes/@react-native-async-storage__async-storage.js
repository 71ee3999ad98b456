import { phone } from "../phone";

export default {
  getItem: async (key) => phone.preferences.get(key) ?? null,
  async setItem(key, value) {
    phone.preferences.set(key, value);
  },
};
