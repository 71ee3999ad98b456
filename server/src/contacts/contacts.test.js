import assert from "node:assert/strict";
import { test } from "node:test";

import { atOnce, outcomeOf } from "../../testing/people.js";
import { linkIn } from "../../testing/remote.js";
import { startTestServer } from "../../testing/testServer.js";

const add = (user, email) => user.call("POST", "/contacts", { name: "Tom", email });
const statuses = async (user) => (await user.get("/contacts")).map(({ status }) => status);

test("a contact is unverified until the button is pressed, and the user is told", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp(undefined, { locale: "zh-Hans" });
  const contact = await user.addContact({ email: "tom@example.com", confirmed: false });
  assert.deepEqual(
    [contact.verified, contact.shareMedical, contact.relation, contact.locale],
    [false, false, null, "zh-Hans"],
  );
  assert.match((await contact.mail("invite"))[0].subject, /Mei Lin.*紧急联系人/);

  await atOnce(3, () => server.press(contact.inviteUrl, "confirm"));
  const contacts = await user.get("/contacts");
  assert.equal(contacts[0].verified, true);
  assert.doesNotMatch(JSON.stringify(contacts), /token|[\w-]{43}/i);
  const notices = await user.mail("notice");
  assert.deepEqual(
    notices.map(({ text }) => text.includes("tom@example.com")),
    [true],
  );
  assert.equal(
    outcomeOf(await user.call("POST", `/contacts/${contact.id}/invite`)),
    "409 alreadyVerified",
  );
});

test("a contact who declines gets no more mail, even if deleted and added again", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  await server.passHours(6);
  await server.press(contact.inviteUrl, "decline");
  assert.match((await user.mail("notice")).at(-1).text, /tom@example.com\) has declined/);
  await server.passHours(6);
  await user.checkIn();
  assert.equal(outcomeOf(await user.call("POST", "/alerts/test")), "409 noContacts");
  assert.equal(
    outcomeOf(await user.call("POST", `/contacts/${contact.id}/invite`)),
    "409 contactDeclined",
  );
  await user.call("DELETE", `/contacts/${contact.id}`);
  assert.equal(outcomeOf(await add(user, contact.email)), "409 contactDeclined");
  assert.deepEqual(await contact.heard(), ["warning"]);
});

test("a new address starts verification again and kills the old links", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const change = async (body) => (await user.call("PUT", `/contacts/${contact.id}`, body)).body;
  await server.passHours(12);
  assert.equal((await change({ email: " TOM@example.com", relation: "Son" })).verified, true);
  const moved = await change({ email: "thomas@example.com" });
  assert.deepEqual([moved.verified, moved.relation], [false, "Son"]);
  for (const url of [contact.inviteUrl, await contact.alertUrl("emergency")]) {
    assert.equal((await server.press(url, "confirm")).status, 404);
  }
  assert.deepEqual(
    (await server.mailTo(moved.email)).map(({ kind }) => kind),
    ["invite"],
  );

  await change({ email: contact.email });
  await server.press(linkIn((await contact.mail("invite")).at(-1), "invite"), "confirm");
  assert.equal((await server.open(await contact.alertUrl("emergency"))).status, 200);
});

test("an address is taken once and an account has 5 contacts, also in a race", async (t) => {
  const user = await (await startTestServer(t)).signUp();
  const typed = ["tom@example.com", "Tom@Example.com", "ｔｏｍ＠example.com"];
  assert.deepEqual(await atOnce(3, (index) => add(user, typed[index])), {
    201: 1,
    "409 duplicateContact": 2,
  });
  assert.deepEqual(await atOnce(6, (index) => add(user, `friend${index}@example.com`)), {
    201: 4,
    "409 tooManyContacts": 2,
  });
  const { id } = (await user.get("/contacts"))[1];
  const { body } = await user.call("PUT", `/contacts/${id}`, { email: typed[1] });
  assert.deepEqual(body.error.fields, { email: "is already one of your contacts" });
});

test("an invitation works for 7 days, and sending it again gives a live one", async (t) => {
  const server = await startTestServer(t);
  const user = await server.signUp();
  const contact = await user.addContact({ email: "tom@example.com", confirmed: false });
  await server.passHours(7 * 24);
  assert.equal((await server.press(contact.inviteUrl, "confirm")).status, 410);
  assert.deepEqual(await statuses(user), ["unverified"]);
  await user.call("POST", `/contacts/${contact.id}/invite`);
  await server.press(linkIn((await contact.mail("invite"))[1], "invite"), "confirm");
  assert.deepEqual(await statuses(user), ["verified"]);
});

test("an unverified address gets 6 emails a day, and a warning waits for its turn", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser({ confirmed: false });
  assert.deepEqual(await atOnce(7, () => user.call("POST", `/contacts/${contact.id}/invite`)), {
    200: 5,
    "429 tooManyToAddress": 2,
  });
  for (const hours of [6, 6, 1, 10.9]) await server.passHours(hours);
  assert.deepEqual(await contact.heard(), []);
  await server.passHours(0.1);
  assert.deepEqual(await contact.heard(), ["warning"]);
});

test("an account sends 20 invitations a day, and its alerts go all the same", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const { id } = (await add(user, "ana@example.com")).body;
  const move = (index) => user.call("PUT", `/contacts/${id}`, { email: `ana${index}@example.com` });
  assert.deepEqual(await atOnce(20, move), { 200: 18, "429 tooManyInvitations": 2 });
  assert.equal(outcomeOf(await add(user, "bo@example.com")), "429 tooManyInvitations");
  assert.equal((await user.get("/contacts")).length, 2);
  await server.passHours(24);
  assert.deepEqual(await contact.heard(), ["emergency"]);
  assert.equal((await add(user, "bo@example.com")).status, 201);
});

test("a test alert is marked, changes no state, and goes 3 times a day", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const unverified = await user.addContact({ email: "ana@example.com", confirmed: false });
  const before = await user.get("/me");
  assert.deepEqual(await atOnce(5, () => user.call("POST", "/alerts/test")), {
    200: 3,
    "429 tooManyTests": 2,
  });
  assert.deepEqual(await contact.heard(), ["test", "test", "test"]);
  const [email] = await contact.mail("test");
  assert.match(email.subject, /^Test: Mei Lin/);
  assert.doesNotMatch(email.text, /http|Last check-in/);
  assert.ok(linkIn((await unverified.mail("test"))[0], "invite"));
  assert.deepEqual(await user.get("/me"), before);
});
