import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { until } from "../server/testing/until.js";
import { gone, press, see, startMonitoring } from "./steps/account.js";
import { assertAccessible } from "./support/axe.js";
import { openPhone } from "./support/phone.js";

const FIELDS = ["url", "method", "headerName", "headerValue", "body"];

async function copyRequest(page) {
  const request = {};
  for (const field of FIELDS) {
    const shown = await page.getByTestId(`voice-${field}`).textContent();
    await press(page, `voice-copy-${field}`);
    await until(async () => (await page.evaluate(() => navigator.clipboard.readText())) === shown);
    request[field] = shown;
  }
  return request;
}

async function curl({ url, method, headerName, headerValue, body }) {
  const { stdout } = await promisify(execFile)("curl", [
    ...["--silent", "--noproxy", "*", "--request", method, url],
    ...["--header", `${headerName}: ${headerValue}`],
    ...(body ? ["--header", "Content-Type: application/json", "--data", body] : []),
  ]);
  return JSON.parse(stdout);
}

const setHidden = (page, hidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );

const notifications = (page) =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.getRegistration("/notifications/");
    return ((await worker?.getNotifications()) ?? []).map(({ title, body }) => `${title} ${body}`);
  });

test("a page in the background reminds, and the voice guide's request answers it", async (t) => {
  const phone = await openPhone(t, {
    permissions: ["notifications", "clipboard-read", "clipboard-write"],
    serviceWorkers: "allow",
  });
  const { page, server } = phone;
  const call = await startMonitoring(phone, { windowHours: 6 });
  await press(page, "tab-settings");
  await press(page, "settings-nfc");
  await see(page, "nfc-status", "use the app on your phone");
  await press(page, "header-back");
  await press(page, "settings-voice");
  await press(page, "voice-make");
  await see(page, "token-row", "Not used yet");
  await assertAccessible(page, "The voice guide");
  const request = await copyRequest(page);

  await setHidden(page, true);
  await server.setClock({ advanceSeconds: 3 * 3600 });
  await until(async () => (await notifications(page)).length > 0);
  assert.match(
    (await notifications(page)).join("\n"),
    /^Are you all right\? .* will be told on .*$/,
  );

  const offlineWorker = await page.evaluate(
    async () => (await navigator.serviceWorker.ready).active.scriptURL,
  );
  assert.match(offlineWorker, /service-worker\.js$/);

  assert.deepEqual(await curl(request), { message: "You're checked in. Glad you're safe." });
  assert.equal((await call("GET", "/checkins")).at(-1).source, "shortcut");
  await until(async () => (await notifications(page)).length === 0);
  await setHidden(page, false);
  await see(page, "token-row", "Last used");

  const me = { ...request, method: "GET", url: new URL("/me", request.url).href, body: null };
  assert.equal((await curl(me)).error.code, "checkInOnly");

  await press(page, "token-revoke");
  await press(page, "dialog-confirm");
  await gone(page, "token-row");
  assert.equal((await curl(request)).error.code, "unauthorized");
});
