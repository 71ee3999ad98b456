import assert from "node:assert/strict";
import { test } from "node:test";

import { MEDICAL_LIMITS } from "@living-alone/rules/medical/schema";
import { HOUR, toIso } from "@living-alone/rules/time";
import escapeHtml from "escape-html";

import { putMemo } from "../../testing/memos.js";
import { outcomeOf } from "../../testing/people.js";
import { lastingStorage, storedBytes } from "../../testing/stored.js";
import { START, startTestServer } from "../../testing/testServer.js";

const PROFILE = {
  bloodType: "AB-",
  allergies: ["Quenicillin"],
  history: "Wobbling ventricle",
  medications: [{ name: "Zyloprax", dose: "5 mg", schedule: "mornings" }],
};

async function start(t, options) {
  const server = await startTestServer(t, options);
  const { user, contact } = await server.watchedUser({ shareMedical: true });
  const saved = await user.call("PUT", "/medical", PROFILE);
  return { server, user, contact, saved };
}

test("the details are held only while some contact has sharing on", async (t) => {
  const { server, user, contact, saved } = await start(t);
  assert.deepEqual(await user.get("/medical"), {
    ...saved.body,
    ...PROFILE,
    updatedAt: toIso(START),
  });
  const held = async () => (await user.call("GET", "/medical")).status === 200;
  await user.call("DELETE", "/medical");
  assert.equal(await held(), false);
  await user.call("DELETE", `/contacts/${contact.id}`);

  const endings = {
    off: ({ id }) => user.call("PUT", `/contacts/${id}`, { shareMedical: false }),
    declined: ({ inviteUrl }) => server.press(inviteUrl, "decline"),
    deleted: ({ id }) => user.call("DELETE", `/contacts/${id}`),
  };
  for (const [name, end] of Object.entries(endings)) {
    assert.equal(outcomeOf(await user.call("PUT", "/medical", PROFILE)), "409 nobodyShares");
    const last = await user.addContact({ email: `${name}@example.com`, shareMedical: true });
    const other = await user.addContact({ email: `${name}2@example.com`, shareMedical: true });
    await user.call("PUT", "/medical", PROFILE);
    await endings.deleted(other);
    assert.equal(await held(), true);
    await end(last);
    assert.equal(await held(), false, name);
  }
});

test("no medical or memo text is in storage, the log, a warning or a test alert", async (t) => {
  const { server, user, contact } = await start(t, { env: await lastingStorage(t) });
  await putMemo(user, { title: "Biscuit", body: "Safe behind the mirror" });
  await user.call("POST", "/alerts/test");
  for (const hours of [6, 6]) await server.passHours(hours);
  const page = (await server.open(await contact.alertUrl("emergency"))).body;
  await user.checkIn();

  assert.deepEqual(await contact.heard(), ["test", "warning", "emergency", "resolved"]);
  const otherMail = JSON.stringify(
    (await server.mail()).filter(({ kind }) => kind !== "emergency"),
  );
  const places = { page, stored: storedBytes(server), log: server.logged.join(), otherMail };
  assert.ok(places.stored.includes(user.email));
  for (const planted of ["Quenicillin", "Wobbling", "Zyloprax", "Biscuit", "behind the mirror"]) {
    assert.deepEqual(
      Object.keys(places).filter((name) => places[name].includes(planted)),
      ["page"],
    );
  }
});

test("a profile at every limit comes through whole, as text", async (t) => {
  const { server, user, contact } = await start(t);
  const { entries, field, history } = MEDICAL_LIMITS;
  const typed = [];
  function fill(length = field) {
    const start = `${typed.length}<b>青霉素&"'</b>`;
    typed.push(start + "💊".repeat(length - start.length));
    return typed.at(-1);
  }
  const many = (make) => Array.from({ length: entries }, () => make());
  const allergies = many(fill);
  const profile = {
    allergies,
    allergyDetails: allergies.map((name) => ({ name, reaction: fill(), severity: "severe" })),
    conditions: many(fill),
    implants: many(fill),
    medications: many(() => ({ name: fill(), dose: fill(), schedule: fill() })),
    history: fill(history),
    ...Object.fromEntries(
      ["fullName", "address", "doctorName", "careWishes", "dependants"].map((name) => [
        name,
        fill(),
      ]),
    ),
  };
  const { body } = await user.call("PUT", "/medical", profile);
  const overLimit = {
    ...profile,
    history: `${profile.history}!`,
    implants: [...allergies, "one more"],
  };
  assert.deepEqual((await user.call("PUT", "/medical", overLimit)).body.error.fields, {
    history: "must be at most 10000 characters",
    implants: "must have at most 100 entries",
  });
  assert.deepEqual(await user.get("/medical"), { ...body, ...profile });

  await server.passHours(12);
  const [email] = await contact.mail("emergency");
  const page = (await server.open(await contact.alertUrl("emergency"))).body;
  assert.ok(typed.every((text) => email.text.includes(text)));
  for (const markup of [email.html, page]) {
    assert.ok(typed.every((text) => markup.includes(escapeHtml(text))));
    assert.ok(!markup.includes("<b>青霉素"));
  }
});

test("a damaged profile does not stop the alert, which says that it is unavailable", async (t) => {
  const { server, user, contact } = await start(t);
  await server.db.updateTable("medicalProfiles").set({ sealed: "1.damaged" }).execute();
  await server.passHours(12);
  assert.match((await contact.mail("emergency"))[0].text, /medical details are unavailable/);
  assert.match(
    (await server.open(await contact.alertUrl("emergency"))).body,
    /details are unavailable/,
  );
  assert.equal((await user.call("GET", "/medical")).status, 404);
});

test("details are read when the email is sent, not when it is queued", async (t) => {
  let down = true;
  const mailer = (list) => ({
    ...list,
    send: (email) =>
      down && email.kind === "emergency" ? Promise.reject(new Error("down")) : list.send(email),
  });
  const { server, user, contact } = await start(t, { mailer });
  const ana = await user.addContact({ email: "ana@example.com", shareMedical: true });
  await server.passHours(12);
  await user.call("PUT", `/contacts/${contact.id}`, { shareMedical: false });
  await user.call("PUT", "/medical", { allergies: ["Latex"] });
  down = false;
  await server.passHours(0.1);
  assert.doesNotMatch((await contact.mail("emergency"))[0].text, /Quenicillin|Latex/);
  assert.match((await ana.mail("emergency"))[0].text, /Latex/);
});

test("the user sees who was sent the details, and when their link was first opened", async (t) => {
  const { server, user, contact } = await start(t);
  const ana = await user.addContact({ email: "ana@example.com" });
  await server.passHours(12);
  const url = await contact.alertUrl("emergency");
  await server.open(await ana.alertUrl("emergency"));
  for (const method of ["HEAD", "GET", "GET"]) {
    await server.call(method, url);
    await server.passHours(1);
  }
  await user.checkIn();
  const [emergencyAt, openedAt] = [12, 13].map((hours) => toIso(START + hours * HOUR));
  assert.deepEqual(await user.get("/medical/releases"), [
    { contactId: contact.id, contactName: "tom", emergencyAt, emailedAt: emergencyAt, openedAt },
  ]);
});
