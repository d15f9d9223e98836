import { createContext, use, useMemo } from 'react';
import type { Database } from '../database/database';
import type { AppDependencies, Services } from '../services/services';

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Not available on the recovery screen, where no database is open. */
export function useAppDependencies(): AppDependencies {
  const services = useServices();
  const database = use(DatabaseContext);
  if (database === null) throw new Error('useAppDependencies requires a DatabaseContext provider');
  return useMemo(() => ({ ...services, database }), [services, database]);
}
