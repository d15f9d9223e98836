import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { deleteOldCharges, releaseExpiredReservations } from './allowance/reservation-expiry';
import type { ServerDependencies } from './dependencies';
import { retryAcknowledgements } from './purchases/acknowledgements';

const MAINTENANCE_INTERVAL_MS = 15_000;

/** Every step is safe to run on several replicas at once. */
export async function runMaintenance(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, getNow } = dependencies;
  try {
    await releaseExpiredReservations(database, getNow());
    await deleteOldCharges(database, getNow());
    await retryAcknowledgements(dependencies, log);
  } catch (error) {
    log.error({ err: error }, 'Maintenance failed');
  }
}

export function scheduleMaintenance(server: FastifyInstance, dependencies: ServerDependencies): void {
  let intervalId: NodeJS.Timeout | undefined;
  let latestRun = Promise.resolve();

  server.addHook('onListen', async () => {
    intervalId = setInterval(() => {
      latestRun = runMaintenance(dependencies, server.log);
    }, MAINTENANCE_INTERVAL_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(intervalId);
    await latestRun;
  });
}
