import { createDependencies } from './adapters/create-dependencies';
import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate-database';
import { parseSettings } from './settings';

const settingsResult = parseSettings(process.env);
if (settingsResult.status === 'invalid') {
  console.error(`Invalid settings (see .env.example):\n${settingsResult.message}`);
  process.exit(1);
}
const { settings } = settingsResult;

await migrateDatabase(settings.DATABASE_URL).catch((error: unknown) => {
  throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
});
const dependencies = createDependencies(settings);
const server = await buildServer(dependencies, {
  logLevel: settings.LOG_LEVEL,
  trustedProxies: settings.TRUSTED_PROXIES,
});
const shutdownSignal = new Promise((resolve) => {
  process.once('SIGTERM', resolve).once('SIGINT', resolve);
});
await server.listen({ host: settings.HOST, port: settings.PORT });

server.log.info({ signal: await shutdownSignal }, 'Shutting down after the requests in flight');
await server.close();
await dependencies.database.$client.end();
