import { getDocumentAsync } from "expo-document-picker";

export async function pickFile({ maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ name, file }] = assets;
  return { name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}
