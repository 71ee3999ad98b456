import { toIso } from "@living-alone/rules/time";
import { deadlines } from "@living-alone/rules/timers";

import { selectRows } from "../db/rows.js";
import { indexBy, pluck } from "../lib/collections.js";
import { startLoop } from "../lib/loop.js";
import { heldReminderAt } from "./reminders.js";

export const TOKEN_REFUSED = 4401;
const BATCH_SIZE = 200;

export const say = (socket, message) => socket.send(JSON.stringify(message));

/**
 * The devices connected to this server. It only ever hears that an account changed, and reads the
 * rest from the database, so a live change, a reconnection and a missed notification are one case.
 */
export function startHub(services) {
  const { db, clock, log } = services;
  const devicesByUser = new Map();
  const outdated = new Set();

  function update(device, user, session) {
    if (!user || !session) return device.socket.close(TOKEN_REFUSED);
    say(device.socket, { type: "changed" });
    const at = heldReminderAt(user, clock.now());
    const registered = session.pushToken !== null && session.pushToken === device.pushToken;
    if (!registered || at === null || at === session.lastReminderAt || at === device.offeredAt)
      return;
    device.offeredAt = at;
    say(device.socket, {
      type: "reminder",
      id: String(at),
      at: toIso(at),
      warningAt: toIso(deadlines(user).warning),
    });
  }

  function markOutdated(userIds) {
    for (const id of userIds) if (devicesByUser.has(id)) outdated.add(id);
    if (outdated.size > 0) loop.wake();
  }

  async function step() {
    const userIds = [...outdated].slice(0, BATCH_SIZE);
    userIds.forEach((id) => outdated.delete(id));
    const devices = userIds.flatMap((id) => [...(devicesByUser.get(id) ?? [])]);
    try {
      const users = indexBy(await selectRows(db, "users", "id", userIds), "id");
      const sessions = indexBy(
        await selectRows(db, "tokens", "id", pluck(devices, "sessionId")),
        "id",
      );
      for (const device of devices)
        update(device, users.get(device.userId), sessions.get(device.sessionId));
    } catch (error) {
      userIds.forEach((id) => outdated.add(id));
      throw error;
    }
    return outdated.size > 0 ? 0 : undefined;
  }

  const loop = startLoop(step, (err) => log.error({ err }, "devices could not be updated"));
  services.database.listen({
    onChange: markOutdated,
    onGap: () => markOutdated(devicesByUser.keys()),
  });

  return {
    stop: loop.stop,
    /** `device` is `{ socket, userId, sessionId, pushToken }`. */
    add(device) {
      const { userId, socket } = device;
      const devices = devicesByUser.get(userId) ?? new Set();
      devicesByUser.set(userId, devices.add(device));
      socket.once("close", () => {
        devices.delete(device);
        if (devices.size === 0) devicesByUser.delete(userId);
      });
      markOutdated([userId]);
    },
  };
}
