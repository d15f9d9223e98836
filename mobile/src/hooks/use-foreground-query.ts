import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './use-services';

/** Reads system state that the user can change outside the app. Returns undefined until it is known. */
export function useForegroundQuery<Data>(
  queryKey: readonly string[],
  read: () => Promise<Data>,
): Data | undefined {
  const { device } = useServices();
  const { data, refetch } = useQuery({ queryKey, queryFn: () => read(), gcTime: 0 });
  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);
  return data;
}
