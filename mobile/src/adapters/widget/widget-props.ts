// The native build evaluates the layouts with every package stubbed, so import only plain modules here.
import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import { COLORS } from '../../ui/theme';

export const WIDGET_NAME = 'BalanceWidget';

/** A layout runs outside the app and cannot read its modules, so the themes are passed as props. */
export interface WidgetProps {
  snapshot: WidgetSnapshot;
  themes: typeof COLORS;
}

export function buildWidgetProps(snapshot: WidgetSnapshot): WidgetProps {
  return { snapshot, themes: COLORS };
}
