import { putMemo } from "../../../server/testing/memos";
import { bodiesOnServer, listed, write, writeElsewhere } from "../../testing/memos";
import { setConnected } from "../../testing/phone";
import { setUpWorld } from "../../testing/world";

import { removeContact } from "~/stores/contacts";
import { deleteMemo, syncMemos } from "~/stores/memos";
import { sync } from "~/stores/sync";
import { refreshUser } from "~/stores/user";

const world = setUpWorld();
let user;

beforeEach(async () => {
  user = await world.signIn();
  world.line.requests.length = 0;
});

const writes = () =>
  world.line.requests
    .filter(({ method }) => method !== "GET")
    .map(({ method, url }) => `${method} ${url.replace("/memos/", "")}`);

async function delivered(body, fields) {
  const id = await write({ body, deliver: true, ...fields });
  await syncMemos();
  world.line.requests.length = 0;
  return id;
}

async function offline(work) {
  setConnected(false);
  const result = await work();
  await syncMemos();
  return result;
}

async function reconnect() {
  world.line.intercept = null;
  setConnected(true);
  expect(await syncMemos()).toBe(true);
}

function loseUploadAnswers() {
  world.line.intercept = async ({ method }, forward) => {
    const answer = await forward();
    if (method !== "PUT") return answer;
    setConnected(false);
    throw new Error("The line drops");
  };
}

test("writing, editing and deleting a private memo cause no request", async () => {
  const id = await write({ body: "one" });
  await write({ id, body: "two" });
  await write({ body: "other" });
  await deleteMemo(id);
  await syncMemos();
  expect(world.line.requests).toEqual([{ method: "GET", url: "/memos/versions" }]);
});

test("offline changes are sent in order, and each memo tells the truth meanwhile", async () => {
  const [edited, hidden, deleted] = [
    await delivered("a"),
    await delivered("b"),
    await delivered("c"),
  ];
  const added = await offline(async () => {
    await write({ id: hidden, deliver: false });
    await write({ id: edited, body: "a2" });
    await deleteMemo(deleted);
    await write({ id: await write({ body: "never", deliver: true }), deliver: false });
    return write({ body: "d", deliver: true });
  });
  await world.restart();
  expect(await listed()).toEqual([
    "changesNotUploaded: a2",
    "notUploaded: d",
    "private: never",
    "stillOnServer: b",
    "stillOnServer: deleted",
  ]);

  await reconnect();
  await syncMemos();
  expect(writes()).toEqual([
    `DELETE ${hidden}`,
    `PUT ${edited}`,
    `DELETE ${deleted}`,
    `PUT ${added}`,
  ]);
  expect(await bodiesOnServer(user)).toEqual(["a2", "d"]);
  expect(await listed()).toEqual([
    "private: b",
    "private: never",
    "willBeDelivered: a2",
    "willBeDelivered: d",
  ]);
});

test("going private erases an upload whose answer was lost", async () => {
  loseUploadAnswers();
  const id = await delivered("secret");
  await write({ id, deliver: false });
  expect(await bodiesOnServer(user)).toEqual(["secret"]);
  expect(await listed()).toEqual(["stillOnServer: secret"]);
  await reconnect();
  expect(await bodiesOnServer(user)).toEqual([]);
});

test("an upload that arrives after its erasure is erased again", async () => {
  let arrive;
  world.line.intercept = ({ method }, forward) => {
    if (method !== "PUT") return forward();
    arrive = forward;
    return { status: 504, body: "Gateway timeout" };
  };
  await write({ id: await delivered("secret"), deliver: false });
  await reconnect();
  await world.advance(60_000);
  expect((await arrive()).status).toBe(200);
  await syncMemos();
  expect(await bodiesOnServer(user)).toEqual([]);
  expect(await listed()).toEqual(["private: secret"]);
});

test("an upload whose answer was lost is not taken for another phone's edit", async () => {
  loseUploadAnswers();
  await write({ id: await delivered("one"), body: "two" });
  await reconnect();
  expect(await bodiesOnServer(user)).toEqual(["two"]);
  expect(await listed()).toEqual(["willBeDelivered: two"]);
});

test.each([
  ["before the upload leaves", "/memos/key", 0],
  ["while the upload is on its way", "PUT", 2],
])("a memo made private %s does not stay on the server", async (_when, trigger, requests) => {
  const id = await offline(() => write({ body: "secret", deliver: true }));
  world.line.intercept = async ({ method, url }, forward) => {
    if ([method, url].includes(trigger)) await write({ id, deliver: false });
    return forward();
  };
  setConnected(true);
  await syncMemos();
  await reconnect();
  expect(writes()).toHaveLength(requests);
  expect(await bodiesOnServer(user)).toEqual([]);
  expect(await listed()).toEqual(["private: secret"]);
});

