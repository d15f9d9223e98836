import type { OverlayKind } from '../../domain/card-configs';
import type { Bucket } from '../../domain/chart-buckets';
import type { ChartPoint, LegendItem } from '../../ui/charts/chart-types';

/** An average that is drawn over a chart. Values are in the axis unit. */
export interface ChartOverlay {
  kind: OverlayKind;
  lines: ChartPoint[][];
  legend: LegendItem[];
  /** Returns the lines that the overlay adds to the tooltip of `bucket`. */
  describeBucket: (bucket: Bucket) => string[];
}

export const NO_OVERLAY: ChartOverlay = { kind: 'none', lines: [], legend: [], describeBucket: () => [] };
