import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "@living-alone/rules/time";

import { until } from "../../testing/until.js";
import { startLoop } from "./loop.js";

test("a loop outlives an error, and misses no wake-up that comes during a step", async (t) => {
  const seen = [];
  async function step() {
    seen.push("step");
    if (seen.length === 1) throw new Error("failed");
    if (seen.length === 3) loop.wake();
  }
  const loop = startLoop(step, (error) => seen.push(error.message), HOUR);
  t.after(loop.stop);
  await until(() => seen.length === 2);
  loop.wake();
  await until(() => seen.length === 4);
  assert.deepEqual(seen, ["step", "failed", "step", "step"]);
});
