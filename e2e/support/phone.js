import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { root, webBuildDir } from "../../scripts/lib/paths.js";
import { startServer } from "../../server/testing/remote.js";
import { launchBrowser, PHONE } from "./browser.js";

const WAIT_MS = 30_000;
const IDLE_MS = 300;

// One browser serves a process's tests. It closes once none has used it for a moment, because the
// runner's own last hook fires too early when test files are imported one by one.
const shared = { browser: null, users: 0, idleTimer: null };

function borrowBrowser() {
  clearTimeout(shared.idleTimer);
  shared.users += 1;
  return (shared.browser ??= launchBrowser());
}

function returnBrowser(browser) {
  if (--shared.users > 0) return;
  shared.idleTimer = setTimeout(() => {
    shared.browser = null;
    browser.close();
  }, IDLE_MS);
}

// The runner skips a test's later hooks once one throws, which would leave processes running.
const cleanUps = new WeakMap();

function afterTest(t, cleanUp) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      const errors = [];
      for (const each of cleanUps.get(t).reverse()) await each().catch((e) => errors.push(e));
      if (errors.length > 0) throw errors[0];
    });
  }
  cleanUps.get(t).push(cleanUp);
}

/** A sandbox server in a process of its own, stopped when the test ends. */
export async function openSandbox(t, { env } = {}) {
  const server = await startServer("sandbox", { root, env });
  afterTest(t, async () => server.stop());
  return server;
}

/**
 * A phone-size browser with empty storage, showing `path` (the app by default; null for a blank
 * page) of a fresh sandbox. Pass `server` for a second device on the same one. Other options are
 * Playwright's for a context: `locale`, `colorScheme`, `viewport`, `timezoneId`, `reducedMotion`…
 * An uncaught error in any of its pages fails the test, unless taken out of `pageErrors`.
 */
export async function openPhone(t, { server, env, path: startPath = "/", ...options } = {}) {
  if (startPath === "/" && !fs.existsSync(path.join(webBuildDir, "index.html"))) {
    throw new Error("There is no web build. Run `npm run build` first.");
  }
  const browser = await borrowBrowser();
  afterTest(t, async () => returnBrowser(browser));
  server ??= await openSandbox(t, { env });

  const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
  const pageErrors = [];
  context.setDefaultTimeout(WAIT_MS);
  context.on("weberror", (event) => pageErrors.push(event.error()));
  afterTest(t, async () => {
    await context.close();
    assert.deepEqual(
      pageErrors.map((error) => error.stack || error.message),
      [],
    );
  });

  const page = await context.newPage();
  if (startPath !== null) await page.goto(startPath);
  return { page, context, server, pageErrors };
}
