import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { HOUR } from "@living-alone/rules/time";

const WINDOW = 6 * HOUR;
const AT_ONCE = 20;
const GIVE_UP_ON_REQUEST_AFTER = 2000;

/** Gives a function that returns the next number of a fixed series, from `low` up to `high`. */
export function seededRandom(seed) {
  let state = seed >>> 0;
  return (low, high) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
}

/**
 * Users who each reach a real deadline within a second, by checking in with a time almost one
 * window ago. A third then stay silent, a third check in around the deadline, and a third after it.
 * Each one's story is `{ user, deadline, checkInIds, tapConfirmedAt }`.
 */
export function startCrowd(t, world, random) {
  const stories = [];
  const unused = [...world.users];
  let [finishing, abandoned] = [false, false];
  t.after(() => (finishing = abandoned = true));

  /** Like the app, repeats the tap with the same id until some server confirms it. */
  async function checkIn(story, agedBy) {
    const id = randomUUID();
    while (!abandoned) {
      const servers = [...world.servers];
      const body = { source: "button", id, ...(agedBy && { at: new Date(Date.now() - agedBy) }) };
      const answer = await Promise.race([
        servers[Math.floor(random(0, servers.length))]
          ?.call("POST", "/checkins", { token: story.user.token, body })
          .catch(() => null),
        sleep(GIVE_UP_ON_REQUEST_AFTER, null, { ref: false }),
      ]);
      if (answer?.status === 200) {
        story.checkInIds.push(id);
        return Date.parse(answer.body.lastCheckInAt);
      }
      await sleep(100);
    }
  }

  async function live(user) {
    const story = { user, checkInIds: [] };
    const tapAfter = [null, random(-100, 50), random(50, 400)][stories.push(story) % 3];
    story.deadline = (await checkIn(story, WINDOW - Math.round(random(300, 900)))) + WINDOW;
    // A tap that was over 6 hours old on arrival counts from then, and its deadline is hours away.
    if (story.deadline - Date.now() < HOUR) {
      await sleep(Math.max(0, story.deadline + tapAfter - Date.now()));
      if (tapAfter === null) return;
    }
    await checkIn(story);
    story.tapConfirmedAt = Date.now();
  }

  const workers = Array.from({ length: AT_ONCE }, async () => {
    while (!finishing && unused.length > 0) await live(unused.pop());
  });

  return {
    /** Lets the stories that have begun end, and gives them all. */
    async finish() {
      finishing = true;
      await Promise.all(workers);
      return stories;
    },
  };
}
