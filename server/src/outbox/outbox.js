import { clearLeases, earliestIn } from "./claim.js";
import { startLane } from "./lane.js";
import { LANES } from "./templates.js";

export async function earliestMail(services) {
  // One query a lane, since that is how the index is ordered.
  return Math.min(
    ...(await Promise.all(Object.keys(LANES).map((lane) => earliestIn(services, lane)))),
  );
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
