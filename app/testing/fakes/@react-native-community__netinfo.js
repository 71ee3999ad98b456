import { phone } from "../phone";

export default {
  configure() {},
  addEventListener(listener) {
    const { networkListeners } = phone;
    networkListeners.add(listener);
    listener({ isConnected: phone.connected });
    return () => networkListeners.delete(listener);
  },
};
