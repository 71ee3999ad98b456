import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { HOUR, toIso } from "@living-alone/rules/time";
import WebSocket from "ws";

import { lastingStorage } from "../../testing/stored.js";
import { START, startTestServer } from "../../testing/testServer.js";

const atHour = (hours) => toIso(START + hours * HOUR);

async function connect(server, firstMessage) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/push`);
  const unread = [];
  socket.on("message", (data) => unread.push(JSON.parse(data)));
  const closed = once(socket, "close").then(([code]) => code);
  const send = (message) => socket.send(JSON.stringify(message));
  async function next(type) {
    while (!unread.some((message) => message.type === type)) await once(socket, "message");
    return unread.splice(
      unread.findIndex((message) => message.type === type),
      1,
    )[0];
  }
  await once(socket, "open");
  send(firstMessage);
  return { send, next, closed, unread };
}

/** A connected device. A reminder that was waiting for it has arrived by the time this returns. */
async function greet(server, { token }, pushToken) {
  const device = await connect(server, { type: "hello", token, pushToken });
  await device.next("changed");
  device.send({ type: "ping" });
  await device.next("pong");
  return device;
}

async function start(t, options) {
  const server = await startTestServer(t, options);
  const { user } = await server.watchedUser();
  await server.mail();
  const { pushToken } = (await user.call("POST", "/push/registration")).body;
  const pushes = async () =>
    (await user.get("/alerts"))
      .filter(({ channel }) => channel === "push")
      .map(({ status, failure }) => failure ?? status);
  async function acknowledge(device, { id }) {
    device.send({ type: "received", id });
    while ((await pushes())[0] !== "sent") await device.next("changed");
  }
  return { server, user, pushToken, pushes, acknowledge };
}

const reminders = (device) => device.unread.filter(({ type }) => type === "reminder");

test("a reminder comes at half the window and hourly, each with its true status", async (t) => {
  const { server, user, pushToken, pushes, acknowledge } = await start(t);
  assert.equal((await user.get("/me")).pushToken, pushToken);
  const device = await greet(server, user, pushToken);
  for (const [hours, hour] of [
    [3, 3],
    [1, 4],
    [1, 5],
  ]) {
    await server.passHours(hours);
    const reminder = await device.next("reminder");
    assert.deepEqual([reminder.at, reminder.warningAt], [atHour(hour), atHour(6)]);
    if (hour === 4) await acknowledge(device, reminder);
  }
  assert.deepEqual(await pushes(), ["queued", "sent", "noDevice"]);
  for (const hours of [1, 1]) await server.passHours(hours);
  assert.deepEqual(await pushes(), ["noDevice", "sent", "noDevice"]);
});

test("a missed reminder comes on reconnecting, once, and only while it holds", async (t) => {
  const { server, user, pushToken, acknowledge } = await start(t);
  await server.passHours(3.5);
  const device = await greet(server, user, pushToken);
  await acknowledge(device, await device.next("reminder"));
  assert.deepEqual(reminders(await greet(server, user, pushToken)), []);

  await server.passHours(1);
  await user.call("PUT", "/me", { pausedUntil: atHour(48) });
  assert.deepEqual(reminders(await greet(server, user, pushToken)), []);
});

test("a device without a registration hears of changes, but gets no reminder", async (t) => {
  const { server, user, pushToken } = await start(t);
  await server.passHours(3);
  assert.deepEqual(reminders(await greet(server, user)), []);
  await user.call("DELETE", "/push/registration");
  const device = await greet(server, user, pushToken);
  assert.deepEqual([reminders(device), (await user.get("/me")).pushToken], [[], null]);
  device.unread.length = 0;
  await user.checkIn();
  assert.deepEqual(await device.next("changed"), { type: "changed" });
});

test("a socket is closed for a bad message, a refused token or a revoked one", async (t) => {
  const { server, user } = await start(t);
  const voice = (await user.call("POST", "/tokens", { source: "shortcut" })).body;
  for (const [message, code] of [
    [{ type: "hello" }, 4401],
    [{ type: "hello", token: voice.token }, 4401],
    [{ type: "hello", token: 5 }, 1008],
    [null, 1008],
    ["x".repeat(5000), 1009],
  ]) {
    assert.equal(await (await connect(server, message)).closed, code);
  }
  const other = await server.signUp("bo@example.com");
  for (const [holder, route] of [
    [user, "/auth/session"],
    [other, "/me"],
  ]) {
    const device = await greet(server, holder);
    await holder.call("DELETE", route);
    assert.equal(await device.closed, 4401);
  }
});

if (process.env.TEST_DATABASE_URL) {
  test("two servers share their devices and their limits", async (t) => {
    const env = await lastingStorage(t);
    const { server, user, pushToken } = await start(t, { env });
    const second = await startTestServer(t, { env, clock: server.clock });
    const device = await greet(second, user, pushToken);
    const askForCode = await second.call("POST", "/auth/code", { body: { email: user.email } });
    assert.equal(askForCode.status, 429);
    await server.passHours(3);
    assert.equal((await device.next("reminder")).at, atHour(3));
    await user.call("DELETE", "/auth/session");
    assert.equal(await device.closed, 4401);
  });
}
