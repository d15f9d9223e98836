import type { HomeWidget } from '../../services/home-widget';

/** Implemented for each platform in balance-widget.ios.tsx and balance-widget.android.tsx. */
export function createHomeWidget(): HomeWidget;
