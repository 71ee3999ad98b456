import { clearLeases } from "./claim.js";
import { startLane } from "./lane.js";
import { LANES } from "./templates.js";

export async function earliestMail({ db }) {
  const times = [];
  // One query a lane, since that is how the index is ordered.
  for (const lane of Object.keys(LANES)) {
    const row = await db
      .selectFrom("outbox")
      .select("dueAt")
      .where("lane", "=", lane)
      .orderBy("dueAt")
      .limit(1)
      .executeTakeFirst();
    times.push(row?.dueAt ?? Infinity);
  }
  return Math.min(...times);
}

export async function startOutbox(services) {
  if (!services.database.shared) await clearLeases(services);
  const start = (lane, givesWay = () => false) =>
    startLane(services, { lane, connections: LANES[lane], givesWay });
  const alerts = start("alerts");
  const lanes = [alerts, start("codes"), start("other", alerts.hasBacklog)];
  const wake = () => lanes.forEach((lane) => lane.wake());
  services.signals.on("outboxChanged", wake);
  return { wake, stop: () => Promise.all(lanes.map((lane) => lane.stop())) };
}
