/** `phone.files` maps each file's address to its text, and each folder's to null. */
import { phone } from "../phone";

const files = () => (phone.files ??= new Map());

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get exists() {
    return files().has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    files().set(this.uri, null);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of files().keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) files().delete(uri);
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return Buffer.byteLength(files().get(this.uri) ?? "");
  }

  write(text) {
    if (phone.diskFull) throw new Error("No space left on device");
    files().set(this.uri, text);
  }

  async text() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files().get(this.uri);
  }

  async bytes() {
    return new Uint8Array(Buffer.from(await this.text()));
  }
}

export const Paths = { cache: new Directory("file:///cache") };
