import { MAX_MEMOS } from "@living-alone/rules/limits";
import { readBackupFile, sealBackup } from "@living-alone/rules/memos/backup";

import { bodiesOnServer, listed, write } from "../../testing/memos";
import { phone, phoneHoldsInClear } from "../../testing/phone";
import { setUpWorld } from "../../testing/world";

import { pickFile } from "~/lib/pickFile";
import { newId, randomBytes } from "~/lib/random";
import { SECRET_KEYS } from "~/storage/keys";
import { openAccount, signOut } from "~/stores/account";
import { makeBackup, recoveryCode, restoreBackup } from "~/stores/memoBackup";
import { useMemos } from "~/stores/memoList";
import {
  deleteMemo,
  draftKeeper,
  listMemos,
  openMemo,
  saveMemo,
  syncMemos,
  titlesOnlyOnThisDevice,
} from "~/stores/memos";
import { currentAccount, useSession } from "~/stores/session";

const world = setUpWorld();
let user;

beforeEach(async () => {
  user = await world.signIn();
});

const damageBody = (id) =>
  currentAccount().db.run("UPDATE attachments SET bytes = substr(bytes, 1, 36) WHERE id = ?", [id]);

async function backUp() {
  const { code } = await recoveryCode();
  let text;
  await makeBackup({ code, note: "", keep: (made) => (text = made) });
  return { code, text };
}

async function restore({ code, text }) {
  phone.picked = { name: "backup.txt", text };
  const { bytes } = await pickFile({ maxBytes: 1e6 });
  return restoreBackup(readBackupFile(bytes).backup, code);
}

test("memos and drafts outlive the app, and are sealed even inside the database", async () => {
  await write({ title: "Planted", body: "planted body" });
  const draft = { text: { title: "Unsaved", body: "planted draft" }, choice: {}, basedOn: 0 };
  const id = newId();
  await draftKeeper(id)(draft);
  await world.restart();

  expect((await openMemo(id)).draft).toEqual(draft);
  expect(await listed()).toEqual(["private: planted body"]);
  expect(await titlesOnlyOnThisDevice()).toEqual(["Planted", "Unsaved"]);
  expect(phoneHoldsInClear("lanted")).toBe(false);
  for (const table of ["memos", "attachments", "memoDrafts"]) {
    const [row] = await currentAccount().db.all(`SELECT * FROM ${table}`);
    for (const value of Object.values(row)) {
      expect(Buffer.from(value.length ? value : "").includes("lanted")).toBe(false);
    }
  }
});

test("a damaged memo is kept, the list reads no bodies, and the server mends what it holds", async () => {
  await write({ body: "sound" });
  await damageBody(await write({ body: "private" }));
  const deliverable = await write({ body: "deliverable", deliver: true });
  await syncMemos();
  await damageBody(deliverable);
  await world.restart();

  await listMemos();
  expect(useMemos.getState().memos.filter(({ problem }) => problem)).toEqual([]);
  expect(await openMemo(deliverable)).toEqual({ problem: "damaged" });
  await syncMemos();
  expect(await listed()).toEqual([
    "private: damaged",
    "private: sound",
    "willBeDelivered: deliverable",
  ]);
});

test("a locked keystore loses nothing", async () => {
  await write({ body: "kept" });
  await world.restart();
  phone.keystoreLocked = true;
  await listMemos();
  expect(useMemos.getState().error.code).toBe("keystoreLocked");
  await expect(write({ body: "later" })).rejects.toThrow("keystoreLocked");
  phone.keystoreLocked = false;
  expect(await listed()).toEqual(["private: kept"]);
});

test("when the key is gone, the server and a backup bring memos back", async () => {
  await write({ body: "private" });
  await write({ body: "deliverable", deliver: true });
  await syncMemos();
  const backup = await backUp();
  phone.secrets.delete(SECRET_KEYS.memoKey(user.id));
  await world.restart();
  await syncMemos();
  await write({ body: "new" });
  expect(await listed()).toEqual([
    "private: keyLost",
    "private: new",
    "willBeDelivered: deliverable",
  ]);
  expect(await restore(backup)).toEqual({ restored: 1, skipped: 1 });
  expect(await listed()).toContain("private: private");
});