test("a memo that left the server is kept, flagged, and uploaded only when the user says", async () => {
  const [untouched, edited] = [await delivered("a"), await delivered("b")];
  await offline(() => write({ id: edited, body: "b2" }));
  for (const id of [untouched, edited]) await user.call("DELETE", `/memos/${id}`);
  await reconnect();
  expect(writes()).toEqual([]);
  expect(await listed()).toEqual(["withdrawn: a", "withdrawn: b2"]);

  await write({ id: edited, deliver: true });
  await syncMemos();
  expect(await bodiesOnServer(user)).toEqual(["b2"]);
});

test("of two phones' edits the later is delivered, and the other is kept private", async () => {
  const [first, second] = [await delivered("a"), await delivered("b")];
  await offline(() => write({ id: first, body: "a here" }));
  await world.advance(3_600_000);
  await writeElsewhere(world, user, { id: first, body: "a there" });
  await reconnect();
  await writeElsewhere(world, user, { id: second, body: "b there" });
  await world.advance(3_600_000);
  await refreshUser();
  await write({ id: second, body: "b here" });
  await syncMemos();
  expect(await listed()).toEqual([
    "private: a here",
    "private: b there",
    "willBeDelivered: a there",
    "willBeDelivered: b here",
  ]);
  expect(await bodiesOnServer(user)).toEqual(["a there", "b here"]);
});

test("after the server is restored to an earlier time, erasures and edits are made again", async () => {
  const [edited, hidden, deleted] = [
    await delivered("a"),
    await delivered("b"),
    await delivered("c"),
  ];
  const earlier = await user.get("/memos/versions");
  await world.advance(1000);
  await write({ id: edited, body: "a2" });
  await write({ id: hidden, deliver: false });
  await deleteMemo(deleted);
  await syncMemos();
  world.line.requests.length = 0;

  world.line.intercept = ({ url }, forward) =>
    url === "/memos/versions" ? { status: 200, body: earlier } : forward();
  await syncMemos();
  expect(writes()).toEqual([`PUT ${edited}`, `DELETE ${hidden}`, `DELETE ${deleted}`]);
  await reconnect();
  expect(await listed()).toEqual(["private: b", "willBeDelivered: a2"]);
});

test("memos are sealed again when the server's key changes", async () => {
  const key = await user.get("/memos/key");
  world.line.intercept = ({ method, url, body }, forward) => {
    if (url === "/memos/key") return { status: 200, body: { ...key, keyId: "earlier" } };
    if (method === "PUT") body.keyId = key.keyId;
    return forward();
  };
  const id = await delivered("a");
  await reconnect();
  await syncMemos();
  expect(writes()).toEqual([`PUT ${id}`]);
  expect(await listed()).toEqual(["willBeDelivered: a"]);
});

test("a refused upload says so, holds up no other, and goes once there is room", async () => {
  const full = { status: 409, body: { error: { code: "tooManyMemos" } } };
  const refused = await offline(() => write({ body: "a", deliver: true }));
  world.line.intercept = ({ url }, forward) => (url.endsWith(refused) ? full : forward());
  setConnected(true);
  await delivered("b");
  expect(await listed()).toEqual(["refused: a", "willBeDelivered: b"]);
  await reconnect();
  expect(await listed()).toEqual(["willBeDelivered: a", "willBeDelivered: b"]);
});

test("deliverable memos come to a new phone with their recipients, and are not sent back", async () => {
  const contactIds = [user.contacts[0].id];
  const { id } = await putMemo(user, { body: "王阿姨\n有钥匙", contactIds });
  await sync();
  await sync();
  expect(writes()).toEqual([]);
  expect(await listed()).toEqual(["willBeDelivered: 王阿姨\n有钥匙"]);
  await write({ id, body: "edited" });
  await syncMemos();
  expect(await user.get("/memos")).toMatchObject([{ body: "edited", contactIds }]);
});

test("a memo whose only recipient was deleted goes to nobody, also after an edit", async () => {
  const id = await delivered("a", { contactIds: [user.contacts[0].id] });
  await user.addContact({ email: "bo@example.com" });
  await removeContact(user.contacts[0].id);
  await write({ id, body: "a2" });
  await sync();
  expect(await listed()).toEqual(["nobody: a2"]);
  expect(await user.get("/memos")).toMatchObject([{ body: "a2", contactIds: [] }]);
});
