import websocket from "@fastify/websocket";
import { nullable, object, oneOf } from "@living-alone/rules/fields";
import { check } from "@living-alone/rules/validation";

import { createTokenReader } from "../accounts/tokens.js";
import { changeAccount } from "../accounts/users.js";
import { updateRows } from "../db/rows.js";
import { noContent, text } from "../http/schemas.js";
import { randomToken } from "../keys.js";
import { say, startHub, TOKEN_REFUSED } from "./hub.js";
import { recordReceipt } from "./reminders.js";

const tags = ["Push"];
const HELLO_WITHIN = 10_000;
const HEARTBEAT = 30_000;
const [BAD_MESSAGE, SERVER_FAULT] = [1008, 1011];

const messageSchema = object(
  { type: oneOf(["hello", "ping", "received"]), token: text, pushToken: nullable(text), id: text },
  ["type"],
);

function parseMessage(data) {
  try {
    return check(messageSchema, JSON.parse(data)).value;
  } catch {
    return undefined;
  }
}

/** A phone that loses its signal says no goodbye, so each socket has to answer a ping. */
function dropSilentSockets(server) {
  const silent = new WeakSet();
  server.on("connection", (socket) => socket.on("pong", () => silent.delete(socket)));
  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT);
  return () => clearInterval(timer);
}

function serveSocket(socket, { services, hub, findToken }) {
  let device = null;
  let greeted = false;
  const helloTimer = setTimeout(() => socket.close(BAD_MESSAGE), HELLO_WITHIN).unref();

  // The token comes in a message, not in the address, where proxies would log it.
  async function greet({ token = "", pushToken }) {
    greeted = true;
    clearTimeout(helloTimer);
    const session = await findToken(token);
    if (session?.kind !== "device") return socket.close(TOKEN_REFUSED);
    device = { socket, userId: session.userId, sessionId: session.id, pushToken };
    if (socket.readyState === socket.OPEN) hub.add(device);
  }

  async function receive(message) {
    if (!message) return socket.close(BAD_MESSAGE);
    if (message.type === "ping") return say(socket, { type: "pong" });
    if (message.type === "hello" && !greeted) return greet(message);
    if (
      message.type === "received" &&
      device?.offeredAt &&
      message.id === String(device.offeredAt)
    ) {
      await recordReceipt(
        services,
        { id: device.sessionId, userId: device.userId },
        device.offeredAt,
      );
    }
  }

  socket.on("message", (data) =>
    receive(parseMessage(data)).catch((err) => {
      services.log.error({ err }, "a device's message failed");
      socket.close(SERVER_FAULT);
    }),
  );
}

export async function socketRoute(app, services) {
  await app.register(websocket, { options: { maxPayload: 4096 } });
  const shared = { services, hub: startHub(services), ...createTokenReader(services) };
  const stopHeartbeat = dropSilentSockets(app.websocketServer);
  app.addHook("preClose", async () => {
    stopHeartbeat();
    // A polite close would wait for phones that are out of reach.
    for (const socket of app.websocketServer.clients) socket.terminate();
    await shared.hub.stop();
  });
  app.get("/push", { websocket: true }, (socket) => serveSocket(socket, shared));
}

export function pushRoutes(app, services) {
  const setPushToken = ({ id, userId }, pushToken) =>
    changeAccount(services, userId, ({ db }) => updateRows(db, "tokens", [id], { pushToken }));

  app.post("/push/registration", {
    schema: {
      tags,
      summary: "Register this device for reminders",
      response: { 200: object({ pushToken: text }) },
    },
    async handler({ token }) {
      const pushToken = token.pushToken ?? randomToken();
      if (!token.pushToken) await setPushToken(token, pushToken);
      return { pushToken };
    },
  });

  app.delete("/push/registration", {
    schema: { tags, summary: "Stop reminders to this device", response: noContent },
    async handler({ token }, reply) {
      if (token.pushToken) await setPushToken(token, null);
      return reply.code(204).send();
    },
  });
}
