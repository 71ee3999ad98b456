import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, toIso } from "@living-alone/rules/time";

import { atOnce } from "../../testing/people.js";
import { linkIn } from "../../testing/remote.js";
import { START, startTestServer } from "../../testing/testServer.js";

const PHONE = "+86 138 0013 8000";

/** A user with a 6 h window, verified Tom and a second contact Ana. */
async function start(t, anaFields, options) {
  const server = await startTestServer(t, options);
  const { user, contact: tom } = await server.watchedUser(
    {},
    { phone: PHONE, timeZone: "Asia/Shanghai" },
  );
  const ana = await user.addContact({ email: "ana@example.com", ...anaFields });
  async function goTo(...hours) {
    for (const hour of hours) await server.setClock({ now: toIso(START + hour * HOUR) });
  }
  return { server, user, tom, ana, goTo };
}

const hoursOf = (emails) => emails.map(({ sentAt }) => (sentAt - START) / HOUR);

test("a warning names the user, gives their local time, and says what to do", async (t) => {
  const { tom, ana, goTo } = await start(t, { locale: "zh-Hans" });
  await goTo(6);
  const [{ subject, text, html }] = await tom.mail("warning");
  assert.equal(subject, "Warning: Mei Lin has not checked in for 6 hours");
  assert.match(text, /5 March at 4:00 pm, China Standard Time \(6 hours ago\)/);
  assert.match(
    text,
    /automatic and may be a false alarm[^]*Call Mei Lin[^]*neighbour[^]*emergency services where/,
  );
  assert.ok(text.includes(PHONE) && html.includes("tel:+8613800138000"));
  assert.match((await ana.mail("warning"))[0].subject, /预警.*Mei Lin/);
});

test("an unverified contact gets a labelled warning, and the emergency once they confirm", async (t) => {
  const { server, ana, goTo } = await start(t, { confirmed: false });
  await goTo(6, 12, 13);
  assert.deepEqual(await ana.heard(), ["warning"]);
  const [warning] = await ana.mail("warning");
  assert.match(warning.subject, /^\[Unverified sender\]/);
  const page = await server.open(linkIn(warning, "alert"));
  assert.doesNotMatch(warning.text + warning.html + page.body, /0013/);

  await server.press(linkIn(warning, "invite"), "confirm");
  assert.deepEqual(await ana.heard(), ["warning", "emergency"]);
});

test("confirming during a warning brings it only to someone who has not had it", async (t) => {
  const { server, user, ana, goTo } = await start(t, { confirmed: false });
  await goTo(6);
  await server.press(await ana.alertUrl("warning"), "confirm");
  const bo = await user.addContact({ email: "bo@example.com" });
  assert.deepEqual([await ana.heard(), await bo.heard()], [["warning"], ["warning"]]);
});

test("past both limits at once, each contact gets one email, the highest they may", async (t) => {
  const { user, tom, ana, goTo } = await start(t, { confirmed: false });
  await goTo(40);
  assert.deepEqual([await tom.heard(), await ana.heard()], [["emergency"], ["warning"]]);
  const { contacts } = (await user.get("/me")).alert;
  assert.deepEqual(contacts.map(({ name, told }) => `${name} ${told}`).sort(), [
    "ana warning",
    "tom emergency",
  ]);
});

test("while nobody is verified, the warning repeats in the emergency's place", async (t) => {
  const { user, tom, ana, goTo } = await start(t, { confirmed: false });
  await user.call("DELETE", `/contacts/${tom.id}`);
  await goTo(6, 12, 13, 18);
  assert.deepEqual(hoursOf(await ana.mail("warning")), [6, 12, 13, 18]);
});

test("an emergency is repeated after 1 and 6 hours, then daily up to day 7", async (t) => {
  const { tom, goTo } = await start(t);
  const due = [0, 1, 6, 24, 48, 72, 96, 120, 144, 168].map((hours) => 12 + hours);
  await goTo(...due.flatMap((hour) => [hour - 0.25, hour]), 300);
  assert.deepEqual(hoursOf(await tom.mail("emergency")), due);
});

