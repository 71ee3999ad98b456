/** A sealed database as IndexedDB entries: one that counts its parts, and the parts. */
import { concatBytes } from "@noble/ciphers/utils.js";
import { get, getMany } from "idb-keyval";

// Chromium moves a value over 64 KB to a file of its own, and holds up the page while it does.
const PART_BYTES = 60_000;

const partKeys = (name, count) =>
  Array.from({ length: count }, (_, index) => `${name}.part.${index}`);

export function entriesOf(name, { iv, ciphertext }) {
  const partCount = Math.ceil(ciphertext.byteLength / PART_BYTES);
  const parts = partKeys(name, partCount).map((key, index) => [
    key,
    new Uint8Array(ciphertext.slice(index * PART_BYTES, (index + 1) * PART_BYTES)),
  ]);
  return [[name, { iv, partCount }], ...parts];
}

export async function readSealed(name) {
  const { iv, partCount } = await get(name);
  return { iv, ciphertext: concatBytes(...(await getMany(partKeys(name, partCount)))) };
}
