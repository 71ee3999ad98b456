import { phone } from "../phone";
import { File, Paths } from "./expo-file-system";

/** The user picks `phone.picked`, a `{ name, text }`, or cancels if there is none. */
export async function getDocumentAsync() {
  if (!phone.picked) return { canceled: true, assets: null };
  const copy = new File(Paths.cache, "DocumentPicker", phone.picked.name);
  copy.write(phone.picked.text);
  return { canceled: false, assets: [{ name: phone.picked.name, uri: copy.uri }] };
}
