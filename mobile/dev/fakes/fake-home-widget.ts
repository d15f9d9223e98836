import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import type { Clock } from '../../src/services/clock';
import type { HomeWidget, WidgetTimelineEntry } from '../../src/services/home-widget';

export interface FakeHomeWidget extends HomeWidget {
  /** Returns the timeline entry that iOS would show at the clock's time. */
  getVisibleSnapshot: () => WidgetSnapshot | undefined;
}

export function createFakeHomeWidget(clock: Clock): FakeHomeWidget {
  let entries: WidgetTimelineEntry[] = [];
  return {
    setTimeline: (timeline) => void (entries = timeline),
    getVisibleSnapshot: () => entries.findLast(({ startAt }) => startAt <= clock.getNow())?.snapshot,
  };
}
