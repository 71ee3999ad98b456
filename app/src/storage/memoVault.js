/** The only place where memo text meets the device key. */
import { BLANK_MEMO } from "@living-alone/rules/memos/delivery";
import { createMemoCipher } from "@living-alone/rules/memos/stored";

import { bodies, writeRevision } from "~/db/memos";
import { newId, randomBytes } from "~/lib/random";
import { memoKeyOf } from "~/storage/accountKeys";

function createVault(cipher) {
  // By memo, for one revision: its title, and any problem found with either part.
  const opened = new Map();

  /** Gives `{ title, problem }` without touching the body. */
  function openTitle({ id, revision, sealedTitle }) {
    if (opened.get(id)?.revision !== revision) {
      const { value: title, problem } = cipher.open(id, "title", sealedTitle);
      opened.set(id, { revision, title, problem });
    }
    return opened.get(id);
  }

  /** Gives `{ text: { title, body } }`, or `{ problem }`. */
  async function readText(db, record) {
    const sealed = await bodies.read(db, record.id);
    const head = openTitle(record);
    if (head.problem) return { problem: head.problem };
    const { value: body, problem } = cipher.open(record.id, "body", sealed);
    head.problem = problem;
    return problem ? { problem } : { text: { title: head.title, body } };
  }

  async function write(tx, record, { title, body }) {
    const { id } = record;
    await writeRevision(tx, {
      ...record,
      deleted: false,
      sealedTitle: cipher.seal(id, "title", title),
    });
    await bodies.write(tx, id, cipher.seal(id, "body", body));
  }

  /** Keeps a version of `original` that lost its place, as a private memo of its own. */
  const writeCopy = (tx, { id, editedAt }, text) =>
    write(tx, { ...BLANK_MEMO, id: newId(), editedAt, copyOf: id, changedHere: true }, text);

  return { ...cipher, openTitle, readText, write, writeCopy };
}

const vaults = new WeakMap();

/** Rejects with `keystoreLocked` when the key can't be read just now. */
export function vaultOf(account) {
  if (!vaults.has(account)) {
    const vault = memoKeyOf(account.id).then((key) =>
      createVault(createMemoCipher({ key, userId: account.id, randomBytes })),
    );
    vaults.set(account, vault);
    vault.catch(() => vaults.delete(account));
  }
  return vaults.get(account);
}

export const isSameText = (one, other) => one.title === other.title && one.body === other.body;
