import assert from "node:assert/strict";
import { test } from "node:test";

import { ANN, mailTo, press, see, startMonitoring } from "../steps/account.js";
import { storedNames } from "../steps/browserStorage.js";
import { writeMemo } from "../steps/memos.js";
import { openPhone } from "../support/phone.js";

test("12. Delete account", async (t) => {
  const phone = await openPhone(t);
  const { page, server } = phone;
  const call = await startMonitoring(phone, { email: "mei@example.com", windowHours: 6 });
  const { id } = await call("GET", "/me");
  await writeMemo(page, { title: "The cat", deliver: true });
  await writeMemo(page, { title: "Diary" });

  await press(page, "tab-settings");
  await press(page, "settings-delete");
  await press(page, "delete-account");
  await press(page, "dialog-confirm");

  await see(page, "welcome-notice", "deleted");
  assert.deepEqual(await storedNames(page), []);
  await server.setClock({ advanceSeconds: 24 * 3600 });
  assert.equal((await call("GET", "/me")).error.code, "unauthorized");
  assert.deepEqual(await mailTo(server, ANN.email, "warning"), []);

  const token = await server.signIn("mei@example.com");
  const get = async (route) => (await server.call("GET", route, { token })).body;
  assert.notEqual((await get("/me")).id, id);
  for (const route of ["/contacts", "/memos", "/checkins?after=0"]) {
    assert.deepEqual(await get(route), []);
  }
});
