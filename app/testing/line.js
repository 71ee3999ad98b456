import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { pipeline } from "node:stream";
import { text } from "node:stream/consumers";

import { phone } from "./phone";

/**
 * The network between the app and the real server. `requests` lists what went over it. Set
 * `intercept(request, forward)` to answer `{ status, body }` instead of the server, or to hold or
 * change what `forward()` gives.
 */
export async function openLine(server) {
  const line = { requests: [], intercept: null };
  const sockets = new Set();

  const proxy = http.createServer(async (incoming, outgoing) => {
    if (!phone.connected) return incoming.socket.destroy();
    const { method, url, headers } = incoming;
    const sent = await text(incoming);
    const request = { method, url, body: sent ? JSON.parse(sent) : undefined };
    line.requests.push(request);
    const token = headers.authorization?.replace("Bearer ", "");
    const forward = () => server.call(method, url, { token, body: request.body });
    try {
      const { status, body } = await (line.intercept?.(request, forward) ?? forward());
      outgoing.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
    } catch {
      incoming.socket.destroy();
    }
  });
  // Loading a screen can block this process for seconds, and a request would then meet a closing socket.
  proxy.keepAliveTimeout = 0;
  proxy.on("connection", (socket) => sockets.add(socket));
  proxy.on("upgrade", ({ url, headers }, socket) => {
    if (!phone.connected) return socket.destroy();
    const { hostname, port, host } = new URL(server.url);
    const upstream = net.connect(port, hostname);
    const fields = Object.entries({ ...headers, host }).map((field) => field.join(": "));
    upstream.write([`GET ${url} HTTP/1.1`, ...fields, "", ""].join("\r\n"));
    pipeline(socket, upstream, socket, () => {});
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return Object.assign(line, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  });
}
