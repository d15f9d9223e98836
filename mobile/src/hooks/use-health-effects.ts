import { StackActions, useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { publishDailyState } from '../actions/publish-daily-state';
import type { MainMealSlot } from '../domain/meal-slots';
import { useHasProfile } from './use-has-profile';
import { useHealthSyncStates } from './use-health-access';
import { useSyncHealth } from './use-health-sync';
import { useNow } from './use-now';
import { useAppDependencies, useServices } from './use-services';

/** Today's measured energy advances only with a sync, so an open app repeats it. */
const SYNC_INTERVAL_MINUTES = 15;

function isSyncDue(lastAttemptAt: Date | null, now: Date): boolean {
  if (lastAttemptAt === null || !isSameDay(lastAttemptAt, now)) return true;
  return differenceInMinutes(now, lastAttemptAt) >= SYNC_INTERVAL_MINUTES;
}

/** Syncs on launch, on foreground, at intervals, at midnight and after a restore. Each sync ends by publishing. */
function useAutomaticSync(hasProfile: boolean): void {
  const { clock, device } = useServices();
  const syncHealth = useSyncHealth();
  const now = useNow();
  const hasSyncStates = useHealthSyncStates().length > 0;
  const lastAttemptAt = useRef<Date | null>(null);

  useEffect(() => {
    // Timers also fire during a background task, when the health store cannot be read.
    const isDue = AppState.currentState !== 'background' && isSyncDue(lastAttemptAt.current, now);
    if (!hasProfile) {
      lastAttemptAt.current = null;
    } else if (!hasSyncStates || isDue) {
      lastAttemptAt.current = now;
      void syncHealth();
    }
  }, [hasProfile, hasSyncStates, now, syncHealth]);

  useEffect(() => {
    if (!hasProfile) return;
    return device.subscribeToForeground(() => {
      lastAttemptAt.current = clock.getNow();
      void syncHealth();
    });
  }, [hasProfile, clock, device, syncHealth]);
}

/** A deleted database file leaves its widget and notifications behind. */
function useClearedOutputs(hasProfile: boolean): void {
  const dependencies = useAppDependencies();
  useEffect(() => {
    if (!hasProfile) void publishDailyState(dependencies);
  }, [hasProfile, dependencies]);
}

function useNotificationTaps(hasProfile: boolean): void {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  // The tap that launches the app is reported before the navigator has mounted, so it waits for a render.
  const [tap, setTap] = useState<{ slot: MainMealSlot } | null>(null);

  useEffect(() => {
    if (hasProfile) return notificationScheduler.subscribeToTaps((slot) => setTap({ slot }));
  }, [hasProfile, notificationScheduler]);

  useEffect(() => {
    // Pushing keeps what the user has typed into a form that is already open.
    if (tap) navigation.dispatch(StackActions.push('AddEntry', { slot: tap.slot }));
  }, [tap, navigation]);
}

export function useHealthEffects(): void {
  const hasProfile = useHasProfile();
  useAutomaticSync(hasProfile);
  useClearedOutputs(hasProfile);
  useNotificationTaps(hasProfile);
}
