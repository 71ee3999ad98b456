import { MINUTE, SECOND } from "@living-alone/rules/time";

import { logUnexpected } from "~/lib/logger";
import { serverUrl } from "~/network/serverUrl";

const HEARTBEAT = 25 * SECOND;
const TOKEN_REFUSED = 4401;

// The spread keeps every phone from coming back at once after the server restarts.
const retryDelay = (failures) =>
  Math.min(2 ** failures * SECOND, MINUTE) * (0.5 + Math.random() / 2);

/**
 * Keeps a socket to `/push` open until `close()`. `greeting()` resolves with the fields of the hello
 * message, and is asked again for each connection. `onMessage(message, reply)` gets what the server
 * says. `reconnect()` starts afresh at once; `wake()` does so only if it is waiting to try again.
 */
export function openPushSocket({ greeting, onMessage, onRefused }) {
  let hangUp = () => {};
  let retry = null;
  let failures = 0;

  function close() {
    clearTimeout(retry);
    retry = null;
    hangUp();
  }

  function retryLater() {
    close();
    retry = setTimeout(reconnect, retryDelay(failures));
    failures += 1;
  }

  function connect(hello) {
    const socket = new WebSocket(`${serverUrl().replace(/^http/, "ws")}/push`);
    const say = (message) => socket.send(JSON.stringify(message));
    // A connection that has lost its signal never closes by itself.
    let heard = false;
    const heartbeat = setInterval(() => {
      if (!heard) return retryLater();
      heard = false;
      say({ type: "ping" });
    }, HEARTBEAT);

    socket.onopen = () => say({ type: "hello", ...hello });
    socket.onmessage = ({ data }) => {
      heard = true;
      failures = 0;
      onMessage(JSON.parse(data), say);
    };
    socket.onclose = ({ code }) => {
      retryLater();
      if (code === TOKEN_REFUSED) onRefused();
    };
    // Every error is followed by a close.
    socket.onerror = () => {};
    hangUp = () => {
      clearInterval(heartbeat);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }

  async function reconnect() {
    close();
    let wanted = true;
    hangUp = () => (wanted = false);
    try {
      const hello = await greeting();
      if (wanted) connect(hello);
    } catch (error) {
      logUnexpected(error, "push");
      if (wanted) retryLater();
    }
  }

  reconnect();
  return { close, reconnect, wake: () => retry !== null && reconnect() };
}
