import assert from "node:assert/strict";
import { test } from "node:test";

import { allRows, lastingStorage, storedBytes } from "../../server/testing/stored.js";
import { startTestServer } from "../../server/testing/testServer.js";
import { press, reload, returnToApp, see, startMonitoring, type } from "../steps/account.js";
import { openMemo, writeMemo } from "../steps/memos.js";
import { openPhone } from "../support/phone.js";

const PRIVATE = { title: "Planted-title 私密标题", body: "Planted-body 存折在床垫下面" };
const DRAFT = "Planted-draft 还没写完的话";
const PLANTED = [PRIVATE.title, PRIVATE.body, DRAFT].flatMap((text) => text.split(" "));

function spellingsOf(text) {
  // In base64 a text has three spellings, by where it starts. The ends depend on its neighbours.
  const base64 = ["", " ", "  "].map((shift) =>
    Buffer.from(shift + text)
      .toString("base64")
      .slice(4, -4),
  );
  const hex = Buffer.from(text).toString("hex");
  return [text, Buffer.from(text, "utf16le"), encodeURIComponent(text), hex, ...base64];
}

const plantedIn = (bytes) =>
  PLANTED.filter((text) => spellingsOf(text).some((form) => Buffer.from(bytes).includes(form)));

// Runs in the page. It opens the database with the app's own key too, to see the memos' own seal.
async function readBrowserStorage() {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const entries = [];
  for (const { name } of await indexedDB.databases()) {
    const db = await result(indexedDB.open(name));
    for (const table of db.objectStoreNames) {
      const store = db.transaction(table).objectStore(table);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
      entries.push(...keys.map((key, index) => [key, values[index]]));
    }
  }
  const find = (pattern) => entries.find(([key]) => pattern.test(key))[1];
  const unseal = (key, { iv, ciphertext }) =>
    crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, ciphertext);
  const secret = find(/^database-key/);
  const hex = new TextDecoder().decode(await unseal(secret.key, secret));
  const raw = Uint8Array.from(hex.match(/../g), (pair) => parseInt(pair, 16));
  const key = await crypto.subtle.importKey("raw", raw, "AES-GCM", false, ["decrypt"]);
  const bytesOf = (buffer) => Array.from(new Uint8Array(buffer));
  const partsOf = (name) =>
    entries.filter(([at]) => at.includes(`${name}.part.`)).flatMap(([, part]) => bytesOf(part));
  const files = entries
    .filter(([name, value]) => name.includes(".db") && value?.iv)
    .map(([name, value]) => ({ ciphertext: Uint8Array.from(partsOf(name)), ...value }));
  return {
    text: JSON.stringify([entries, localStorage, sessionStorage, document.cookie, history.state]),
    sealed: [...entries.flatMap(([, value]) => bytesOf(value?.ciphertext)), ...partsOf(".db")],
    database: (await Promise.all(files.map((file) => unseal(key, file)))).flatMap(bytesOf),
  };
}

test("10. Memo privacy", async (t) => {
  const server = await startTestServer(t, { env: await lastingStorage(t) });
  const phone = await openPhone(t, { server, path: null });
  const { page, context } = phone;
  const requests = [];
  const traffic = [];
  context.on("request", (request) => {
    requests.push(`${request.method()} ${request.url().replace(server.url, "")}`);
    traffic.push(request.url(), JSON.stringify(request.headers()), request.postData());
  });
  page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => traffic.push(payload)));
  page.on("console", (message) => traffic.push(message.text()));
  await page.goto("/");
  const call = await startMonitoring(phone);

  await writeMemo(page, PRIVATE);
  await openMemo(page, PRIVATE.title);
  await type(page, "memo-body", DRAFT);
  await press(page, "header-back");
  await see(page, "memos-row", "Unsaved draft");
  await returnToApp(page);
  await server.passHours(48);
  await reload(page);
  await press(page, "tab-info");
  await see(page, "memos-row", PRIVATE.title);

  assert.equal((await call("GET", "/me")).state, "emergency");
  assert.deepEqual((await allRows(server)).memos, []);
  const aboutMemos = new Set(requests.filter((request) => request.includes(" /memos")));
  assert.deepEqual([...aboutMemos], ["GET /memos/versions"]);

  const browser = await page.evaluate(readBrowserStorage);
  const places = {
    "requests, frames and the console": traffic.join("\n"),
    "the server's database files": storedBytes(server),
    "the server's log": server.logged.join("\n"),
    emails: JSON.stringify(await server.mail()),
    "the browser's storage": Buffer.concat([
      Buffer.from(browser.text),
      Buffer.from(browser.sealed),
    ]),
    "the app's database, opened": browser.database,
  };
  for (const [place, bytes] of Object.entries(places)) {
    assert.deepEqual(plantedIn(bytes), [], `Planted text is in ${place}`);
  }
  // The same search does find what is really there.
  for (const bytes of [traffic.join("\n"), storedBytes(server), browser.database]) {
    assert.ok(Buffer.from(bytes).includes("ann@example.com"));
  }
});
