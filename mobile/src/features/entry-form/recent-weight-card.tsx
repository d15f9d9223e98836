import type { ReactElement } from 'react';

export function RecentWeightCard(): ReactElement | null {
  return null;
}
