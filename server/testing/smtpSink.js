import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

function messageFrom(raw, to) {
  const head = raw.toString("latin1", 0, raw.indexOf("\r\n\r\n"));
  const header = (name) => new RegExp(`^${name}:\\s+(\\S+)`, "im").exec(head)?.[1];
  return {
    to,
    kind: header("X-Message-Kind"),
    messageId: header("Message-ID"),
    receivedAt: Date.now(),
    raw,
    parse: () => simpleParser(raw),
  };
}

/**
 * A real SMTP server on loopback. Each message that it keeps is `{ to, kind, messageId, receivedAt,
 * raw, parse() }`. They gather in `messages`, unless `onMessage` takes them.
 *
 * `behaviour(message)`, which may be async and may be replaced on the sink, picks the answer:
 *   "accept"    keeps the message (also when nothing is returned)
 *   "refuse"    550, quoting the address as real servers do
 *   "greylist"  451
 *   "hang"      never answers
 *   "cut"       keeps the message, then breaks the line before saying so
 */
export async function startSmtpSink({ onMessage, behaviour } = {}) {
  const sockets = new Map();
  const messages = [];
  const keep = onMessage ?? ((message) => messages.push(message));
  let server;

  async function onData(stream, { envelope, remotePort }, answer) {
    const to = envelope.rcptTo[0].address;
    const raw = await buffer(stream).catch(() => null);
    if (!raw) return;
    const message = messageFrom(raw, to);
    const verdict = (await sink.behaviour?.(message)) ?? "accept";
    if (verdict === "accept" || verdict === "cut") keep(message);
    if (verdict === "accept") answer();
    if (verdict === "cut") sockets.get(remotePort)?.destroy();
    if (verdict === "refuse") answer(smtpError(550, `<${to}>: no such user`));
    if (verdict === "greylist") answer(smtpError(451, `<${to}>: greylisted, try later`));
  }

  async function listen(port) {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData,
    });
    // A sender that is killed resets its connections.
    server.on("error", () => {});
    server.server.on("connection", (socket) => {
      const { remotePort } = socket.setNoDelay();
      sockets.set(remotePort, socket);
      socket.once("close", () => sockets.delete(remotePort));
    });
    await once(server.listen(port, "127.0.0.1"), "listening");
    return server.server.address().port;
  }

  const port = await listen(0);
  const sink = {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    behaviour,
    /** Breaks every connection and frees the port. */
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
    /** Comes back on the same port after `stop`. */
    start: () => listen(port),
  };
  return sink;
}
