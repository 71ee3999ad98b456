import { composeEmail } from "../emails/index.js";
import { startLoop } from "../lib/loop.js";
import { claimLetters, earliestIn, LEASE, renewLeases } from "./claim.js";
import { settleLetters } from "./settle.js";
import { TEMPLATES } from "./templates.js";

const LARGEST_BATCH = 100;
// A letter says what was true when it was claimed. One that has waited longer is written afresh.
const FRESH_FOR = 500;
const POLL_EVERY = 250;

function deliver({ mailer, clock }, { row, content, error }) {
  if (error) throw error;
  const { to, ...data } = content;
  const email = composeEmail({ ...data, template: row.template, now: clock.now() });
  return mailer.send({ id: row.id, to, kind: TEMPLATES[row.template].kind, ...email });
}

/**
 * Sends one lane of the outbox over `connections` at once. Claiming and recording go in batches, and
 * run beside the sending, so a slow message holds up nothing but its own connection.
 */
export function startLane(services, { lane, connections, givesWay }) {
  const { log, metrics } = services;
  const sending = new Map();
  let waiting = [];
  let unrecorded = [];
  let moreIsDue = false;
  let stopping = false;

  const finish = (letter, outcome, error) =>
    unrecorded.push({ ...letter, outcome, error, finishedAt: Date.now() });
  const leaseRunsLow = ({ leasedUntil }) => leasedUntil - Date.now() < LEASE / 2;
  const isStale = (letter) =>
    performance.now() - letter.claimedAt > FRESH_FOR || leaseRunsLow(letter);

  async function send(letter) {
    const { template, dueAt } = letter.row;
    try {
      await deliver(services, letter);
      metrics.mailLag.observe({ lane }, (services.clock.now() - dueAt) / 1000);
      finish(letter, "sent");
    } catch (error) {
      log.warn({ err: error, template }, "an email was not sent");
      metrics.mailFailures.inc({ lane });
      finish(letter, "failed", error);
    }
  }

  function dispatch() {
    while (waiting.length > 0 && (stopping || isStale(waiting[0])))
      finish(waiting.shift(), "returned");
    while (waiting.length > 0 && sending.size < connections) {
      const letter = waiting.shift();
      const sent = send(letter).then(() => {
        sending.delete(letter);
        dispatch();
        if (waiting.length === connections || waiting.length === 0) loop.wake();
      });
      sending.set(letter, sent);
    }
  }

  /** Gives how many were sent. If the database is away, the outcomes are kept for the next round. */
  async function record() {
    const letters = unrecorded.slice();
    if (letters.length > 0) await settleLetters(services, letters);
    unrecorded = unrecorded.slice(letters.length);
    return letters.filter(({ outcome }) => outcome !== "returned").length;
  }

  async function step() {
    dispatch();
    await renewLeases(services, [...sending.keys()].filter(leaseRunsLow));
    const justTried = await record();
    // The faster the mail server has just been, the further ahead it is safe to claim.
    const room =
      Math.min(LARGEST_BATCH, connections - sending.size + 2 * justTried) - waiting.length;
    if (room <= 0 || stopping) return undefined;
    // Most rounds find nothing, and this is far cheaper than a claim.
    if (!moreIsDue && (await earliestIn(services, lane)) > services.clock.now()) return undefined;
    if (givesWay()) return FRESH_FOR / 10;

    const { letters, seen } = await claimLetters(services, lane, room);
    moreIsDue = seen === room;
    const claimedAt = performance.now();
    waiting = waiting.concat(letters.map((letter) => ({ ...letter, claimedAt })));
    dispatch();
    return seen > letters.length ? 0 : undefined;
  }

  const loop = startLoop(step, (err) => log.error({ err, lane }, "the outbox failed"), POLL_EVERY);

  return {
    wake: loop.wake,
    hasBacklog: () => moreIsDue || waiting.length > 0,
    /** Lets the sends that have begun finish, and records them. */
    async stop() {
      stopping = true;
      await Promise.all(sending.values());
      await loop.stop();
      dispatch();
      await record();
    },
  };
}
