import { MINUTE } from "@living-alone/rules/time";

/** A download leaves no copy. */
export function removeSharedCopies() {}

/** Downloads a text file. */
export async function saveFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
