import assert from "node:assert/strict";
import { test } from "node:test";

import { prune } from "../../server/src/operations/prune.js";
import { allRows } from "../../server/testing/stored.js";
import { startTestServer } from "../../server/testing/testServer.js";
import { ANN, mailTo, press, see, startMonitoring } from "../steps/account.js";
import { storedNames } from "../steps/browserStorage.js";
import { writeMemo } from "../steps/memos.js";
import { openPhone } from "../support/phone.js";

const tablesInUse = async (server) =>
  Object.entries(await allRows(server))
    .filter(([table, rows]) => table !== "facts" && rows.length > 0)
    .map(([table]) => table);

test("12. Delete account", async (t) => {
  const server = await startTestServer(t);
  const phone = await openPhone(t, { server });
  const { page } = phone;
  await startMonitoring(phone, { windowHours: 6 });
  await writeMemo(page, { title: "The cat", deliver: true });
  await writeMemo(page, { title: "Diary" });
  const before = await tablesInUse(server);
  for (const table of ["users", "contacts", "memos"]) assert.ok(before.includes(table), table);

  await press(page, "tab-settings");
  await press(page, "settings-delete");
  await press(page, "delete-account");
  await press(page, "dialog-confirm");

  await see(page, "welcome-notice", "deleted");
  assert.deepEqual(await storedNames(page), []);
  await server.passHours(24);
  // A running server does this by itself, on the real clock.
  await prune(server.services);
  assert.deepEqual(await tablesInUse(server), []);
  assert.deepEqual(await mailTo(server, ANN.email, "warning"), []);
});
