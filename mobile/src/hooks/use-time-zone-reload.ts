import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNow } from './use-now';
import { useServices } from './use-services';

/** Reloads after a change of time zone. It waits for the tabs, because other screens can hold unsaved input. */
export function useTimeZoneReload(): void {
  const { device } = useServices();
  const now = useNow();
  const areTabsFocused = useNavigationState(({ routes, index }) => routes[index]?.name === 'Tabs');

  // `now` repeats the check every minute and on foreground.
  useEffect(() => {
    if (areTabsFocused && device.isTimeZoneStale()) device.reloadApp();
  }, [areTabsFocused, now, device]);
}
