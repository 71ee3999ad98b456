import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Gives `{ name, bytes }`, with null bytes for a file over `maxBytes`, or null if none was picked. */
export async function pickFile({ maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    return { name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    copy.delete();
  }
}
