import { setTimeout as sleep } from "node:timers/promises";

import { until } from "../testing/until.js";
import { seededRandom, startCrowd } from "./crowd.js";
import { judge } from "./judge.js";
import { createWorld } from "./world.js";

const LEASED = `select email from outbox join contacts on contacts.id = "contactId"
  where "leaseId" is not null`;

/**
 * Runs `disturb` while a crowd checks in and misses deadlines, lets the servers catch up, and
 * judges. `disturb` calls `noteCrash` right after each fault that may excuse a repeated email.
 */
export async function underLoad(t, { postgres, servers = 1, count = 600, seed = 1 }, disturb) {
  const random = seededRandom(seed);
  const world = await createWorld(t, { postgres, count });
  // A mail server that takes a moment, so that faults often fall in the middle of a send.
  world.sink.behaviour = () => sleep(random(0, 60));
  await Promise.all(Array.from({ length: servers }, world.start));
  const crowd = startCrowd(t, world, random);
  const warnings = () => world.sink.messages.filter(({ kind }) => kind === "warning").length;
  const cutShort = [];

  await disturb?.({
    world,
    crowd,
    random,
    async moreAlerts(number) {
      const wanted = warnings() + number;
      await until(() => warnings() >= wanted);
    },
    async noteCrash() {
      for (const { email } of await world.read(LEASED)) cutShort.push(email);
    },
  });
  const lastRestartAt = Date.now();
  await until(() => warnings() >= 30);
  const stories = await crowd.finish();
  await until(world.isIdle);
  return judge(world, stories, { cutShort, lastRestartAt, disturbed: Boolean(disturb) });
}

export const killRepeatedly = (t, { kills, ...options }) =>
  underLoad(t, { ...options, count: kills * 200 }, async ({ world, random, noteCrash }) => {
    for (let kill = 0; kill < kills; kill += 1) {
      await sleep(random(100, 2000));
      await world.kill([...world.servers][0]);
      await noteCrash();
      await world.start();
    }
  });
