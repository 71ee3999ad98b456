import { phone } from "../phone";
import { File } from "./expo-file-system";

/** `phone.shared` is what the share sheet was last given. */
export async function shareAsync(uri, { mimeType }) {
  phone.shared = { name: uri.split("/").pop(), mimeType, text: await new File(uri).text() };
}
