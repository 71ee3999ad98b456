/** `phone.nfc` is "missing" or "off" if it is not ready. `touchTag` in ../tags.js brings a tag near. */
import { phone } from "../phone";

export const Ndef = require("../../../node_modules/react-native-nfc-manager/dist/ndef-lib");

export const NfcTech = { Ndef: "Ndef", NdefFormatable: "NdefFormatable" };

export const NfcError = { UserCancel: class extends Error {}, Timeout: class extends Error {} };

async function write(bytes) {
  const { tag } = phone.nfcSession;
  if (tag.locked) throw new Error("java.io.IOException");
  tag.bytes = bytes;
}

export default {
  start: async () => {},
  isSupported: async () => phone.nfc !== "missing",
  isEnabled: async () => !phone.nfc,
  requestTechnology: () =>
    new Promise((resolve, reject) => (phone.nfcSession = { resolve, reject })),
  async cancelTechnologyRequest() {
    phone.nfcSession?.reject(new NfcError.UserCancel());
    phone.nfcSession = null;
  },
  async getTag() {
    const { bytes } = phone.nfcSession.tag;
    return bytes ? { ndefMessage: Ndef.decodeMessage(bytes) } : {};
  },
  ndefHandler: { writeNdefMessage: write },
};
