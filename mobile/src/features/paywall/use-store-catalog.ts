import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../hooks/use-is-online';
import { useServices } from '../../hooks/use-services';
import type { StoreCatalog } from '../../services/billing';

export type CatalogState = StoreCatalog | { status: 'loading' | 'offline' };

/** Asks the store each time a screen opens, because prices and trial eligibility change. */
export function useStoreCatalog(): { catalog: CatalogState; reloadCatalog: () => void } {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['storeCatalog'],
    queryFn: () => billing.getCatalog(),
    enabled: isOnline,
    gcTime: 0,
  });
  const onlineCatalog: CatalogState = data === undefined || isFetching ? { status: 'loading' } : data;
  return { catalog: isOnline ? onlineCatalog : { status: 'offline' }, reloadCatalog: () => void refetch() };
}
