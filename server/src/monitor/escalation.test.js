import assert from "node:assert/strict";
import { test } from "node:test";

import { startTestServer } from "../../testing/testServer.js";

test("silence brings a reminder, a warning and an emergency, and a tap resolves them", async (t) => {
  const server = await startTestServer(t);
  const { user, contact } = await server.watchedUser();
  const states = [];
  for (const hours of [2.99, 0.01, 2.99, 0.01, 5.99, 0.01]) {
    await server.passHours(hours);
    states.push((await user.get("/me")).state);
  }
  assert.deepEqual(states, ["safe", "reminded", "reminded", "warning", "warning", "emergency"]);

  const { body } = await user.checkIn();
  assert.deepEqual([body.state, body.warnedAt, body.emergencyAt], ["safe", null, null]);
  assert.deepEqual(await contact.heard(), ["warning", "emergency", "resolved"]);
  assert.deepEqual(server.logged, []);
});