test("memos wait through a 401, another account and a sign-out, for their own account only", async () => {
  await write({ body: "mine" });
  await listMemos();
  world.line.intercept = () => ({ status: 401, body: { error: { code: "unauthorized" } } });
  const signedOut = new Promise((resolve) => {
    useSession.subscribe(({ status }) => status === "signedOut" && resolve());
  });
  await Promise.all([syncMemos(), signedOut]);
  world.line.intercept = null;
  expect(useMemos.getState().memos).toBeNull();

  await world.signIn();
  expect(await listed()).toEqual([]);
  await signOut({ erase: false });

  phone.secrets.set(SECRET_KEYS.token, user.token);
  await openAccount();
  expect(await listed()).toEqual(["private: mine"]);
});

test("a save that fails leaves the memo and its draft as they were", async () => {
  const id = await write({ body: "old" });
  await draftKeeper(id)({ text: { title: "Keys", body: "new" } });
  phone.diskFull = true;
  await expect(write({ id, body: "new" })).rejects.toThrow("full");
  phone.diskFull = false;
  expect(await openMemo(id)).toMatchObject({
    text: { body: "old" },
    draft: { text: { body: "new" } },
  });
});

test("saving over a version that arrived while the editor was open keeps that version", async () => {
  const id = await write({ body: "opened" });
  const { revision } = await openMemo(id);
  await write({ id, body: "meanwhile" });
  await saveMemo(id, { text: { title: "Keys", body: "typed" }, choice: {}, basedOn: revision });
  expect(await listed()).toEqual(["private: meanwhile", "private: typed"]);
});

test("a restore brings back what is missing, spares what is newer, and makes no request", async () => {
  const [edited, deleted] = [await write({ body: "old" }), await write({ body: "deleted" })];
  const backup = await backUp();
  await write({ id: edited, body: "newer" });
  await deleteMemo(deleted);
  world.line.requests.length = 0;

  expect(await restore({ ...backup, code: (await recoveryCode({ renew: true })).code })).toEqual({
    problem: "otherCode",
  });
  expect(await listed()).toEqual(["private: newer"]);
  expect(await restore(backup)).toEqual({ restored: 1, skipped: 1 });
  expect(await restore(backup)).toEqual({ restored: 0, skipped: 2 });
  expect(await listed()).toEqual(["private: deleted", "private: newer"]);
  expect(world.line.requests).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test("a backup's newer text replaces a private memo, but never goes into a deliverable one", async () => {
  const ids = [await write({ body: "a" }), await write({ body: "b", deliver: true })];
  const { code } = await recoveryCode();
  const newer = ids.map((id, at) => ({ id, title: "Keys", body: `newer ${at}`, editedAt: 9e12 }));
  const backup = { code, text: sealBackup(newer, { code, note: "", randomBytes }) };
  await restore(backup);
  await restore(backup);
  await syncMemos();
  expect(await listed()).toEqual(["private: newer 0", "private: newer 1", "willBeDelivered: b"]);
  expect(await bodiesOnServer(user)).toEqual(["b"]);
});

test("at the limit a new memo is refused, and an old one can still be edited", async () => {
  const { code } = await recoveryCode();
  const blank = () => ({ id: newId(), title: "Keys", body: "", editedAt: 1 });
  const memos = Array.from({ length: MAX_MEMOS }, blank);
  await restore({ code, text: sealBackup(memos, { code, note: "", randomBytes }) });
  await expect(write({ body: "one more" })).rejects.toThrow("tooManyMemos");
  await write({ id: memos[0].id, body: "edited" });
  expect((await openMemo(memos[0].id)).text.body).toBe("edited");
});
