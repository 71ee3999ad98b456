/** What the guide does with a tag. Each resolves with a word for the result, or null if cancelled. */
import { readAddress, writeAddress } from "~/nfc/reader";
import { issueToken, revokeToken, secretOfTag, whoseTag } from "~/stores/handsFree";

function resultOf(error) {
  if (error.code === "nfcCancelled") return null;
  if (error.code === "nfcFailed") return "failed";
  throw error;
}

export async function setUpTag() {
  const { id, url } = await issueToken("nfc");
  try {
    await writeAddress(url);
    return "written";
  } catch (error) {
    await revokeToken(id);
    return resultOf(error);
  }
}

/** Checks nobody in. */
export const testTag = () =>
  readAddress()
    .then(secretOfTag)
    .then((secret) => (secret ? whoseTag(secret) : "foreign"), resultOf);
