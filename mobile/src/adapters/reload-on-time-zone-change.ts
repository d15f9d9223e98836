import { reloadAppAsync } from 'expo';
import type { Device } from '../services/device';

/**
 * Hermes caches the UTC offset for the life of its runtime, and React Native does not reset that cache
 * (facebook/hermes#1751). Without a reload, `Date` keeps the previous zone's date and clock time.
 */
export function reloadOnTimeZoneChange(device: Pick<Device, 'getTimeZone' | 'subscribeToForeground'>): void {
  const launchTimeZone = device.getTimeZone();
  device.subscribeToForeground(() => {
    if (device.getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed');
  });
}
