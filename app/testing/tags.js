import { Platform } from "react-native";
import { Ndef } from "react-native-nfc-manager";

import { phone, setAppState } from "./phone";

export const tagWith = (url) => ({ bytes: Ndef.encodeMessage([Ndef.uriRecord(url)]) });

export const addressOn = ({ bytes }) =>
  Ndef.uri.decodePayload(Ndef.decodeMessage(bytes)[0].payload);

/** A tag is `{ bytes?, locked? }`. Android passes on its address even while the app is scanning. */
export function touchTag(tag) {
  const session = phone.nfcSession;
  if (tag.bytes && (!session || Platform.OS === "android")) {
    phone.linkingUrl = addressOn(tag);
    phone.linkListeners?.forEach((listener) => listener({ url: addressOn(tag) }));
    setAppState("active");
  }
  if (session) Object.assign(session, { tag }).resolve("Ndef");
}
