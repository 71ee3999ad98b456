import { once } from "node:events";
import WebSocket, { WebSocketServer } from "ws";

import { openPushSocket } from "~/network/pushSocket";

test("a connection that goes silent is pinged, then replaced", async () => {
  const server = new WebSocketServer({ port: 0, host: "127.0.0.1" });
  await once(server, "listening");
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  global.WebSocket = WebSocket;
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const said = async (device) => JSON.parse((await once(device, "message"))[0]);
  let onMessage;
  const heard = new Promise((resolve) => (onMessage = resolve));

  const socket = openPushSocket({ greeting: async () => ({ token: "t" }), onMessage });
  try {
    const [first] = await once(server, "connection");
    expect(await said(first)).toEqual({ type: "hello", token: "t" });
    first.send(JSON.stringify({ type: "changed" }));
    await heard;
    jest.advanceTimersByTime(25_000);
    expect(await said(first)).toEqual({ type: "ping" });

    jest.advanceTimersByTime(26_000);
    const [second] = await once(server, "connection");
    expect(await said(second)).toEqual({ type: "hello", token: "t" });
  } finally {
    socket.close();
    jest.useRealTimers();
    server.clients.forEach((client) => client.terminate());
    server.close();
  }
});
