import { setTimeout as sleep } from "node:timers/promises";

/** Gives the first truthy value of `read`, and fails if there is none in time. */
export async function until(read, { within = 60_000 } = {}) {
  const deadline = Date.now() + within;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Still false after ${within} ms: ${read}`);
    await sleep(20);
  }
}
