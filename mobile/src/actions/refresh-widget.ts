import { listHealthDays } from '../database/health-days';
import { findProfile } from '../database/profile';
import { getTodayOverview } from '../database/today-overview';
import { getLocalDate, getSingleDayRange } from '../domain/local-date';
import { BLANK_WIDGET_SNAPSHOT } from '../domain/widget-snapshot';
import type { AppDependencies, Services } from '../services/services';
import { buildWidgetTimeline } from './build-widget-timeline';
import { getLocalization } from './localization';
import { openMigratedDatabase } from './open-migrated-database';

export function refreshWidget(
  dependencies: Pick<AppDependencies, 'database' | 'clock' | 'device' | 'homeWidget'>,
): void {
  const { database, clock, homeWidget } = dependencies;
  const now = clock.getNow();
  const localization = getLocalization(dependencies);
  if (findProfile(database) === null) {
    const snapshot = { ...BLANK_WIDGET_SNAPSHOT, headline: localization.t('widget.setUp') };
    homeWidget.setTimeline([{ startAt: now, snapshot }]);
  } else {
    homeWidget.setTimeline(buildWidgetTimeline(getTodayOverview(database, now), now, localization));
  }
}

/** Rebuilds the widget timeline for the current time while the app is closed. */
export async function refreshWidgetInBackground(
  services: Pick<Services, 'databaseFile' | 'clock' | 'device' | 'homeWidget'>,
): Promise<void> {
  const result = await openMigratedDatabase(services.databaseFile);
  if (result.status === 'failed') throw new Error(`openMigratedDatabase failed with reason ${result.reason}`);
  const { database } = result;
  // The health store is not read in the background, so measured energy keeps the time of its sync.
  const [healthDay] = listHealthDays(database, getSingleDayRange(getLocalDate(services.clock.getNow())));
  if (healthDay?.activeKcal || healthDay?.restingKcal) return;
  refreshWidget({ ...services, database });
}
