import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { createApp } from "./http/app.js";
import { createMemoKey } from "./memos/memoKey.js";
import { startMonitor } from "./monitor/monitor.js";
import { recoverFromRestore } from "./operations/afterRestore.js";
import { createMetrics, serveMetrics } from "./operations/metrics.js";
import { startPruning } from "./operations/prune.js";
import { startOutbox } from "./outbox/outbox.js";
import { blameOn } from "./settings.js";
import { inviteTrialContacts } from "./trial/leaveTrial.js";
import { createSandbox } from "./trial/sandbox.js";

// A phone that has lost its signal never finishes its request, nor says goodbye on its socket.
const WAIT_FOR_CLIENTS = 3000;

const blame = (names) => (error) => {
  throw error.syscall ? blameOn(`${names} can't be listened on`, error) : error;
};

/**
 * Starts the API, the monitor and the outbox on what it is handed. A clock that jumps makes it the
 * sandbox. Gives `{ url, services, app, stop }`; `stop` also closes the database and the mailer.
 */
export async function startServer({ settings, database, keys, clock, mailer, log }) {
  let baseUrl = settings.publicUrl;
  const workers = [];
  // What every part gets, in place of imports and globals. A transaction's `work` extends it.
  const services = {
    settings,
    database,
    db: database.db,
    keys,
    memoKey: createMemoKey(keys.memoSeed),
    clock,
    mailer,
    log,
    signals: new EventEmitter(),
    urlOf: (path) => `${baseUrl}${path}`,
  };
  services.metrics = createMetrics(services);
  services.sandbox = clock.jumps
    ? createSandbox(services, () => workers.forEach((worker) => worker.wake()))
    : null;

  await recoverFromRestore(services);
  if (!settings.trialMode) await inviteTrialContacts(services);

  const app = await createApp(services);
  const { host, port, metricsPort } = settings;
  await app.listen({ host, port }).catch(blame("HOST and PORT"));
  const url = `http://${host.includes(":") ? `[${host}]` : host}:${app.server.address().port}`;
  baseUrl ??= url;
  const metricsServer =
    metricsPort === null
      ? null
      : await serveMetrics(services.metrics, metricsPort).catch(blame("METRICS_PORT"));

  workers.push(await startOutbox(services), startMonitor(services));
  const pruning = startPruning(services);
  mailer
    .verify()
    .catch((err) => log.error({ err }, "SMTP_URL does not work now; emails will be retried"));

  async function stop() {
    metricsServer?.close();
    await Promise.race([app.close(), sleep(WAIT_FOR_CLIENTS, null, { ref: false })]);
    app.server.closeAllConnections();
    await Promise.allSettled([...workers, pruning].map((worker) => worker.stop()));
    mailer.close();
    await database.close();
  }
  return { url, services, app, metricsServer, stop };
}
