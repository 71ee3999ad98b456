/** Runs the server as a real process. Free of `import.meta` and `fetch`, so that Jest can load it too. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";

/** Gives `{ status, headers, body }`. `form` is posted as a page's form would post it. */
export async function call(url, method, { token, body, form, headers } = {}) {
  const payload = form ? new URLSearchParams(form).toString() : JSON.stringify(body);
  const outgoing = request(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && {
        "content-type": form ? "application/x-www-form-urlencoded" : "application/json",
        "content-length": Buffer.byteLength(payload),
      }),
      ...headers,
    },
  });
  const [response] = await once(outgoing.end(payload), "response");
  const answer = await text(response);
  const isJson = answer && response.headers["content-type"]?.includes("json");
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? JSON.parse(answer) : answer,
  };
}

export const codeIn = (email) => /\b\d{6}\b/.exec(email.text)[0];

/** The address of the page ("invite", "alert" or "safe") that an email links to. */
export const linkIn = (email, page) =>
  new RegExp(`https?://\\S+/${page}/[\\w-]+`).exec(email.text)?.[0];

/** A client for a server at `url`. `mail` gives the emails sent so far; by default, the sandbox's. */
export function clientFor(url, { mail } = {}) {
  const client = {
    url,
    call: (method, route, options) => call(new URL(route, url).href, method, options),
    mail: mail ?? (async () => (await client.call("GET", "/sandbox/mail")).body),
    setClock: async (body) => (await client.call("POST", "/sandbox/clock", { body })).body.now,
    async signIn(email, locale) {
      const asked = await client.call("POST", "/auth/code", { body: { email, locale } });
      if (asked.status !== 200)
        throw new Error(`No code for ${email}: ${asked.body.error.message}`);
      const code = codeIn(
        (await client.mail()).findLast(({ to, kind }) => to === email && kind === "code"),
      );
      return (await client.call("POST", "/auth/verify", { body: { email, code } })).body.token;
    },
  };
  return client;
}

/** Starts "sandbox" or "serve" from the project at `root`, on a free port unless `env` names one. */
export async function startServer(command, { root, env = {}, mail }) {
  const child = spawn(process.execPath, [path.join(root, `server/src/commands/${command}.js`)], {
    env: { PATH: process.env.PATH, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  const exited = once(child, "close");
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const address = /is at (http\S+)/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  const end = async (signal) => {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  };
  return {
    ...clientFor(url, { mail }),
    pid: child.pid,
    output: () => output,
    stop: () => end("SIGTERM"),
    kill: () => end("SIGKILL"),
  };
}