test("“I'm handling this” tells the others once, and stops repeats only in the emergency", async (t) => {
  const { server, user, tom, ana, goTo } = await start(t);
  await goTo(6);
  const url = await tom.alertUrl("warning");
  await atOnce(3, () => server.press(url, "handle"));
  assert.match((await ana.mail("handling"))[0].text, /tom said “I'm handling this” on .* 10:00 pm/);
  assert.match((await server.open(await ana.alertUrl("warning"))).body, /tom said/);
  const handledAt = async () =>
    (await user.get("/me")).alert.contacts.find(({ name }) => name === "tom").handledAt;
  assert.equal(await handledAt(), toIso(START + 6 * HOUR));

  await goTo(12, 13);
  assert.equal(await handledAt(), null);
  await server.press(await tom.alertUrl("emergency"), "handle");
  await goTo(13, 18, 36);
  assert.deepEqual(await tom.heard(), ["warning", "emergency", "emergency"]);
  assert.deepEqual(await ana.heard(), [
    "warning",
    "handling",
    "emergency",
    "emergency",
    "handling",
  ]);
  assert.equal((await user.get("/me")).state, "emergency");
});

test("repeats go on if the handler is unverified, or has since declined", async (t) => {
  const { server, user, tom, ana, goTo } = await start(t, { confirmed: false });
  const bo = await user.addContact({ email: "bo@example.com" });
  await goTo(12);
  await server.press(await ana.alertUrl("warning"), "handle");
  await server.press(await bo.alertUrl("emergency"), "handle");
  await server.press(bo.inviteUrl, "decline");
  await goTo(13);
  assert.deepEqual(hoursOf(await tom.mail("emergency")), [12, 13]);
  assert.doesNotMatch((await server.open(await tom.alertUrl("emergency"))).body, /bo said/);
});

test("“resolved” gives the tap's own time, once to each address that was alarmed", async (t) => {
  const { user, tom, ana, goTo } = await start(t, { confirmed: false });
  await goTo(12);
  for (const { id } of [tom, ana]) await user.call("DELETE", `/contacts/${id}`);
  await user.addContact({ email: tom.email });
  const newcomer = await user.addContact({ email: "bo@example.com", confirmed: false });
  await user.checkIn({ at: toIso(START + HOUR) });

  assert.deepEqual(await tom.heard(), ["emergency", "emergency", "resolved"]);
  assert.deepEqual([await ana.heard(), await newcomer.heard()], [["warning", "resolved"], []]);
  assert.match(
    (await ana.mail("resolved"))[0].text,
    /tapped “I'm safe” on Tuesday 5 March at 5:00 pm/,
  );
});

test("an unsent alert gives way to the next, and is dropped at the check-in", async (t) => {
  let bouncing = false;
  const mailer = (list) => ({
    ...list,
    send: (email) =>
      bouncing && email.to === "ana@example.com"
        ? Promise.reject(new Error("full"))
        : list.send(email),
  });
  const { user, tom, ana, goTo } = await start(t, {}, { mailer });
  bouncing = true;
  await goTo(6, 12, 13);
  const queued = (await user.get("/alerts")).filter(
    ({ status, contactId }) => contactId && status === "queued",
  );
  assert.deepEqual(
    queued.map(({ kind, contactId }) => [kind, contactId]),
    [["emergency", ana.id]],
  );
  assert.deepEqual(
    (await user.get("/contacts")).map(({ mailFailing }) => mailFailing),
    [false, true],
  );

  bouncing = false;
  await user.checkIn();
  await goTo(13, 15);
  assert.deepEqual([(await tom.heard()).at(-1), await ana.heard()], ["resolved", []]);
});

test("the user is emailed an hour before the warning and at each alert, in quiet hours too", async (t) => {
  const { user, goTo } = await start(t, { confirmed: false });
  await user.call("PUT", "/me", { quietStart: "00:00", quietEnd: "23:59" });
  await goTo(4.75, 5, 5.5, 6, 12, 13);
  const emails = await user.mail("reminder");
  assert.deepEqual(hoursOf(emails), [5, 6, 12]);
  assert.match(emails[1].text, /emailing (tom and ana|ana and tom)/);
  assert.match(emails[2].text, /emailing tom\./);
});

test("the history lists events newest first, in pages", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  for (const hours of [3, 3, 6]) await server.passHours(hours);
  await user.checkIn();
  await server.mail();
  const events = await user.get("/alerts");
  assert.deepEqual(
    events
      .filter(({ contactId }) => contactId === contact.id)
      .map(({ kind, status, attempts }) => `${kind} ${status} ${attempts}`),
    ["resolved sent 1", "emergency sent 1", "warning sent 1"],
  );
  assert.deepEqual(
    await user.get(`/alerts?before=${events[1].cursor}&limit=2`),
    events.slice(2, 4),
  );
});
