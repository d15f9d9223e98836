import { executeStatement } from '../dev/local-database';

export default async function checkDatabaseConnection(): Promise<void> {
  await executeStatement('SELECT 1').catch((error: unknown) => {
    throw new Error('The server tests need PostgreSQL. Start it, or set DATABASE_URL.', { cause: error });
  });
}
