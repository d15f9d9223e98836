import type { WidgetSnapshot } from '../domain/widget-snapshot';

export interface WidgetTimelineEntry {
  /** The snapshot is shown from this instant until the next entry's. */
  startAt: Date;
  snapshot: WidgetSnapshot;
}

export type WidgetTimeline = [current: WidgetTimelineEntry, ...later: WidgetTimelineEntry[]];

export interface HomeWidget {
  /** Replaces everything that the widget has stored. Android shows only the first entry. */
  setTimeline: (timeline: WidgetTimeline) => void;
}
